import { aHarvest, aProductLine, aTreatment } from '../../../test/support/builders';
import { checkSafetyInterval, checkUnknownIntervals, endOfSafetyInterval } from './safetyInterval';

const treatedOn = (date, safetyDays) => aTreatment({ date, line: { safetyDays } });
const harvest = aHarvest({ date: '2027-06-22' });

test('a harvest a day early is told when it would have been safe', () => {
  expect(checkSafetyInterval(harvest, [treatedOn('2027-06-02', 21)])).toMatchObject({
    code: 'harvest-too-early',
    safeFrom: '2027-06-23',
  });
});

test('a harvest on the day that the interval ends is safe', () => {
  expect(checkSafetyInterval(harvest, [treatedOn('2027-06-01', 21)])).toBeNull();
});

test('an interval of no days allows a harvest on the same day', () => {
  expect(checkSafetyInterval(harvest, [treatedOn('2027-06-22', 0)])).toBeNull();
});

test('an unknown interval is reported with the register’s words', () => {
  const use = { safetyDays: null, label: { safetyInterval: 'Ver etiqueta' } };

  expect(checkUnknownIntervals(harvest, [aTreatment({ line: { use } })])).toMatchObject([
    { labelWords: 'Ver etiqueta' },
  ]);
});

test('it is reported for a year', () => {
  expect(checkUnknownIntervals(harvest, [treatedOn('2026-06-23', null)])).toHaveLength(1);
  expect(checkUnknownIntervals(harvest, [treatedOn('2026-06-22', null)])).toEqual([]);
});

test('an interval that does not apply is not unknown', () => {
  expect(checkUnknownIntervals(harvest, [treatedOn('2027-06-01', 'not-applicable')])).toEqual([]);
});

test('a tank’s interval ends with that of its slowest product', () => {
  const lines = [3, 21, 7].map((safetyDays) => aProductLine({ safetyDays }));

  expect(endOfSafetyInterval(aTreatment({ date: '2027-12-20', lines }))).toBe('2028-01-10');
});
