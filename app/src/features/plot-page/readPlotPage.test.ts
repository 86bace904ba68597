import { plantingOn } from '@notebook/domain/farms/plot';
import { startPlanting } from '@notebook/domain/farms/plotChanges';

import { barleyThenLettuce } from '../../../../test/support/barleyThenLettuce';
import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aHarvest,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { readCycleInputs, readPlotPage } from './readPlotPage';

function pageOf(rows, { today = '2027-01-08', ...fields } = {}) {
  const { db } = localDataWith({ farms: [aFarm()], plots: [aPlot()], ...rows });
  const place = { plotId: 'north', campaign: aCampaign(fields) };
  const { plot, day, cycles } = readPlotPage(db, 'farm', place, today);
  return {
    crop: plantingOn(plot, day).crop,
    cycles: cycles.map((listed) => ({
      ...listed,
      ...readCycleInputs(db, 'farm', place, listed.cycle),
    })),
  };
}

const olives = [aPlot({ planting: { crop: 'oil-olive' } })];
const picked = (kilosByDay) =>
  Object.entries(kilosByDay).map(([date, kg]) => aHarvest({ date, kg }));

test('in January, the wheat has November’s nitrogen and treatment', () => {
  const records = [aFertiliser({ date: '2026-11-05' }), aTreatment({ date: '2026-11-14' })];

  expect(pageOf({ records }).cycles).toMatchObject([
    { leads: true, nutrients: { n: '30' }, applications: [{ count: 1, maxApps: 2 }] },
  ]);
});

describe('olives picked from 28 December to 3 January', () => {
  const rows = { plots: olives, records: picked({ '2026-12-28': '6000', '2027-01-03': '4000' }) };

  test.each([2026, 2027])('are one yield in %i', (year) => {
    expect(pageOf(rows, { year }).cycles).toMatchObject([
      { harvestKg: '10000', yieldKgHa: '4000' },
    ]);
  });

  test('stop at the last day of a closed 2026', () => {
    expect(pageOf(rows, { year: 2026, status: 'closed' }).cycles).toMatchObject([
      { harvestKg: '6000', yieldKgHa: '2400' },
    ]);
  });
});

test('olives picked in March are the yield of the cycle before, which is folded', () => {
  const rows = { plots: olives, records: picked({ '2027-03-15': '5000' }) };

  expect(pageOf(rows, { today: '2027-06-15' }).cycles).toMatchObject([
    { cycle: { start: '2027-03-01' }, leads: true, harvestKg: '0' },
    { cycle: { start: '2026-03-01' }, leads: false, harvestKg: '5000' },
  ]);
});

test('a closed campaign’s nitrogen stops at its last day', () => {
  const records = [aFertiliser({ date: '2026-11-05' }), aFertiliser({ date: '2027-01-05' })];

  expect(pageOf({ records }, { year: 2026, status: 'closed' }).cycles[0].nutrients.n).toBe('30');
});

test('barley and the lettuce after it each lead with their own totals', () => {
  expect(pageOf(barleyThenLettuce(), { today: '2027-10-01' }).cycles).toMatchObject([
    { leads: true, yieldKgHa: '30000', nutrients: { n: '230' } },
    { leads: true, yieldKgHa: '5000', nutrients: { n: '92' } },
  ]);
});

test.each(['2027-01-01', '2026-11-10'])(
  '2026 shows its wheat after a change to barley on %s',
  (day) => {
    const plots = [startPlanting(aPlot(), day, { crop: 'barley' }, [])];

    expect([pageOf({ plots }, { year: 2026 }).crop, pageOf({ plots }).crop]).toEqual([
      'soft-wheat',
      'barley',
    ]);
  },
);

test('a sowing that is yet to come is neither the plot’s crop nor among its cycles', () => {
  const plots = [startPlanting(aPlot(), '2027-11-10', { crop: 'barley' }, [])];

  expect(pageOf({ plots })).toMatchObject({
    crop: 'soft-wheat',
    cycles: [{ cycle: { start: '2026-09-01' } }],
  });
});

test('a cycle is set beside its own plan, though that was written before it began', () => {
  const records = [
    aFertiliserPlan({ date: '2026-08-10', n: '20' }),
    aFertiliser({ date: '2026-11-05' }),
    aFertiliserPlan({ date: '2027-01-05', plannedCrop: 'sunflower', plannedFrom: '2027-07-01' }),
  ];

  expect(pageOf({ records }).cycles).toMatchObject([
    { nutrients: { n: '30' }, plan: { n: '20' }, isOverPlan: true },
  ]);
});

describe('wheat sown on 5 November, and barley on the next 15 October', () => {
  const wheat = startPlanting(aPlot(), '2026-11-05', { crop: 'soft-wheat' }, []);
  const plots = [startPlanting(wheat, '2027-10-15', { crop: 'barley' }, [])];
  const cyclesWith = (...records) =>
    pageOf(
      { plots, records: [aHarvest({ date: '2027-07-01' }), ...records] },
      { today: '2027-11-01' },
    ).cycles;

  test.each([
    ['base-dressing', '2027-10-01', ['30', '0']],
    ['base-dressing', '2027-10-10', ['30', '0']],
    ['base-dressing', '2027-09-10', ['30', '0']],
    ['base-dressing', '2027-06-01', ['30', '0']],
    ['base-dressing', '2027-05-31', ['0', '30']],
    ['top-dressing', '2027-10-01', ['0', '30']],
  ])('a %s of %s gives the barley and the wheat %j', (kind, date, nitrogen) => {
    expect(cyclesWith(aFertiliser({ kind, date })).map(({ nutrients }) => nutrients.n)).toEqual(
      nitrogen,
    );
  });

  test('the wheat is shown until the day before the barley', () => {
    expect(cyclesWith()[1]).toMatchObject({ lastDay: '2027-10-14' });
  });

  test('a stubble that was sprayed has its own days', () => {
    expect(cyclesWith(aTreatment({ date: '2027-10-08' })).slice(1)).toMatchObject([
      { lastDay: '2027-10-14' },
      { lastDay: '2027-10-04' },
    ]);
  });
});
