import { aGrazing, aHarvest, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { intervals } from './intervals';

const foundIn = (...records) => foundBy(intervals, { records });
const treatedOn = (date, line) => aTreatment({ date, line });

test('a harvest is early until the day that the safety interval ends', () => {
  const treatment = treatedOn('2027-06-01', { safetyDays: 21 });

  expect(foundIn(treatment, aHarvest({ date: '2027-06-21' }))).toEqual(['harvest-too-early']);
  expect(foundIn(treatment, aHarvest({ date: '2027-06-22' }))).toEqual([]);
});

test('an interval runs on across New Year', () => {
  const treatment = treatedOn('2026-12-20', { safetyDays: 21 });

  expect(foundIn(treatment, aHarvest({ date: '2027-01-05' }))).toEqual(['harvest-too-early']);
});

test('an unknown interval is no breach of the harvest', () => {
  expect(
    foundIn(treatedOn('2027-06-01', { safetyDays: null }), aHarvest({ date: '2027-06-02' })),
  ).toEqual([]);
});

test('animals that go in while the label keeps them out are a breach', () => {
  const treatment = treatedOn('2027-06-01', { grazingDays: 15 });

  expect(foundIn(treatment, aGrazing({ date: '2027-06-15' }))).toEqual(['grazing-too-early']);
  expect(foundIn(treatment, aGrazing({ date: '2027-06-16' }))).toEqual([]);
});

test('a stay from last year does not answer again for going in early', () => {
  expect(
    foundIn(treatedOn('2026-12-20', { grazingDays: 30 }), aGrazing({ date: '2026-12-25' })),
  ).toEqual([]);
});

test('a stay from last year answers for this year’s treatment among the animals', () => {
  expect(foundIn(aGrazing({ date: '2026-12-25' }), aTreatment())).toEqual([
    'treated-while-grazing',
  ]);
});

test('a stay does not answer yet for next year’s', () => {
  expect(foundIn(aGrazing(), aTreatment({ date: '2028-01-01' }))).toEqual([]);
});
