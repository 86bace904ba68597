import { findFertiliserMaterial } from '../codes/fertiliserMaterials';
import { sum } from '../values/decimal';
import { commonFertilisers } from './commonFertilisers';

test.each(commonFertilisers)('the forms of nitrogen in $id add up', ({ composition }) => {
  const { organicNitrogen, ureicNitrogen, nitricNitrogen, ammoniacalNitrogen } = composition;
  const forms = [organicNitrogen, ureicNitrogen, nitricNitrogen, ammoniacalNitrogen];
  expect(sum(forms.map((form) => form ?? '0'))).toBe(composition.n);
});

test('pig slurry counts as manure', () => {
  const slurry = commonFertilisers.find(({ id }) => id === 'pig-slurry');
  expect(findFertiliserMaterial(slurry?.composition.materialClass ?? null)?.origin).toBe('manure');
});
