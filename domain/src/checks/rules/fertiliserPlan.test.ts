import { aFertiliser, aFertiliserPlan, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { fertiliserPlan } from './fertiliserPlan';

const irrigated = { irrigated: true };
const foundOn = (planting, ...records) =>
  foundBy(fertiliserPlan, { plots: [aPlot({ planting })], records });

test('a fertilised crop lacks a plan until one is written', () => {
  expect(foundOn(irrigated, aFertiliser())).toEqual(['fertiliserPlan']);
  expect(foundOn(irrigated, aFertiliser(), aFertiliserPlan())).toEqual([]);
});

test('a crop that was not fertilised in the campaign needs none', () => {
  expect(foundOn(irrigated, aFertiliser({ date: '2026-12-31' }))).toEqual([]);
});

test('another plot’s plan does not count', () => {
  expect(foundOn(irrigated, aFertiliser(), aFertiliserPlan({ plotIds: ['south'] }))).toEqual([
    'fertiliserPlan',
  ]);
});

test('a dry farm is exempt up to 10 ha', () => {
  expect(foundOn({ areaHa: '10' }, aFertiliser())).toEqual([]);
  expect(foundOn({ areaHa: '10.01' }, aFertiliser())).toEqual(['fertiliserPlan']);
});

test('the duty began on 1 September 2026', () => {
  const dressedOn = (date) => ({
    year: 2026,
    plots: [aPlot({ planting: irrigated })],
    records: [aFertiliser({ date })],
  });

  expect(foundBy(fertiliserPlan, dressedOn('2026-08-31'))).toEqual([]);
  expect(foundBy(fertiliserPlan, dressedOn('2026-09-01'))).toEqual(['fertiliserPlan']);
});
