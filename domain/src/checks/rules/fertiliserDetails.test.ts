import { aFertiliser } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { fertiliserDetails } from './fertiliserDetails';

const mineral = { kind: 'top-dressing', materialClass: 14, ammoniacalNitrogen: '15' };
const foundWith = (fields) =>
  foundBy(fertiliserDetails, { records: [aFertiliser({ ...mineral, ...fields })] });

test('a mineral fertiliser with its kind, class and a form of nitrogen lacks nothing', () => {
  expect(foundWith({})).toEqual([]);
});

test('the kind of dressing is asked for', () => {
  expect(foundWith({ kind: null })).toEqual(['kind']);
});

test('the class of material is asked for, and "other" is one', () => {
  expect(foundWith({ materialClass: null })).toEqual(['materialClass']);
  expect(foundWith({ materialClass: 0 })).toEqual([]);
});

test('nitrogen and phosphorus must be broken down', () => {
  expect(foundWith({ ammoniacalNitrogen: null })).toEqual(['nutrientForms']);
});

test('potash alone has nothing to break down', () => {
  expect(foundWith({ n: '0', p: '0', ammoniacalNitrogen: null })).toEqual([]);
});

test.each([
  ['manure', 8],
  ['sludge', 22],
])('%s lacks its supplier until one is named', (_name, materialClass) => {
  expect(foundWith({ materialClass })).toEqual(['supplier']);
  expect(foundWith({ materialClass, supplier: 'The neighbour' })).toEqual([]);
});
