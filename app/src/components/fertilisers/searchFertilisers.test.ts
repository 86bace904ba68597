import { buildCatalogueDatabase } from '../../../../server/src/features/catalogue/catalogueDatabase';
import { aFertiliser } from '../../../../test/support/builders';
import { aBrand, aRelease } from '../../../../test/support/catalogue';
import { searchFertilisers, typedProduct } from './searchFertilisers';

function search(typed, { used = [], brands } = {}) {
  const catalogue = brands ? buildCatalogueDatabase(aRelease({ fertiliserBrands: brands })) : null;
  return searchFertilisers(typed, { used, catalogue, language: 'en' });
}

const namesOf = (found) => found.map(({ name }) => name);

test('the farm’s own come first, then the common ones, then brands', () => {
  const found = search('urea', {
    used: [aFertiliser({ product: 'Co-op urea' })],
    brands: [aBrand({ name: 'Urea Max' })],
  });

  expect(namesOf(found)).toEqual(['Co-op urea', 'Urea 46%', 'Urea Max']);
});

test('a product is listed once, with the figures that the farm last used', () => {
  const used = ['45', '46'].map((n) => aFertiliser({ product: 'Urea 46%', n }));

  expect(search('urea', { used })).toMatchObject([{ composition: { n: '45' } }]);
});

test('two brands of one name are both offered, though the farm has used one', () => {
  const found = search('brote', {
    used: [aFertiliser({ product: 'Brote', brandCode: 2 })],
    brands: [aBrand({ code: 1, name: 'Brote' }), aBrand({ code: 2, name: 'Brote' })],
  });

  expect(found.map(({ composition }) => composition.brandCode)).toEqual([2, 1]);
});

test.each([
  [{ materialClass: 14, isLiquid: false }, 'kg/ha'],
  [{ materialClass: 14, isLiquid: true }, 'l/ha'],
  [{ materialClass: 3, isLiquid: false }, 't/ha'],
  [{ materialClass: 3, isLiquid: true }, 'm3/ha'],
])('a brand with %o is dosed in %s', (fields, doseUnit) => {
  const [{ composition }] = search('brote', { brands: [aBrand(fields)] });

  expect(composition).toMatchObject({ doseUnit, compositionUnit: '%' });
});

test('a typed name brings its grade, and no figure where it has none', () => {
  expect(typedProduct(' Mix 12-8-16').composition).toMatchObject({ n: '12', p: '8', k: '16' });
  expect(typedProduct('Mix').composition.n).toBeNull();
});
