import { aFarm } from '../../../../test/support/builders';
import { aMessage } from '../../../../test/support/fieldBuilders';
import { localDataWith } from '../../../../test/support/localData';
import { blankBroadcast, whatIsLeft } from './broadcast';

test('a message to many that was cut short is left for the farms that lack it', () => {
  const sending = { text: 'Mildiu', sentAt: '2027-06-15T08:00:00.000Z' };
  const { db } = localDataWith({
    farms: [aFarm(), aFarm({ id: 'other', farmId: 'other' })],
    messages: [
      aMessage(sending),
      aMessage({ ...sending, id: 'earlier', farmId: 'other', sentAt: '2027-05-01T08:00:00.000Z' }),
    ],
  });

  const left = whatIsLeft(db, { ...blankBroadcast, farmIds: ['farm', 'other'], sending });

  expect(left).toMatchObject({ farmIds: ['other'], sending: null });
});
