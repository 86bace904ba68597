import { municipalityFinder } from '@notebook/catalogue/municipalities';
import { findProvinceByName } from '@notebook/domain/codes/provinces';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { readMunicipalities } from '../../server/src/register/municipalities';
import { aRelease } from '../support/catalogue';
import { officialTable, siexCatalogue } from './officialTables';

const rows = officialTable('siex', 'catalogues', 'MUNICIPIO_SIGPAC.csv');
const municipalities = readMunicipalities(rows);

test('every municipality is read, with no capitals or article left as the list has them', () => {
  expect(municipalities).toHaveLength(rows.length);
  expect(municipalities.filter(({ name }) => /\p{Lu}{2}|[<>_`ðÐ]|\(\S{1,3}\)/u.test(name))).toEqual(
    [],
  );
});

test('every municipality is found by its name as we write it', () => {
  const find = municipalityFinder(buildCatalogueDatabase(aRelease({ municipalities })));

  expect(
    municipalities.filter(
      ({ province, municipality, name }) => find(province, name)?.municipality !== municipality,
    ),
  ).toEqual([]);
});

test('every province is found by FEGA’s name for it', () => {
  const official = siexCatalogue('PROVINCIA');
  const numbers = Array.from({ length: 52 }, (_, index) => index + 1);

  expect(numbers.map((number) => findProvinceByName(official.row(number)[1])?.number)).toEqual(
    numbers,
  );
});
