import { writeFileSync } from 'node:fs';

import { aRegisterProduct, aRegisterUse, registerBytes } from '../../../../test/support/register';
import { temporaryFolder } from '../../../../test/support/testServer';
import { parseRegister } from '../../register/registerFile';
import { importRegister } from './importRegister';
import { listReleases, readRelease, releasePath } from './releaseFiles';

const tenProducts = Array.from({ length: 10 }, (_, index) =>
  aRegisterProduct({ Num_Registro: `1000${index}` }),
);

function importAs(folder, version, products) {
  return importRegister(parseRegister(registerBytes(products)).products, { folder, version })
    .release;
}

test('the web service’s wrapped answer reads as a browser’s download does', () => {
  const bare = registerBytes(tenProducts);
  const wrapped = JSON.stringify(
    JSON.stringify({ Contenido: bare.toString(), Fecha: '18/12/2026' }),
  );

  expect(parseRegister(Buffer.from(wrapped))).toEqual({
    ...parseRegister(bare),
    date: '2026-12-18',
  });
});

test('a truncated file is refused', () => {
  expect(() => parseRegister(registerBytes(tenProducts).subarray(0, 900))).toThrow(/cut short/);
});

test('a file that loses a fifth of the products is refused, and changes nothing', () => {
  const folder = temporaryFolder();
  importAs(folder, '2026-12-11', tenProducts);

  expect(() => importAs(folder, '2026-12-18', tenProducts.slice(2))).toThrow(/A fifth or more/);
  expect(listReleases(folder)).toEqual(['2026-12-11']);
});

test('a product that vanishes stays, as withdrawn', () => {
  const folder = temporaryFolder();
  importAs(folder, '2026-12-11', tenProducts);

  const { products } = importAs(folder, '2026-12-18', tenProducts.slice(1));

  expect(products.find(({ regNo }) => regNo === '10000').status).toBe('withdrawn');
});

test('a corrupt newest release is passed over for the one before it', () => {
  const folder = temporaryFolder();
  importAs(folder, '2026-12-04', tenProducts);
  writeFileSync(releasePath(folder, '2026-12-11'), '{"version":');

  const { products } = importAs(folder, '2026-12-18', tenProducts.slice(1));

  expect(products.find(({ regNo }) => regNo === '10000').status).toBe('withdrawn');
});

test('an older import passes its products on, past a corrupt release', () => {
  const folder = temporaryFolder();
  importAs(folder, '2026-12-18', tenProducts.slice(1));
  writeFileSync(releasePath(folder, '2026-12-11'), '{"version":');

  importAs(folder, '2026-12-04', tenProducts);

  expect(readRelease(folder, '2026-12-18').products).toHaveLength(10);
});

test('a release places the register’s pests in their tree, and those that only FEGA lists', () => {
  const folder = temporaryFolder();
  const uses = [aRegisterUse({ Agente: 'Gramíneas', CodigoAgente: '1.2' })];
  const { products } = parseRegister(registerBytes([aRegisterProduct({ uses })]));
  const MALAS_HIERBAS = [{ 'Código SIEX': '148', Código: '1.2.9.', Categoría: 'Vallico' }];

  importRegister(products, { folder, version: '2026-12-18', siexCatalogues: { MALAS_HIERBAS } });

  expect(readRelease(folder, '2026-12-18').pestTree).toEqual([
    { pest: 'Vallico', pestCode: { list: 'weeds', code: 148 }, place: '1.2.9' },
    { pest: 'Gramíneas', pestCode: null, place: '1.2' },
  ]);
});
