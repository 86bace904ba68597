import {
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import {
  aMeasure,
  aStoreTreatment,
  aTreatedSeed,
  aWork,
} from '../../../test/support/recordBuilders';
import { slipsInRecord } from './slipsInRecord';

const outside = { kind: 'outside', reason: 'newer-than-catalogue' };

function slipsIn(record, { edited = null, plots = [aPlot()] } = {}) {
  return slipsInRecord(record, { today: '2027-06-15', plots, edited });
}

test('asks about work dated tomorrow, and not today', () => {
  expect(slipsIn(aTreatment({ date: '2027-06-15' }))).toEqual([]);
  expect(slipsIn(aTreatment({ date: '2027-06-16' }))).toEqual([
    { code: 'future-day', day: '2027-06-16' },
  ]);
});

test('asks about work dated a year ago, and not about work that is entered months late', () => {
  expect(slipsIn(aTreatment({ date: '2026-06-16' }))).toEqual([]);
  expect(slipsIn(aTreatment({ date: '2026-06-15' }))).toEqual([
    { code: 'distant-day', day: '2026-06-15' },
  ]);
});

test('asks about animals that have left on a day still to come', () => {
  expect(slipsIn(aGrazing({ endDate: '2027-07-01' }))).toMatchObject([{ day: '2027-07-01' }]);
});

test('lets a fertiliser plan be dated ahead', () => {
  expect(slipsIn(aFertiliserPlan({ date: '2027-10-01' }))).toEqual([]);
});

// Each is on 2.5 ha.
test.each([
  ['350 °C', aTreatment({ temperatureC: '350' })],
  ['-35 °C', aTreatment({ temperatureC: '-35' })],
  ['150 m/s', aTreatment({ windSpeed: '150' })],
  ['200000 l/ha', aTreatment({ tankVolumeL: '500000' })],
  ['2500 l/ha', aTreatment({ line: { origin: outside, totalProduct: '6250' } })],
  ['700 ', aTreatment({ line: { origin: outside, safetyDays: 700 } })],
  ['20000 t/ha', aFertiliser({ dose: '20000', doseUnit: 't/ha' })],
  ['138000 kg N/ha', aFertiliser({ dose: '300', doseUnit: 't/ha', n: '46' })],
  ['0.02 t/ha', aFertiliser({ dose: '20', materialClass: 5 })],
  ['132 kg/l', aFertiliser({ doseUnit: 'l/ha', density: '132' })],
  ['480000 m³/ha', anIrrigation({ m3: '1200000' })],
  ['4800000 kg/ha', aHarvest({ kg: '12000000' })],
  ['80000 h', aWork({ hours: '80000' })],
  ['200000 ', aGrazing({ headCount: 200000 })],
  ['50000 ', aMeasure({ measure: 'traps', intensity: '50000' })],
  ['200000 kg/ha', aTreatedSeed({ seedKg: '500000' })],
  ['1050 l/t', aTreatedSeed({ seedKg: '500', totalProduct: '525' })],
  ['600 l/m³', aStoreTreatment({ amountTreated: '5', totalProduct: '3000' })],
  ['12000 kg K₂O/ha', aFertiliserPlan({ k: '12000' })],
])('asks about %s', (figure, record) => {
  const [{ value, unit }] = slipsIn(record);

  expect(`${value} ${unit}`).toBe(figure);
});

test.each([
  ['spraying at 44 °C', aTreatment({ temperatureC: '44' })],
  ['spraying in a frost', aTreatment({ temperatureC: '-4' })],
  ['6,000 l/ha on citrus', aTreatment({ tankVolumeL: '15000' })],
  ['a dose that the register allows', aTreatment({ line: { totalProduct: '7500' } })],
  ['80 t/ha of manure', aFertiliser({ dose: '80', doseUnit: 't/ha', n: '2.5', p: '2', k: '1.8' })],
  ['a rice field’s season of water', anIrrigation({ m3: '60000', durationMin: 216000 })],
  ['140 t/ha of beet', aHarvest({ kg: '350000' })],
  ['two million mites a hectare', aMeasure({ measure: 'natural-enemies', intensity: '2000000' })],
  ['3 t/ha of seed potatoes', aTreatedSeed({ seedKg: '7500' })],
])('does not ask about %s', (_, record) => {
  expect(slipsIn(record)).toEqual([]);
});

test('a greenhouse may yield what no open field does', () => {
  const harvest = aHarvest({ kg: '1000000' });

  expect(slipsIn(harvest)).toHaveLength(1);
  expect(slipsIn(harvest, { plots: [aPlot({ planting: { cover: 'greenhouse' } })] })).toEqual([]);
});

test('an edit is asked only about what it changes', () => {
  const edited = aTreatment({ date: '2027-07-01', temperatureC: '350' });

  expect(slipsIn({ ...edited, efficacy: 'good' }, { edited })).toEqual([]);
  expect(slipsIn({ ...edited, temperatureC: '351' }, { edited })).toMatchObject([{ value: '351' }]);
});

test('an edit that leaves a large harvest on its smallest plot is asked about the yield', () => {
  const edited = aHarvest({ kg: '2000000', plotIds: ['north', 'south'] });

  expect(slipsIn({ ...edited, plotIds: ['north'] }, { edited })).toMatchObject([
    { value: '800000' },
  ]);
});
