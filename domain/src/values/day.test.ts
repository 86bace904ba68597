import { addDays, dayOf, daysBetween, isDay, latestDay } from './day';

test('half past midnight in Madrid is already the new day', () => {
  expect(dayOf(new Date('2027-05-31T22:30:00Z'))).toBe('2027-06-01');
});

test('adding days passes over the change to summer time', () => {
  expect(addDays('2027-03-20', 21)).toBe('2027-04-10');
});

test('counting days passes over the change to winter time', () => {
  expect(daysBetween('2027-10-25', '2027-11-05')).toBe(11);
});

test.each(['2027-02-30', '2027-6-1', '01/06/2027', ''])('%p is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

test('the latest of several days is found in any order', () => {
  expect(latestDay(['2027-06-11', '2027-06-22', '2026-12-31'])).toBe('2027-06-22');
});
