import { aFertiliser, aPlot } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { nitrateZoneManure } from './nitrateZoneManure';

// At 4 kg N/m³, 42.5 m³/ha are 170 kg N/ha.
const slurry = (dose, fields = {}) =>
  aFertiliser({
    materialClass: 3,
    dose,
    doseUnit: 'm3/ha',
    n: '4',
    compositionUnit: 'kg/m3',
    ...fields,
  });
const plots = [aPlot({ nitrateZone: true })];
const foundIn = (...records) => foundBy(nitrateZoneManure, { plots, records });

test('170 kg N/ha is within the limit', () => {
  expect(foundIn(slurry('42.5'))).toEqual([]);
});

test('a year’s dressings add up, across crop cycles, to a breach with its figure', () => {
  const records = [slurry('23'), slurry('20', { date: '2027-10-01' })];

  expect(nitrateZoneManure(aBook({ plots, records }))).toMatchObject([
    { rowId: 'north', finding: { code: 'too-much-manure', kgPerHa: '172' } },
  ]);
});

test('last year’s manure does not count', () => {
  expect(foundIn(slurry('23'), slurry('20', { date: '2026-12-31' }))).toEqual([]);
});

test('mineral nitrogen does not count', () => {
  expect(foundIn(slurry('42.5'), aFertiliser({ materialClass: 14 }))).toEqual([]);
});

test('outside a nitrate zone there is no limit', () => {
  expect(foundBy(nitrateZoneManure, { records: [slurry('43')] })).toEqual([]);
});
