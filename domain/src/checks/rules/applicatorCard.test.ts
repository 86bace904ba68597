import { aPerson, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { aMeasure, aStoreTreatment } from '../../../../test/support/recordBuilders';
import { applicatorCard } from './applicatorCard';

const job = { date: '2027-06-01', applicatorId: 'applicator' };

function foundWithCards(expiries, record = aTreatment(job)) {
  const cards = expiries.map((expiry) => ({ level: 'basic', expiry }));
  return foundBy(applicatorCard, { people: [aPerson({ cards })], records: [record] });
}

test('a card is valid on the day that it expires', () => {
  expect(foundWithCards(['2027-06-01'])).toEqual([]);
});

test('a card that expired the day before is a breach', () => {
  expect(foundWithCards(['2027-05-31'])).toEqual(['card-not-valid']);
});

test('a card covers only the ten years before its expiry', () => {
  expect(foundWithCards(['2037-06-01'])).toEqual([]);
  expect(foundWithCards(['2037-06-02'])).toEqual(['card-not-valid']);
});

test('a renewed card stands beside the expired one', () => {
  expect(foundWithCards(['2026-01-01', '2036-01-01'])).toEqual([]);
});

test('a person with no card on record is no breach', () => {
  expect(foundWithCards([])).toEqual([]);
});

test('fumigating a store with an expired card is a breach', () => {
  expect(foundWithCards(['2027-05-31'], aStoreTreatment(job))).toEqual(['card-not-valid']);
});

test('a non-chemical measure needs no card', () => {
  expect(foundWithCards(['2027-05-31'], aMeasure(job))).toEqual([]);
});
