import { aCampaign } from '../../../test/support/builders';
import { calendarOf, campaignOfYear, campaignOn, firstCampaign, firstOpenDay } from './calendar';

const calendarWith = (...campaigns) => calendarOf('farm', campaigns.map(aCampaign));
const inWords = ({ year, start, end }) => `${year}: ${start} to ${end}`;
const listed = (...campaigns) => calendarWith(...campaigns).campaigns.map(inWords);

const fromSeptember = { year: 2027, start: '2026-09-01', end: '2027-08-31' };

test('a farm with no campaign has the calendar year', () => {
  expect(inWords(campaignOn(calendarWith(), '2027-06-01'))).toBe('2027: 2027-01-01 to 2027-12-31');
});

test('later campaigns keep the farm’s own rhythm', () => {
  expect(inWords(campaignOn(calendarWith(fromSeptember), '2028-09-01'))).toBe(
    '2029: 2028-09-01 to 2029-08-31',
  );
});

test('a day before the first campaign is in the campaign before', () => {
  expect(inWords(campaignOn(calendarWith({ start: '2027-01-05' }), '2027-01-03'))).toBe(
    '2026: 2026-01-05 to 2027-01-04',
  );
});

test('a campaign that has no row is found by its year', () => {
  expect(inWords(campaignOfYear(calendarWith(fromSeptember), 2025))).toBe(
    '2025: 2024-09-01 to 2025-08-31',
  );
});

test('a gap joins the open campaign before it', () => {
  expect(listed({ year: 2026 }, { start: '2027-01-05' })[0]).toBe('2026: 2026-01-01 to 2027-01-04');
});

test('a gap after a closed campaign joins the next one', () => {
  expect(listed({ year: 2026, status: 'closed' }, { start: '2027-02-01' })).toEqual([
    '2026: 2026-01-01 to 2026-12-31',
    '2027: 2027-01-01 to 2027-12-31',
  ]);
});

test('a missing year gets a campaign of its own', () => {
  expect(listed({ year: 2025 }, fromSeptember)[1]).toBe('2026: 2026-01-01 to 2026-08-31');
});

test('the later of two open campaigns takes the days that they share', () => {
  expect(listed({ year: 2026 }, fromSeptember)[0]).toBe('2026: 2026-01-01 to 2026-08-31');
});

test('a closed campaign keeps the days that it shares', () => {
  expect(listed({ year: 2026, status: 'closed' }, fromSeptember)).toEqual([
    '2026: 2026-01-01 to 2026-12-31',
    '2027: 2027-01-01 to 2027-08-31',
  ]);
});

test('the first open day comes after every closed campaign in the way', () => {
  const calendar = calendarWith({ year: 2026, status: 'closed' }, { status: 'closed' });

  expect(firstOpenDay(calendar, '2026-06-01')).toBe('2028-01-01');
});

test.each([
  [1, '2027: 2027-01-01 to 2027-12-31'],
  [3, '2026: 2026-03-01 to 2027-02-28'],
  [9, '2027: 2026-09-01 to 2027-08-31'],
])('a farm made in January whose year starts in month %i has %s', (month, expected) => {
  expect(inWords(firstCampaign('2027-01-08', month))).toBe(expected);
});

describe('beside a campaign 2025 that the first release dated 2029', () => {
  const calendar = calendarWith({}, { year: 2025, start: '2029-01-01', end: '2029-12-31' });

  test.each([2026, 2027, 2028, 2030])('%i keeps its own campaign', (year) => {
    expect(inWords(campaignOn(calendar, `${year}-06-01`))).toBe(
      `${year}: ${year}-01-01 to ${year}-12-31`,
    );
  });
});
