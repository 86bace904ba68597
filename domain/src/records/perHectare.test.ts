import { overArea, perHectare } from './perHectare';

test('an amount is divided by its area with no floating-point error', () => {
  expect(perHectare('0.3', '0.1')).toBe('3');
});

test('a small rate on a small area is not rounded away', () => {
  expect(overArea('0.02', '0.2')).toBe('0.004');
});
