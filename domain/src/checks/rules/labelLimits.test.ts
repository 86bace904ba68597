import { aHarvest, aPlot, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { labelLimits } from './labelLimits';

const foundWith = (fields, planting = {}) =>
  foundBy(labelLimits, { plots: [aPlot({ planting })], records: [aTreatment(fields)] });
const foundOnDays = (dates, use = {}) =>
  foundBy(labelLimits, { records: dates.map((date) => aTreatment({ date, line: { use } })) });

test('a third application where two are allowed is one breach', () => {
  expect(foundOnDays(['2027-03-01', '2027-04-01', '2027-05-01'], { maxApps: 2 })).toEqual([
    'too-many-applications',
  ]);
});

test('applications on wheat count from last September', () => {
  const spring = ['2027-04-01', '2027-05-01'];

  expect(foundOnDays(['2026-09-01', ...spring], { maxApps: 2 })).toEqual(['too-many-applications']);
  expect(foundOnDays(['2026-08-31', ...spring], { maxApps: 2 })).toEqual([]);
});

test('applications must be the label’s days apart', () => {
  const weekly = { minIntervalDays: 7 };

  expect(foundOnDays(['2027-04-01', '2027-04-07'], weekly)).toEqual(['applications-too-close']);
  expect(foundOnDays(['2027-04-01', '2027-04-08'], weekly)).toEqual([]);
});

test('the same product twice in a day is a breach', () => {
  expect(foundOnDays(['2027-04-01', '2027-04-01'])).toEqual(['same-treatment']);
  expect(foundOnDays(['2027-04-01', '2027-04-02'])).toEqual([]);
});

test('a dose may reach the top of its range, and not pass it', () => {
  const use = { doseMax: 2 };

  expect(foundWith({ line: { use, doseValue: '2' } })).toEqual([]);
  expect(foundWith({ line: { use, doseValue: '2.1' } })).toEqual(['dose-out-of-range']);
});

test('wind is a breach above 3 m/s', () => {
  expect(foundWith({ windSpeed: '3' })).toEqual([]);
  expect(foundWith({ windSpeed: '3.1' })).toEqual(['strong-wind']);
});

test('a product for wheat is a breach on a plot that turns out to be barley', () => {
  expect(foundWith({}, { crop: 'barley' })).toEqual(['not-for-this-crop']);
});

test('an area larger than the plot is a breach', () => {
  expect(foundWith({ areaHa: '2.5' }, { areaHa: '2' })).toEqual(['area-too-large']);
});

test('an organic plot takes only a use that is known to be allowed', () => {
  const foundFor = (organic) => foundWith({ line: { use: { organic } } }, { organic: true });

  expect(foundFor('allowed')).toEqual([]);
  expect(foundFor('unknown')).toEqual(['not-for-organic']);
});

test('an early harvest is not reported on the treatment', () => {
  expect(foundBy(labelLimits, { records: [aTreatment(), aHarvest()] })).toEqual([]);
});
