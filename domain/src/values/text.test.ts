import { matchesSearch, nameShape } from './text';

test('a search ignores case, accents and word order', () => {
  expect(matchesSearch('Cañada del Álamo', 'alamo CANADA')).toBe(true);
});

test('a search needs every word', () => {
  expect(matchesSearch('Cañada del Álamo', 'cañada alta')).toBe(false);
});

test('spaces alone are not a name', () => {
  expect(() => nameShape.assert('   ')).toThrow();
});
