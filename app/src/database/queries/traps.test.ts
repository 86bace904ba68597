import { aPlot } from '../../../../test/support/builders';
import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readTrapsOverThreshold } from './traps';

const over = { date: '2027-06-10', count: 24, threshold: 20 };

function overThreshold({ trap = {}, counts, today = '2027-06-15', farmId }) {
  const rows = { plots: [aPlot()], traps: [aTrap(trap)], trap_counts: counts.map(aTrapCount) };
  return readTrapsOverThreshold(databaseWith(rows), today, farmId);
}

test('a trap whose latest count is over its threshold is listed with that count', () => {
  const counts = [over, { date: '2027-06-03', count: 2 }];

  expect(overThreshold({ counts })).toMatchObject([{ ...over, plotName: 'North' }]);
});

test('a later count at the threshold clears the trap', () => {
  expect(overThreshold({ counts: [{ date: '2027-06-14', count: 20 }, over] })).toEqual([]);
});

test('a deleted count clears nothing', () => {
  const counts = [over, { date: '2027-06-14', count: 2, deleted: true }];

  expect(overThreshold({ counts })).toHaveLength(1);
});

test('a count more than three weeks old is no longer listed', () => {
  expect(overThreshold({ counts: [over], today: '2027-07-02' })).toEqual([]);
});

test('a trap that was taken down is not listed', () => {
  expect(overThreshold({ trap: { archived: true }, counts: [over] })).toEqual([]);
});

test('one farm does not see another’s traps', () => {
  expect(overThreshold({ counts: [over], farmId: 'other' })).toEqual([]);
});
