import { decimalShape, roundForDisplay, roundWeight, sum, toDecimal } from './decimal';

test('forty plots of 0.35 ha add up to exactly 14', () => {
  expect(sum(Array(40).fill('0.35'))).toBe('14');
});

test('a total shows two places', () => {
  expect(roundForDisplay('17.525')).toBe('17.53');
});

test('a small amount never shows as zero', () => {
  expect(roundForDisplay('0.004')).toBe('0.004');
});

test('a tiny number is written without an exponent', () => {
  expect(toDecimal(0.00000004)).toBe('0.00000004');
});

test.each(['1,5', '1e3', '-1', '', '1.'])('%p is not a stored amount', (text) => {
  expect(decimalShape.allows(text)).toBe(false);
});

test('a harvest’s share is in whole kilos, unless it is as small as saffron’s', () => {
  expect(['38694.45', '0.352'].map(roundWeight)).toEqual(['38694', '0.35']);
});
