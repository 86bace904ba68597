import { readFileSync } from 'node:fs';
import { describeChangedUse } from '@notebook/domain/catalogue/describeChange';

import { createHistoryReader } from '../../server/src/features/catalogue-history/history';
import { parseRegister } from '../../server/src/register/registerFile';
import { allReleasesFolder, registerFiles } from './officialData';

let history;

beforeAll(async () => {
  history = await createHistoryReader()(allReleasesFolder());
}, 900_000);

const usesChangedIn = (release) => release.products.flatMap(({ uses }) => uses);

test('all nine releases import, and each but the first has its changes', () => {
  expect(history).toHaveLength(8);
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

  const changed = history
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

  const shown = history[0].products
    .filter(({ kind }) => kind !== 'changed')
    .map(({ regNo }) => regNo);

  expect(shown.sort()).toEqual(differing.sort());
});

test('every changed use has something to say', () => {
  const uses = history.flatMap(usesChangedIn);

  expect(uses).not.toEqual([]);
  expect(uses.filter((use) => describeChangedUse(use, 'es').lines.length === 0)).toEqual([]);
});
