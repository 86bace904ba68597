import { aMachine, aPerson } from '../../../test/support/builders';
import { aPaper } from '../../../test/support/papers';
import { papersOf } from './papersOf';
import { proposePaper } from './proposePaper';

const years = [2025, 2026, 2027, 2028, 2029, 2030];
const yearOf = (year) => ({ start: `${year}-01-01`, end: `${year}-12-31` });

function filed(fields, attachedTo = { table: 'farms', body: {} }) {
  const paper = aPaper(fields);
  return { ...paper, day: paper.date, attachedTo, files: [] };
}

const yearsShowing = (paper) => years.filter((year) => papersOf(yearOf(year), [paper]).length > 0);
const proposedFor = (subject) => filed(proposePaper(subject, '2027-06-01'), subject);

test('a receipt shows in its own campaign only', () => {
  expect(yearsShowing(filed({ kind: 'container-receipt' }))).toEqual([2027]);
});

test('a certificate shows for three years from the machine’s last inspection', () => {
  const body = aMachine({ inspections: ['2026-03-01', '2023-03-01'] });

  expect(yearsShowing(proposedFor({ table: 'machines', body }))).toEqual([2026, 2027, 2028, 2029]);
});

test('a card shows until it expires, also before it was photographed', () => {
  const body = aPerson({ cards: [{ level: 'basic', expiry: '2028-02-01' }] });

  expect(yearsShowing(proposedFor({ table: 'people', body }))).toEqual([2025, 2026, 2027, 2028]);
});

test('a card with no last day shows in every campaign', () => {
  expect(yearsShowing(proposedFor({ table: 'people', body: aPerson() }))).toEqual(years);
});

test('a deleted person’s card stays only in the campaign of its date', () => {
  expect(yearsShowing(filed({ kind: 'card' }, null))).toEqual([2027]);
});

test('papers come by kind, and oldest first', () => {
  const papers = [
    filed({ id: 'card', kind: 'card' }),
    filed({ id: 'june', kind: 'invoice' }),
    filed({ id: 'may', kind: 'invoice', date: '2027-05-01' }),
  ];

  expect(papersOf(yearOf(2027), papers).map(({ id }) => id)).toEqual(['may', 'june', 'card']);
});
