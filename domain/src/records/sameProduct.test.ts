import { isSameProduct } from './sameProduct';

const product = (regNo, productName = 'Sample') => ({ regNo, productName });

test('one number is one product, under any trade name', () => {
  expect(isSameProduct(product('25509', 'One'), product('25509', 'Other'))).toBe(true);
});

test.each([
  ['25.509', '25509'],
  ['es 00123', 'ES-00123'],
  ['00123', 'ES-00123'],
  ['ES-123', 'ES-00123'],
  ['N.º 25.509', '25509'],
])('%s typed from a label is %s', (typed, regNo) => {
  expect(isSameProduct(product(typed, 'One'), product(regNo, 'Other'))).toBe(true);
});

test('two numbers are two products, even under one name', () => {
  expect(isSameProduct(product('25509'), product('25510'))).toBe(false);
});

test('a short number of another list is not the register’s', () => {
  expect(isSameProduct(product('123'), product('ES-00123'))).toBe(false);
});

test('a product with no number goes by its name', () => {
  expect(isSameProduct(product('', 'caldo bordeles'), product('25509', 'Caldo Bordelés'))).toBe(
    true,
  );
  expect(isSameProduct(product('', 'One'), product('', 'Other'))).toBe(false);
});
