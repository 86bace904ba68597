import { aProductLine } from '../../../test/support/builders';
import { tankLoadsOf } from './tankLoads';

function loadsOf(tankVolumeL, capacityL, lines = [aProductLine({ totalProduct: '6' })]) {
  return tankLoadsOf({ tankVolumeL, lines }, capacityL).map(({ count, volumeL, products }) => [
    count,
    volumeL,
    products.map((product) => product.amount),
  ]);
}

test('5,840 l in a 2,000 l tank are two full loads and a last one', () => {
  const lines = ['17.52', '3.65', '0.876'].map((totalProduct) => aProductLine({ totalProduct }));

  expect(loadsOf('5840', '2000', lines)).toEqual([
    [2, '2000', ['6', '1.25', '0.3']],
    [1, '1840', ['5.52', '1.15', '0.276']],
  ]);
});

test('a volume that fills the tank exactly leaves no last load', () => {
  expect(loadsOf('3000', '1000')).toEqual([[3, '1000', ['2']]]);
});

test('a job smaller than the tank is one load with all the product', () => {
  expect(loadsOf('400', '1000')).toEqual([[1, '400', ['6']]]);
});

test('a machine with no known capacity has no loads', () => {
  expect(loadsOf('400', null)).toEqual([]);
});

test('dispensers make no load', () => {
  expect(loadsOf('400', '1000', [aProductLine({ doseUnit: 'units/ha' })])).toEqual([]);
});
