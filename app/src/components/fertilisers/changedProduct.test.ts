import { changedProduct } from './changedProduct';

test('a product whose nitrogen is corrected loses the forms that it came with', () => {
  const urea = { n: '46', ureicNitrogen: '46', p: '0', solublePhosphorus: '0' };

  expect(changedProduct(urea, { n: '20' })).toMatchObject({
    ureicNitrogen: null,
    solublePhosphorus: '0',
  });
});

test('a brand keeps its code until it is put in another class', () => {
  const brand = { materialClass: 14, brandCode: 7 };

  expect(changedProduct(brand, { materialClass: 14 })).toEqual(brand);
  expect(changedProduct(brand, { materialClass: 13 })).toStrictEqual({ materialClass: 13 });
});
