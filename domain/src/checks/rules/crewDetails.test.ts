import { aMachine, aPerson, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { aStoreTreatment } from '../../../../test/support/recordBuilders';
import { crewDetails } from './crewDetails';

const crew = { applicatorId: 'applicator', machineId: 'sprayer' };
const foundWith = (rows, record = aTreatment(crew)) =>
  foundBy(crewDetails, { ...rows, records: [record] });

test('an applicator needs a NIF, a ROPO number and a card', () => {
  expect(foundWith({ people: [aPerson()] })).toEqual(['taxId', 'ropoNumber', 'card']);
});

test('one who has all three lacks nothing', () => {
  const cards = [{ level: 'basic', expiry: '2030-01-01' }];

  expect(foundWith({ people: [aPerson({ taxId: '12345678Z', ropoNumber: '1', cards })] })).toEqual(
    [],
  );
});

test('whoever fumigated a store is asked too', () => {
  expect(foundWith({ people: [aPerson()] }, aStoreTreatment(crew))).toContain('card');
});

test('a crew that treated only in another campaign is not asked', () => {
  const lastYear = aTreatment({ ...crew, date: '2026-12-31' });

  expect(foundWith({ people: [aPerson()], machines: [aMachine()] }, lastYear)).toEqual([]);
});

test('a sprayer needs its number and a date', () => {
  expect(foundWith({ machines: [aMachine()] })).toEqual(['registerNumber', 'inspection']);
});

test.each([
  ['purchase', { boughtOn: '2025-01-01' }],
  ['inspection', { inspections: ['2025-01-01'] }],
])('the date of its %s will do', (_name, dates) => {
  expect(foundWith({ machines: [aMachine({ registerNumber: '1', ...dates })] })).toEqual([]);
});

test('a knapsack needs neither', () => {
  expect(foundWith({ machines: [aMachine({ handHeld: true })] })).toEqual([]);
});
