import { blanksFilledBy, differencesFrom, landOf } from './land';

const land = { landUse: 'OV', sigpacAreaHa: '4', nitrateZone: true, protectedZone: 'no' };
const facts = { ...land, areaHa: '4' };

const offered = (changes, isShared = false) =>
  differencesFrom(land, { ...facts, ...changes }, { isShared }).map(({ name, isAdvised }) => [
    name,
    isAdvised,
  ]);

test('what SIGPAC does not know, or what no plot can hold, is left out', () => {
  const details = { nitrateZone: 'unknown', protectedZone: 'unknown' };

  expect(landOf({ landUse: null, areaHa: '0' }, details)).toEqual({});
});

test('only blanks are filled', () => {
  const typed = { ...facts, landUse: 'TA', sigpacAreaHa: null, nitrateZone: false };

  expect(blanksFilledBy(land, typed)).toEqual({ sigpacAreaHa: '4' });
});

test('a rounded area or a blank is no difference', () => {
  expect(offered({ areaHa: '4.02', landUse: null, sigpacAreaHa: null })).toEqual([]);
});

test('entering a zone is advised, and leaving one or changing the cropped area is not', () => {
  expect(offered({ areaHa: '3', nitrateZone: false, protectedZone: 'partly' })).toEqual([
    ['areaHa', false],
    ['nitrateZone', true],
    ['protectedZone', false],
  ]);
});

test('a plot that shares its enclosure is not offered all its area', () => {
  expect(offered({ areaHa: '3' }, true)).toEqual([]);
});
