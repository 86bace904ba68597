import { daysAfter, daysToOffer } from './days';

const days = (start, end = start) => ({ start: `2027-${start}`, end: `2027-${end}` });

test('the form offers today, the fortnight so far and the one before', () => {
  expect(daysToOffer('2027-06-08', [])).toEqual([
    days('06-08'),
    days('06-01', '06-08'),
    days('05-16', '05-31'),
  ]);
});

test('a fortnight is offered from the day after its last recorded one, if any is left', () => {
  const recorded = [days('05-16', '05-31'), days('06-03')];

  expect(daysToOffer('2027-06-08', recorded)).toEqual([days('06-08'), days('06-04', '06-08')]);
});

test('today is offered once on a fortnight’s first day', () => {
  expect(daysToOffer('2027-03-01', [])).toEqual([days('03-01'), days('02-16', '02-28')]);
});

test.each([
  ['a first fortnight', days('05-01', '05-15'), days('05-16', '05-31')],
  ['a second fortnight', days('02-16', '02-28'), days('03-01', '03-15')],
  ['a week', days('05-09', '05-15'), days('05-16', '05-22')],
  ['a single day', days('05-09'), days('06-08')],
])('repeating %s follows on as a grower would', (_what, last, next) => {
  expect(daysAfter(last, { today: '2027-06-08', isDaily: true })).toEqual(next);
});

test('daily amounts are repeated up to today, and a fortnight’s totals for a whole one', () => {
  const repeat = (isDaily) => daysAfter(days('05-16', '05-31'), { today: '2027-06-08', isDaily });

  expect([repeat(true), repeat(false)]).toEqual([days('06-01', '06-08'), days('06-01', '06-15')]);
});
