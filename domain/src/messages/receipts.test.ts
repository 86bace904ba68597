import { aMessage } from '../../../test/support/fieldBuilders';
import { hasRead, receiptsOf, receiptsOfCopies } from './receipts';

test('a message is read once the marker reaches it', () => {
  expect(hasRead(7, aMessage({ serial: 7 }))).toBe(true);
});

test('a message that arrived after the marker is unread, however long ago it was written', () => {
  expect(hasRead(7, aMessage({ serial: 8, sentAt: '2020-01-01T08:00:00.000Z' }))).toBe(false);
});

test('nobody has read a message that is not sent yet', () => {
  expect(hasRead(7, aMessage({ serial: null }))).toBe(false);
});

test('the sender gets no receipt from themselves', () => {
  const readers = [
    { userId: 'farmer', displayName: 'Farmer', upToSerial: 9 },
    { userId: 'advisor', displayName: 'Advisor', upToSerial: 0 },
  ];

  expect(receiptsOf(aMessage({ authorId: 'advisor', serial: 9 }), readers)).toEqual([
    { userId: 'farmer', displayName: 'Farmer', read: true },
  ]);
});

describe('a message to many', () => {
  const copyOn = (farmId) => aMessage({ farmId, authorId: 'advisor', serial: 9, batchId: 'all' });
  const reader = (userId, role, upToSerial) => ({ userId, displayName: userId, role, upToSerial });

  test('does not wait for the farm’s other advisors, who are never told of it', () => {
    const readers = [reader('farmer', 'owner', 0), reader('agronomist', 'advisor', 0)];

    expect(receiptsOf(copyOn('farm'), readers)).toMatchObject([{ userId: 'farmer' }]);
  });

  test('is read on all of someone’s farms once they have read one copy', () => {
    const readers = new Map([
      ['farm', [reader('farmer', 'owner', 9)]],
      ['other', [reader('farmer', 'owner', 0), reader('hand', 'worker', 0)]],
    ]);

    const receipts = receiptsOfCopies([copyOn('farm'), copyOn('other')], readers);

    expect(receipts.filter(({ read }) => !read)).toMatchObject([{ userId: 'hand' }]);
  });
});
