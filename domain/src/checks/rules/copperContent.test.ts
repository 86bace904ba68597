import { aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { copperContent } from './copperContent';

const origin = { kind: 'outside', reason: 'newer-than-catalogue' };
const foundWith = (line) => foundBy(copperContent, { records: [aTreatment({ line })] });

test('copper from outside the catalogue lacks its content', () => {
  expect(foundWith({ origin, productName: 'Caldo bordelés' })).toEqual(['copperContent']);
});

test('a percentage beside the substance clears it', () => {
  expect(foundWith({ origin, substances: ['Oxicloruro de cobre 50 %'] })).toEqual([]);
});

test('a product with no copper is not asked', () => {
  expect(foundWith({ origin, substances: ['Azufre'] })).toEqual([]);
});

test('a product of the catalogue is not asked, since its substances cannot be edited', () => {
  expect(foundWith({ substances: ['Oxicloruro de cobre'] })).toEqual([]);
});
