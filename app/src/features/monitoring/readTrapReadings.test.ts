import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readTrapReadings } from './readTrapReadings';

test('a trap’s latest count is the last up to today, by the trap’s present threshold', () => {
  const db = databaseWith({
    traps: [aTrap({ threshold: 20 })],
    trap_counts: [aTrapCount({ count: 60, threshold: 200 }), aTrapCount({ date: '2028-06-10' })],
  });

  const [{ latest }] = readTrapReadings(db, 'farm', '2027-06-15');

  expect(latest.count).toMatchObject({ count: 60, threshold: 20 });
});
