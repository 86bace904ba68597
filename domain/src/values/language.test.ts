import { writeDecimal, writeUngroupedDecimal } from './language';

test('Spanish groups with dots and marks decimals with a comma', () => {
  expect(writeDecimal('1234567.0004', 'es')).toBe('1.234.567,0004');
});

test('English groups with commas and marks decimals with a dot', () => {
  expect(writeDecimal('5840.5', 'en')).toBe('5,840.5');
});

test('a number for a field has no thousands mark', () => {
  expect(writeUngroupedDecimal('5840.5', 'es')).toBe('5840,5');
});
