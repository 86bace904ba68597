import { aFertiliser } from '../../../test/support/builders';
import { fertiliserShape, isFertigation, isManure } from './fertiliser';

const refusedFields = (fields) =>
  (fertiliserShape(aFertiliser(fields)).issues ?? []).map(({ path }) => path[0]);

test('a percentage may be 100, and no more', () => {
  expect(refusedFields({ k: '100' })).toEqual([]);
  expect(refusedFields({ k: '100.1' })).toEqual(['k']);
});

test('a form of nitrogen is a percentage too', () => {
  expect(refusedFields({ ureicNitrogen: '460' })).toEqual(['ureicNitrogen']);
});

test('kilos in a cubic metre may pass 100', () => {
  expect(refusedFields({ n: '420', compositionUnit: 'kg/m3', doseUnit: 'l/ha' })).toEqual([]);
});

test.each([
  ['l/ha', '%'],
  ['t/ha', 'kg/m3'],
])('a dose in %s with a composition in %s needs a density', (doseUnit, compositionUnit) => {
  expect(refusedFields({ doseUnit, compositionUnit })).toEqual(['density']);
  expect(refusedFields({ doseUnit, compositionUnit, density: '1.2' })).toEqual([]);
});

test('slurry is manure, and sludge or an unknown material is not', () => {
  expect([3, 22, null].map((materialClass) => isManure({ materialClass }))).toEqual([
    true,
    false,
    false,
  ]);
});

test('fertigation goes by drip or sprinkler, and a foliar spray is none', () => {
  expect(['drip-fertigation', 'sprinkler-fertigation', 'foliar'].map(isFertigation)).toEqual([
    true,
    true,
    false,
  ]);
});
