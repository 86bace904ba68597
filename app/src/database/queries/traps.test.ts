import { aCampaign, aFarm, aPlot } from '../../../../test/support/builders';
import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { localDataWith } from '../../../../test/support/localData';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readRow } from '../readRows';
import { closeCampaign, reopenCampaign } from '../saveCampaigns';
import { updateRow } from '../saveRow';
import { readJudgedCounts, readTrapsOverThreshold } from './traps';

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

test('a count with a future date neither clears a trap nor lists it', () => {
  const date = '2027-07-10';

  expect(overThreshold({ counts: [over, { date, count: 2 }] })).toMatchObject([over]);
  expect(overThreshold({ counts: [{ date, count: 99 }] })).toEqual([]);
});

describe('60 catches of 28 December, counted under a threshold of 200', () => {
  const year2026 = { farmId: 'farm', year: 2026 };

  function countedFarm(status = 'open') {
    return localDataWith({
      farms: [aFarm()],
      campaigns: [aCampaign({ year: 2026, status })],
      traps: [aTrap({ threshold: 200 })],
      trap_counts: [aTrapCount({ date: '2026-12-28', count: 60, threshold: 200 })],
    });
  }

  function setThreshold(local, threshold) {
    updateRow(local, 'traps', readRow(local.db, 'traps', 'trap'), { threshold });
  }

  const thresholdsShownBy = ({ db }) => ({
    count: readJudgedCounts(db, 'trap')[0].threshold,
    notices: readTrapsOverThreshold(db, '2027-01-08').map(({ threshold }) => threshold),
  });

  test('are over it once it is corrected to 20', () => {
    const local = countedFarm();

    setThreshold(local, 20);

    expect(thresholdsShownBy(local)).toEqual({ count: 20, notices: [20] });
  });

  test('keep the threshold that their campaign was closed with, until it is reopened', () => {
    const local = countedFarm();
    setThreshold(local, 20);
    closeCampaign(local, year2026);

    setThreshold(local, 100);
    expect(thresholdsShownBy(local)).toEqual({ count: 20, notices: [20] });

    reopenCampaign(local, year2026);
    expect(thresholdsShownBy(local)).toEqual({ count: 100, notices: [] });
  });

  test('keep their own in a campaign that the first release closed', () => {
    const local = countedFarm('closed');

    setThreshold(local, 20);

    expect(thresholdsShownBy(local)).toEqual({ count: 200, notices: [] });
  });
});
