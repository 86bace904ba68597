import { sql } from 'drizzle-orm';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { aBrand, aRelease } from '../../test/support/catalogue';
import { listBasicSubstances, searchFertiliserBrands } from './fegaLists';

const basicSubstances = [{ code: 28, name: 'Vinagre', purpose: '' }];
const fertiliserBrands = [
  aBrand({ code: 1, name: 'Súper Brote 08-24-08', maker: 'Abonos Sur' }),
  aBrand({ code: 2, name: 'Brote', maker: 'Química Norte' }),
];
const openDatabase = () => buildCatalogueDatabase(aRelease({ fertiliserBrands, basicSubstances }));

test.each([
  ['brote', [2, 1]],
  ['super sur', [1]],
  ['8-24-8', [1]],
  ['15.15.15 norte', [2]],
  ['%', []],
])('“%s” finds the brands %j', (typed, codes) => {
  expect(searchFertiliserBrands(openDatabase(), typed).map(({ code }) => code)).toEqual(codes);
});

test('the basic substances are listed', () => {
  expect(listBasicSubstances(openDatabase())).toEqual(basicSubstances);
});

test('a file from before these lists has none', () => {
  const db = openDatabase();
  db.run(sql`DROP TABLE fertiliser_brands`);
  db.run(sql`DROP TABLE basic_substances`);

  expect([searchFertiliserBrands(db, 'brote'), listBasicSubstances(db)]).toEqual([[], []]);
});
