import { aCampaign, aGrazing, anIrrigation } from '../../../test/support/builders';
import { partIn } from './recordParts';

const open2026 = aCampaign({ year: 2026 });
const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const sheep = aGrazing({ date: '2026-11-15', endDate: null });
const leaving = (endDate) => ({ ...sheep, endDate });

test('a stay across New Year is clipped to each campaign', () => {
  expect([open2026, aCampaign()].map((year) => partIn(year, leaving('2027-01-20')))).toMatchObject([
    { date: '2026-11-15', endDate: '2026-12-31' },
    { date: '2027-01-01', endDate: '2027-01-20', carriedFrom: '2026-11-15' },
  ]);
});

test('a stay that goes on has no end in an open campaign', () => {
  expect(partIn(aCampaign(), sheep)).toMatchObject({ date: '2027-01-01', endDate: null });
});

test('a closed campaign’s part is the same before and after the animals leave', () => {
  expect(partIn(closed2026, sheep)).toEqual(partIn(closed2026, leaving('2027-01-20')));
});

test.each([
  ['a stay that ended on 31 December', leaving('2026-12-31')],
  ['a stay of a later year', aGrazing({ date: '2028-01-01' })],
  ['any other record of the year before', anIrrigation({ date: '2026-12-31' })],
])('2027 holds nothing of %s', (_what, record) => {
  expect(partIn(aCampaign(), record)).toBeNull();
});

test('a range across New Year is shared by its days, in parts that add up', () => {
  const range = anIrrigation({ date: '2026-12-31', endDate: '2027-01-02', m3: '100.005' });

  expect([open2026, aCampaign()].map((year) => partIn(year, range))).toEqual([
    { ...range, endDate: undefined, m3: '33.34' },
    { ...range, date: '2027-01-01', carriedFrom: '2026-12-31', m3: '66.665' },
  ]);
});
