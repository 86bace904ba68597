import {
  cropByRegisterName,
  cropGroups,
  cropName,
  crops,
  cropsCalled,
  isWoody,
  lineageOf,
  plantingName,
  searchCrops,
} from './crops';
import { isNoFarmedCrop } from './noFarmedCrop';

const idsOf = (found: { id: string }[]) => found.map(({ id }) => id);

test('no two crops share an id or a name in the register', () => {
  const registerNames = crops.flatMap((crop) => crop.registerNames);
  expect(new Set(idsOf(crops)).size).toBe(crops.length);
  expect(new Set(registerNames).size).toBe(registerNames.length);
});

test.each([
  ['clementine', 'mandarin'],
  ['nectarine', 'peach'],
  ['spelt', 'wheat'],
  ['soft-wheat', 'winter-cereals'],
  ['orange', 'citrus'],
  ['seed-potato', 'potatoes'],
])('a use reaches %s through %s', (crop, group) => {
  expect(lineageOf(crop)).toContain(group);
});

test.each([
  ['almond', 'Frutales de hueso'],
  ['kumquat', 'Cítricos'],
  ['potato', 'Hortícolas'],
  ['strawberry', 'Hortícolas'],
  ['rice', 'Cereales de verano'],
  ['chickpea', 'Leguminosas'],
  ['sweet-maize', 'Maíz de grano'],
  ['seed-potato', 'Patata de consumo'],
])('%s is not reached by a use for "%s"', (crop, registerName) => {
  const named = cropByRegisterName(registerName);
  expect(named).not.toBeNull();
  expect(lineageOf(crop)).not.toContain(named?.id);
});

test('harvested tomatoes are told from the tomato crop and from an unknown name', () => {
  expect(cropByRegisterName('Tomate')?.id).toBe('tomato');
  expect(cropByRegisterName('Tomates')).toBeNull();
  expect(['Tomate', 'Tomates', 'Tomatillo'].map(isNoFarmedCrop)).toEqual([false, true, false]);
});

test.each([
  ['trigo', 'soft-wheat'],
  ['wheat', 'soft-wheat'],
  ['tri', 'soft-wheat'],
  ['duro trigo', 'durum-wheat'],
  ['MAIZ', 'grain-maize'],
  ['vina', 'wine-grape'],
  ['', 'oil-olive'],
])('a search for "%s" gives %s first', (text, id) => {
  expect(searchCrops(text, 'es')[0]?.id).toBe(id);
});

test.each([
  ['trigo', ['soft-wheat', 'durum-wheat', 'spelt', 'khorasan-wheat', 'buckwheat']],
  ['olivo', ['oil-olive', 'table-olive']],
  ['maíz', ['grain-maize', 'forage-maize', 'sweet-maize']],
  ['naranj', ['orange', 'bitter-orange']],
  ['vid', ['wine-grape', 'table-grape']],
  ['vi', ['wine-grape', 'table-grape']],
  ['tomate', ['tomato']],
  ['remolacha', ['sugar-beet']],
  ['ce', ['barley', 'rye', 'cherry', 'onion']],
  ['al', ['almond', 'alfalfa', 'cotton']],
  ['ga', ['chickpea']],
])('a search for "%s" ranks crops by how much of them Spain grows', (text, ids) => {
  expect(idsOf(searchCrops(text, 'es')).slice(0, ids.length)).toEqual(ids);
});

test('a search offers no group', () => {
  expect(searchCrops('', 'en').filter((crop) => !crop.plantable)).toEqual([]);
});

test('"Other crop" can go under families, but not under one species', () => {
  expect(idsOf(cropGroups)).toEqual(expect.arrayContaining(['citrus', 'all-plants']));
  expect(idsOf(cropGroups)).not.toContain('wheat');
});

test.each([
  [' OLIVO ', ['oil-olive']],
  ['viña', ['wine-grape']],
  ['Barley', ['barley']],
  ['005', ['barley']],
  [101, ['oil-olive', 'table-olive']],
  ['guisante', ['dry-pea', 'green-pea', 'fodder-pea']],
  ['oliv', []],
  ['', []],
])('"%s" can mean %j', (name, ids) => {
  expect(idsOf(cropsCalled(name))).toEqual(ids);
});

test('a planting goes by its typed name, if it has one', () => {
  expect(plantingName({ crop: 'citrus', otherCropName: 'Yuzu' }, 'es')).toBe('Yuzu');
  expect(plantingName({ crop: 'barley', otherCropName: '' }, 'es')).toBe('Cebada');
});

test('a crop from a newer table is shown by its id', () => {
  expect(cropName('yuzu', 'es')).toBe('yuzu');
});

test('a crop from a newer table is in no group', () => {
  expect(lineageOf('yuzu')).toEqual(['yuzu']);
});

test('vines are woody and barley is not', () => {
  expect(['wine-grape', 'barley'].map(isWoody)).toEqual([true, false]);
});
