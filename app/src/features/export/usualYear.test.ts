import { usualYearOf } from './usualYear';

test.each([
  ['last year, while the new one is empty', [[2026], [2026], [2026]], 2026],
  ['last year, while few farms have begun the new one', [[2027, 2026], [2026], [2026]], 2026],
  ['this year, once half of the farms have begun it', [[2027, 2026], [2026]], 2027],
  ['this year, when no farm has any entry', [[], []], 2027],
  ['this year, and not one that is to come', [[2028, 2027]], 2027],
])('the export of many farms starts on %s', (_, busyYears, year) => {
  expect(usualYearOf(busyYears, [2028, 2027, 2026], '2027-01-20')).toBe(year);
});
