import { sql } from 'drizzle-orm';

import { sampleRelease } from '../../dev/sample-catalogue/sampleRelease';
import { aUse } from '../../test/support/builders';
import { aProduct, openCatalogue } from '../../test/support/catalogue';
import { readCatalogueInfo, readProduct, readUses, readWholeProduct } from './readCatalogue';
import { wordings } from './tables';

test('every product reads back as it was written', () => {
  const { products } = sampleRelease('2027-05-28');
  const db = openCatalogue(products);

  expect(products.map(({ regNo }) => readWholeProduct(db, regNo))).toEqual(products);
});

test('a field that a release adds to a use does not reach the phone', () => {
  const product = aProduct();
  const db = openCatalogue([{ ...product, uses: [{ ...product.uses[0], remark: 'Checked' }] }]);

  expect(readWholeProduct(db, product.regNo).uses).toEqual(product.uses);
});

test('a number that is not in the catalogue has no product', () => {
  expect(readProduct(openCatalogue([aProduct()]), '99999')).toBeNull();
});

test("gives only the product's own uses that are open to the plot", () => {
  const uses = [
    aUse({ crop: 'citrus', pest: 'scale' }),
    aUse({ crop: 'citrus', pest: 'mites', exceptCrops: ['lemon'] }),
    aUse({ crop: 'lemon', pest: 'moth' }),
  ];
  const other = aProduct({ regNo: '2', uses: [aUse({ crop: 'lemon', pest: 'snails' })] });
  const db = openCatalogue([aProduct({ regNo: '1', uses }), other]);

  const open = readUses(db, '1', { crop: 'lemon', setting: 'open-air', organic: false });

  expect(open.map((use) => use.pest)).toEqual(['scale', 'moth']);
});

test('words that many uses share are stored once', () => {
  const label = { conditions: 'No aplicar en floración.' };
  const uses = [aUse({ crop: 'wheat', label }), aUse({ crop: 'barley', label })];
  const db = openCatalogue([aProduct({ regNo: '1', uses }), aProduct({ regNo: '2', uses })]);

  expect(db.select().from(wordings).all()).toHaveLength(1);
});

test('two releases of one date differ in their fingerprint only if their contents do', () => {
  const fingerprintWith = (status) =>
    readCatalogueInfo(openCatalogue([aProduct({ status })])).fingerprint;

  expect(fingerprintWith('authorised')).toBe(fingerprintWith('authorised'));
  expect(fingerprintWith('authorised')).not.toBe(fingerprintWith('withdrawn'));
});

test('a file built before a field existed reads with its default', () => {
  const db = openCatalogue([aProduct()]);
  db.run(sql`UPDATE figures SET value = json_remove(value, '$.maxAppsPerYear', '$.quotes')`);
  db.run(sql`UPDATE product_details SET facts = json_remove(facts, '$.kinds', '$.saleUntil')`);

  expect(readWholeProduct(db, 'ES-00000')).toEqual(aProduct());
});
