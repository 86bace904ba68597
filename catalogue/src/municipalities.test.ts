import { sql } from 'drizzle-orm';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { aRelease } from '../../test/support/catalogue';
import {
  findMunicipality,
  hasMunicipalities,
  municipalityFinder,
  searchMunicipalities,
} from './municipalities';

const municipalities = [
  { province: 23, municipality: 1, name: 'La Peña Águila' },
  { province: 23, municipality: 2, name: 'Torre Alta' },
  { province: 23, municipality: 3, name: 'Torre' },
  { province: 14, municipality: 4, name: 'Torre' },
  { province: 3, municipality: 5, name: "Huerta/L'Horta" },
  { province: 23, municipality: 6, name: 'Casas de la Torre' },
];
const db = buildCatalogueDatabase(aRelease({ municipalities }));

test.each([
  ['pena aguila', null, [1]],
  ['torre', 23, [3, 2, 6, 4]],
  ['torre', 14, [4, 3, 2, 6]],
  ['torre cordoba', 23, [4]],
  ['l’horta', null, [5]],
  ['', 3, [5, 6, 1, 4, 3, 2]],
])('“%s”, from province %s, finds %j', (typed, home, numbers) => {
  expect(searchMunicipalities(db, typed, home).map((found) => found.municipality)).toEqual(numbers);
});

test.each([
  [23, 'PEÑA AGUILA (LA)', 1],
  [null, 'Peña Águila', 1],
  [23, 'torre', 3],
  [3, "Horta, L'", 5],
  [3, "L'Horta/Huerta", 5],
  [null, 'Torre', undefined],
  [23, 'Peña', undefined],
  [14, 'Torre Alta', undefined],
  [23, 'La', undefined],
])('in province %s, the name “%s” is that of number %s', (province, name, number) => {
  expect(municipalityFinder(db)(province, name)?.municipality).toBe(number);
});

test('a municipality is found by its two numbers', () => {
  expect(findMunicipality(db, { province: 14, municipality: 4 })).toEqual(municipalities[3]);
});

test('a file from before the list has none', () => {
  const older = buildCatalogueDatabase(aRelease({ municipalities }));
  older.run(sql`DROP TABLE municipalities`);

  expect(hasMunicipalities(older)).toBe(false);
  expect(searchMunicipalities(older, 'torre', null)).toEqual([]);
  expect(findMunicipality(older, municipalities[0])).toBeNull();
  expect(municipalityFinder(older)(23, 'Torre')).toBeNull();
});

test('an article tells two names of one province apart', () => {
  const names = ['El Soto', 'Soto'];
  const alike = names.map((name, index) => ({ province: 23, municipality: index + 1, name }));
  const find = municipalityFinder(buildCatalogueDatabase(aRelease({ municipalities: alike })));

  expect([find(23, 'SOTO (EL)').name, find(23, 'soto').name]).toEqual(names);
});
