import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { startLocalService } from '../../../test/support/localServer';
import { aRegisterProduct, aRegisterUse, registerBytes } from '../../../test/support/register';
import { temporaryFolder } from '../../../test/support/testServer';
import { readRelease } from '../features/catalogue/releaseFiles';
import { brandHeadings } from '../register/fegaLists';
import { runImport } from './runImport';

const register = registerBytes([
  aRegisterProduct({
    uses: [
      aRegisterUse({ Agente: 'Pulgones', CodigoAgente: '6.2.1' }),
      aRegisterUse({ Agente: 'Vallico', CodigoAgente: '9.1' }),
    ],
  }),
]);

const headings = '"Código SIEX";"Código";"Categoría";Fecha de baja\n';
const rowsByName = {
  PLAGAS: '"93";"6.2.1";"Pulgón";\n"12";"6.2.1";"Pulgón";03/07/2024\n',
  ENFERMEDADES: '"5";"8.1";"Oídio";\n',
  MALAS_HIERBAS: '"7";"9.1.";"Vallico";\n',
  REGULADORES_CRECIMIENTO: '"2";"11.1";"Aclareo";\n',
};
const codes = { Pulgones: { list: 'pests', code: 93 }, Vallico: { list: 'weeds', code: 7 } };

/** FEGA's files are in Windows-1252. */
const csv = (rows) => ({ bytes: Buffer.from(headings + rows, 'latin1') });
const otherLists = {
  DETALLE_MATERIAL_FERT: `${Object.values(brandHeadings).join(';')}\n14;9001;Brote;Abonos Sur;Sólido${';0'.repeat(11)}\n`,
  SUSTANCIAS_BASICAS:
    'Código SIEX;Sustancia básica;Función;Fecha de baja\n1;Ajo;;\n2;Sal;;05/01/2027\n',
  MUNICIPIO_SIGPAC: 'Código de provincia;Código de municipio;Descripción\n23;099;VEGA (LA)\n',
};
const soundReply = (name) =>
  name in otherLists ? { bytes: Buffer.from(otherLists[name], 'latin1') } : csv(rowsByName[name]);
const withPests = (reply) => (name) => (name === 'PLAGAS' ? reply : soundReply(name));

async function importWith(
  replyFor,
  { args = [], folder = temporaryFolder(), date = '2027-01-08', fegaPatienceMs = 30_000 } = {},
) {
  const ministry = await startLocalService(() => ({ bytes: register }));
  const fega = await startLocalService(({ url }) => replyFor(basename(url)));
  const errors = [];

  await runImport(['--date', date, ...args], {
    folder,
    ministryUrl: ministry.url,
    fegaUrl: `${fega.url}/catalogos`,
    fegaPatienceMs,
    output: { log: () => undefined, error: (text) => errors.push(text) },
  });

  const { uses } = readRelease(folder, date).products[0];
  return {
    folder,
    codes: Object.fromEntries(uses.map(({ pest, pestCode }) => [pest, pestCode])),
    errors: errors.join('\n'),
    requests: [...ministry.requests, ...fega.requests].map(({ url }) => url),
  };
}

function registerFile() {
  const path = join(temporaryFolder(), 'register.json');
  writeFileSync(path, register);
  return path;
}

test('an import with no options brings FEGA’s codes, less those that are retired', async () => {
  const result = await importWith(soundReply);

  expect(result).toMatchObject({ codes, errors: '' });
  expect(result.requests).toContain('/catalogos/PLAGAS');
});

test.each([
  ['refuses', { status: 403 }, /PLAGAS.*status 403/],
  ['sends a web page', { bytes: Buffer.from('<html>Captcha</html>') }, /PLAGAS.*no heading/],
  ['sends JSON', { body: { error: 'busy' } }, /PLAGAS.*no heading/],
  ['sends nothing', { bytes: Buffer.alloc(0) }, /PLAGAS.*no heading/],
  ['sends no rows', csv(''), /PLAGAS.*cut short/],
  ['stops within a row', csv('"93";"6.2'), /PLAGAS.*cut short/],
])(
  'when FEGA %s for one catalogue, that is reported and the rest is imported',
  async (_, reply, reason) => {
    const result = await importWith(withPests(reply));

    expect(result.codes).toEqual({ ...codes, Pulgones: null });
    expect(result.errors).toMatch(reason);
  },
);

test('when FEGA never answers, the register is still updated, with last week’s codes', async () => {
  const { folder } = await importWith(soundReply, { date: '2027-01-01' });

  const result = await importWith(() => ({ hangs: true }), { folder, fegaPatienceMs: 100 });

  expect(result.codes).toEqual(codes);
  expect(result.errors).toMatch(/PLAGAS.*timeout.*--siex/s);
});

test('a code that FEGA has since retired is not inherited', async () => {
  const { folder } = await importWith(soundReply, { date: '2027-01-01' });

  const result = await importWith(withPests(csv('"93";"6.2.1";"Pulgón";05/01/2027\n')), { folder });

  expect(result.codes.Pulgones).toBeNull();
});

test('brands, basic substances and municipalities in force are imported, and inherited when they are not given', async () => {
  const { folder } = await importWith(soundReply, { date: '2027-01-01' });

  await importWith(soundReply, { folder, args: ['--register', registerFile()] });

  expect(readRelease(folder, '2027-01-08')).toMatchObject({
    fertiliserBrands: [{ name: 'Brote' }],
    basicSubstances: [{ name: 'Ajo' }],
    municipalities: [{ province: 23, municipality: 99, name: 'La Vega' }],
  });
});

test('--register calls no host', async () => {
  const { requests } = await importWith(soundReply, { args: ['--register', registerFile()] });

  expect(requests).toEqual([]);
});

test('--siex takes the codes from a folder', async () => {
  const siex = temporaryFolder();
  for (const name of Object.keys(rowsByName))
    writeFileSync(join(siex, `${name}.csv`), soundReply(name).bytes);

  const result = await importWith(soundReply, {
    args: ['--register', registerFile(), '--siex', siex],
  });

  expect(result).toMatchObject({ codes, requests: [] });
});
