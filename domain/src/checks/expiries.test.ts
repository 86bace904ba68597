import { aMachine, aPerson } from '../../../test/support/builders';
import { findExpiries } from './expiries';

const today = '2027-06-15';
const withCards = (...days) =>
  aPerson({ cards: days.map((expiry) => ({ level: 'basic', expiry })) });

function expiriesOf({ people = [], machines = [], schemes = ['national'] }) {
  return findExpiries({ people, machines, schemesOf: () => schemes }, today).map(
    ({ lastDay, isPast }) => [lastDay, isPast],
  );
}

test.each([
  ['ended yesterday is past', ['2027-06-14'], [['2027-06-14', true]]],
  ['ends today still holds', [today], [[today, false]]],
  ['ends in 90 days is listed', ['2027-09-13'], [['2027-09-13', false]]],
  ['ends in 91 days is not listed', ['2027-09-14'], []],
  ['was renewed is not listed', ['2037-01-01', '2027-01-01'], []],
  ['was never entered is not listed', [], []],
])('a card that %s', (_, days, expected) => {
  expect(expiriesOf({ people: [withCards(...days)] })).toEqual(expected);
});

test.each([
  ['is due five years after it was bought', { boughtOn: '2022-07-01' }, [['2027-07-01', false]]],
  [
    'is due three years after its last inspection',
    { boughtOn: '2010-01-01', inspections: ['2021-05-01', '2024-05-01'] },
    [['2027-05-01', true]],
  ],
  ['that is carried by hand is never due', { boughtOn: '2010-01-01', handHeld: true }, []],
])('a sprayer %s', (_, fields, expected) => {
  expect(expiriesOf({ machines: [aMachine(fields)] })).toEqual(expected);
});

test('integrated production wants a sprayer checked every year', () => {
  const machines = [aMachine({ inspections: ['2026-07-01'] })];

  expect(expiriesOf({ machines, schemes: ['integrated'] })).toEqual([['2027-07-01', false]]);
});
