import { readTypedNumber } from './typedNumber';

test.each([
  ['1,5', '1.5'],
  ['1.5', '1.5'],
  ["1'5", '1.5'],
  [' 2,50 ', '2.5'],
  [',5', '0.5'],
  ['3,', '3'],
  ['0.075', '0.075'],
  ['1.234,5', '1234.5'],
  ['1,234.5', '1234.5'],
  ['1 234,5', '1234.5'],
  ['1.234.567', '1234567'],
  ['-2', '-2'],
])('%p is %s', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual([value]);
});

test.each(['1.500', '1,500'])('%p has two readings', (typed) => {
  expect(readTypedNumber(typed)).toEqual(['1.5', '1500']);
});

test.each(['', 'two', '1,2,3', '1.23.4', '1 5', '1e3'])('%p is no number', (typed) => {
  expect(readTypedNumber(typed)).toEqual([]);
});
