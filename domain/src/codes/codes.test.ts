import { findCommonPest, searchCommonPests } from '../catalogue/commonPests';
import { commonFertilisers } from '../records/commonFertilisers';
import { siexStageCode } from '../siex/siexCodes';
import { sum } from '../values/decimal';
import { findFertiliserMaterial } from './fertiliserMaterials';
import { findProvince, provinces } from './provinces';

test('there are 52 provinces, each with its own number', () => {
  expect(new Set(provinces.map((province) => province.number)).size).toBe(52);
});

test("Valladolid's region has the INE's code, not the cadastre's", () => {
  expect(findProvince(47)).toEqual({ number: 47, name: 'Valladolid', regionCode: '07' });
});

test.each(commonFertilisers)('the forms of nitrogen in $id add up', ({ composition }) => {
  const { organicNitrogen, ureicNitrogen, nitricNitrogen, ammoniacalNitrogen } = composition;
  const forms = [organicNitrogen, ureicNitrogen, nitricNitrogen, ammoniacalNitrogen];
  expect(sum(forms.map((form) => form ?? '0'))).toBe(composition.n);
});

test('pig slurry counts as manure', () => {
  const slurry = commonFertilisers.find(({ id }) => id === 'pig-slurry');
  expect(findFertiliserMaterial(slurry?.composition.materialClass ?? null)?.origin).toBe('manure');
});

test('a pest is known by its list as well as its code', () => {
  expect(findCommonPest({ list: 'weeds', code: 148 })?.name.es).toBe('Vallico');
  expect(findCommonPest({ list: 'diseases', code: 148 })?.name.es).toBe('Oídio de la vid');
});

test.each(['mosca olivo', 'Olive fly', 'bactrocera'])('"%s" finds the olive fly', (text) => {
  expect(searchCommonPests(text).map((pest) => pest.name.en)).toEqual(['Olive fly']);
});

test('SIEX counts the principal stages from 1', () => {
  expect(['00', '65', '97'].map(siexStageCode)).toEqual([1, 7, 10]);
});
