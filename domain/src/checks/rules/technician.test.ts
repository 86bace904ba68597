import { aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { signatureOf } from '../../recommendations/signing';
import { technician } from './technician';

test('a farm with only its owner lacks a technician', () => {
  expect(foundBy(technician)).toEqual(['technician']);
});

test('a linked advisor is one', () => {
  expect(foundBy(technician, { members: [{ role: 'advisor' }] })).toEqual([]);
});

test('so is an advisor who has signed a treatment', () => {
  const signatures = [signatureOf(aTreatment(), { name: 'Advisor' })];

  expect(foundBy(technician, { signatures })).toEqual([]);
});
