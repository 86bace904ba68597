import { calendarYearCampaign, campaignAround, isClosedOn, overlappingCampaign } from './campaign';

const septemberToAugust = { year: 2027, start: '2026-09-01', end: '2027-08-31', status: 'open' };

test('a farm with no campaign gets the calendar year', () => {
  expect(campaignAround([], '2027-06-15')).toEqual(calendarYearCampaign(2027));
});

test('a later campaign keeps the farm’s own rhythm', () => {
  expect(campaignAround([septemberToAugust], '2028-10-01')).toMatchObject({
    year: 2029,
    start: '2028-09-01',
    end: '2029-08-31',
  });
});

test('an earlier campaign ends the day before the first one starts', () => {
  expect(campaignAround([septemberToAugust], '2026-03-01')).toMatchObject({
    year: 2026,
    start: '2025-09-01',
    end: '2026-08-31',
  });
});

test('a short gap lengthens the campaign before it', () => {
  const campaigns = [septemberToAugust, calendarYearCampaign(2028)];

  expect(campaignAround(campaigns, '2027-10-01')).toMatchObject({
    year: 2027,
    start: '2026-09-01',
    end: '2027-12-31',
  });
});

test('two campaigns that share one day overlap', () => {
  const next = { year: 2028, start: '2027-08-31', end: '2028-08-31' };

  expect(overlappingCampaign([septemberToAugust], next)).toBe(septemberToAugust);
});

test.each([
  ['2027-08-31', true],
  ['2027-09-01', false],
])('a closed campaign ends with its last day: on %s it is %s', (day, isClosed) => {
  expect(isClosedOn([{ ...septemberToAugust, status: 'closed' }], day)).toBe(isClosed);
});
