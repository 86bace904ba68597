import { aFertiliser, aFertiliserPlan, aHarvest, aPlot } from '../../../../test/support/builders';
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

test('a plan for wheat does not do for the barley that it was corrected to', () => {
  const forWheat = aFertiliserPlan({
    date: '2026-10-01',
    plannedCrop: 'soft-wheat',
    plannedFrom: '2026-09-01',
  });

  expect(foundOn({ ...irrigated, crop: 'barley' }, forWheat, aFertiliser())).toEqual([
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

test('an irrigated crop sown in the spring of 2026 already needed one', () => {
  const sownOn = (firstPlantedOn) => ({
    year: 2026,
    plots: [aPlot({ firstPlantedOn, planting: { ...irrigated, crop: 'grain-maize' } })],
    records: [aFertiliser({ date: '2026-05-10' })],
  });

  expect(foundBy(fertiliserPlan, sownOn('2026-02-28'))).toEqual([]);
  expect(foundBy(fertiliserPlan, sownOn('2026-03-01'))).toEqual(['fertiliserPlan']);
});

test('irrigated fodder is exempt up to 10 ha, unless some is sold', () => {
  const alfalfa = { ...irrigated, crop: 'alfalfa', areaHa: '10' };

  expect(foundOn(alfalfa, aFertiliser(), aHarvest({ buyer: '' }))).toEqual([]);
  expect(foundOn(alfalfa, aFertiliser(), aHarvest({ buyer: 'Dairy' }))).toEqual(['fertiliserPlan']);
  expect(foundOn({ ...alfalfa, areaHa: '11' }, aFertiliser())).toEqual(['fertiliserPlan']);
});

test('pasture counts towards the 10 ha only if it is fertilised', () => {
  const plots = [aPlot(), aPlot({ id: 'hill', planting: { crop: 'pasture', areaHa: '40' } })];
  const dressed = (plotIds) =>
    foundBy(fertiliserPlan, { plots, records: [aFertiliser({ plotIds })] });

  expect(dressed(['north'])).toEqual([]);
  expect(dressed(['north', 'hill'])).toHaveLength(2);
});

test('land that was given up does not count towards the 10 ha', () => {
  const rented = aPlot({ id: 'rented', archived: true, planting: { areaHa: '9' } });
  const records = [aHarvest({ plotIds: ['rented'] }), aFertiliser()];

  expect(foundBy(fertiliserPlan, { plots: [aPlot(), rented], records })).toEqual([]);
});

test('a woody crop’s plan need not be written again each year', () => {
  const olives = { ...irrigated, crop: 'oil-olive' };
  const dressing = aFertiliser({ date: '2027-04-01' });

  expect(foundOn(olives, aFertiliserPlan({ date: '2026-04-01' }), dressing)).toEqual([]);
});

test('summer manure on stubble needs the next crop’s plan, and not the old one’s', () => {
  const manure = aFertiliser({ date: '2027-08-10', materialClass: 8 });
  const next = { date: '2027-09-20', plannedCrop: 'sunflower', plannedFrom: '2028-04-20' };

  expect(foundOn(irrigated, manure, aFertiliserPlan())).toEqual(['fertiliserPlan']);
  expect(foundOn(irrigated, manure, aFertiliserPlan(next))).toEqual([]);
});
