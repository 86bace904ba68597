import { readFileSync } from 'node:fs';
import { describeChangedUse, kindOfChange } from '@notebook/domain/catalogue/describeChange';

import { createHistoryReader } from '../../server/src/features/catalogue-history/history';
import { searchHistory } from '../../server/src/features/catalogue-history/searchHistory';
import { parseRegister } from '../../server/src/register/registerFile';
import { allReleasesFolder, registerFiles } from './officialData';

let history;

beforeAll(async () => {
  history = await createHistoryReader()(allReleasesFolder());
}, 900_000);

const usesChangedIn = (release) => release.products.flatMap(({ uses }) => uses);

test('all nine releases import, and each but the first has its changes', () => {
  expect(history.releases).toHaveLength(8);
});

test('the renumbering of crops on 2026-11-13 changes no product whose rows kept their words', () => {
  const [before, after] = registerFiles()
    .filter((file) => /2026_11_(06|13)/.test(file))
    .map((file) => parseRegister(readFileSync(file)).products);
  const wordsOf = ({ USOS, DATOSPRODUCTO: { IdProducto, ...facts } }) =>
    JSON.stringify([
      facts,
      (USOS ?? []).map(({ CodigoAgente, ...row }) => JSON.stringify(row)).sort(),
    ]);
  const earlierWords = new Set(before.map(wordsOf));
  const untouched = after
    .filter((product) => earlierWords.has(wordsOf(product)))
    .map(({ DATOSPRODUCTO }) => DATOSPRODUCTO.Num_Registro);

  const changed = history.releases
    .find(({ version }) => version === '2026-11-13')
    .products.map(({ regNo }) => regNo);

  expect(untouched.length).toBeGreaterThan(1000);
  expect(changed.filter((regNo) => untouched.includes(regNo))).toEqual([]);
});

test('the products shown as withdrawn or added are those whose status changed in the ministry’s files', () => {
  const inForce = registerFiles()
    .slice(-2)
    .map((file) =>
      parseRegister(readFileSync(file))
        .products.map(({ DATOSPRODUCTO }) => DATOSPRODUCTO)
        .filter(({ Estado }) => Estado === 'Vigente')
        .map(({ Num_Registro }) => Num_Registro),
    );
  const [before, after] = inForce;
  const differing = inForce
    .flat()
    .filter((regNo) => before.includes(regNo) !== after.includes(regNo));

  const shown = history.releases[0].products
    .filter(({ kind }) => kind !== 'changed')
    .map(({ regNo }) => regNo);

  expect(shown.sort()).toEqual(differing.sort());
});

test('every changed use has something to say', () => {
  const uses = history.releases.flatMap(usesChangedIn);

  expect(uses).not.toEqual([]);
  expect(uses.filter((use) => describeChangedUse(use, 'es').lines.length === 0)).toEqual([]);
});

const search = (fields) => searchHistory(history, { product: '', crop: '', ...fields });
const changesFound = (fields) => search(fields).releases.flatMap(({ products }) => products);

test('CONKORA WP finds the product that it is another name of', () => {
  const names = changesFound({ product: 'CONKORA WP' }).map(({ name }) => name);

  expect(names).not.toEqual([]);
  expect(names).not.toContain('CONKORA WP');
});

test('"cereales" finds every product that barley does', () => {
  const numbersFor = (crop) => changesFound({ crop }).map(({ regNo }) => regNo);

  expect(numbersFor('cebada')).not.toEqual([]);
  expect(numbersFor('cereales')).toEqual(expect.arrayContaining(numbersFor('cebada')));
});

test('a word that is no product and no crop is unknown', () => {
  expect(search({ product: 'zzz', crop: 'zzz' }).unknown).toEqual(['product', 'crop']);
});

test('LUNA SENSATION, which lost a use as it was extended, is filed under its uses', () => {
  const change = changesFound({ product: 'LUNA SENSATION' }).find(
    ({ expiry, uses }) => expiry !== null && uses.some(({ after }) => after === null),
  );

  expect(kindOfChange(change)).toBe('changed');
});
