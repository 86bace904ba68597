import { aProductLine, aTreatment } from '../../../test/support/builders';
import { anItem, aPurchase } from '../../../test/support/stock';
import { shoppingListOf } from './shoppingList';
import { stockOf } from './stock';

const advice = (until, line) => ({ until, lines: [aProductLine(line)] });
const storeOf = (purchases, records = []) => stockOf({ purchases, counts: [], records });

test('recommendations of one product add up, and the store covers the earliest first', () => {
  const open = [
    advice('2027-07-20', { totalProduct: '12.5', productName: 'Another name' }),
    advice('2027-07-01', { totalProduct: '15' }),
  ];

  expect(shoppingListOf(open, storeOf([aPurchase()]))).toMatchObject([
    { needed: '27.5', inStore: '20', toBuy: '7.5', until: '2027-07-20' },
  ]);
});

test('what the store covers is not listed', () => {
  const open = [advice('2027-07-01', { totalProduct: '20' })];

  expect(shoppingListOf(open, storeOf([aPurchase()]))).toEqual([]);
});

test('a farm with no store must buy it all, the most urgent first', () => {
  const open = [
    advice('2027-07-20', { totalProduct: '1' }),
    advice('2027-07-01', { totalProduct: '2', regNo: '25509', productName: 'Sulphur' }),
  ];

  expect(shoppingListOf(open, []).map(({ toBuy }) => toBuy)).toEqual(['2', '1']);
});

test('a store that shows a shortfall adds nothing to the amount', () => {
  const used = aTreatment({ date: '2027-06-01', line: { totalProduct: '25' } });
  const open = [advice('2027-07-01', { totalProduct: '3' })];

  expect(shoppingListOf(open, storeOf([aPurchase()], [used]))).toMatchObject([{ toBuy: '3' }]);
});

test('kilos in the store are not taken off litres, and the line says so', () => {
  const store = storeOf([aPurchase({ line: { item: anItem({ measure: 'kg' }) } })]);

  expect(shoppingListOf([advice('2027-07-01', { totalProduct: '3' })], store)).toMatchObject([
    { toBuy: '3', isHeldOtherwise: true },
  ]);
});
