import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';

import { aRelease } from '../../../../test/support/catalogue';
import { startTestServer } from '../../../../test/support/testServer';
import { releaseFolderOf, writeRelease } from '../catalogue/releaseFiles';

async function post(file) {
  const server = await startTestServer();
  const municipalities = [{ province: 23, municipality: 92, name: 'Úbeda' }];
  writeRelease(releaseFolderOf(server.dataDir), aRelease({ municipalities }));

  const user = await server.signIn('advisor@example.com');
  return user.post('/plot-lists', Buffer.from(file));
}

const read = async (file) => (await post(file)).body;
const ravine = { name: 'Cañada', areaHa: '2.5', crop: 'barley' };

test.each([
  ['commas and English headings', 'Name,Area,Crop\nCañada,2.5,barley'],
  ['semicolons and a decimal comma', 'Parcela;Superficie (ha);Cultivo\r\nCañada;2,50;CEBADA\r\n'],
  ['Windows-1252', Buffer.from('Nombre;Sup.;Especie\nCañada;2,5;cebada', 'latin1')],
  ['UTF-16 and tabs', Buffer.from('\uFEFFFinca\tHas\tCultivo\nCañada\t2,5 ha\tcebada', 'utf16le')],
  [
    'titles, empty rows, a total and a footnote',
    'Mis parcelas, 2027\n\nNombre;Ha;Cultivo\n;;\nCañada;2,5;cebada\nTotal;2,5;\n(1) Según SIGPAC',
  ],
  ['square metres', 'Nombre;Superficie (m²);Cultivo\nCañada;25.000;cebada'],
  ['a SIEX crop code', 'Nombre;Superficie;Cód. Producto\nCañada;2,5;5'],
  ['no headings', 'Cañada;2,50;cebada'],
  ['no headings, and tabs', 'Cañada\t2,50\tcebada'],
  ['a note beyond the headings', 'Nombre;Ha;Cultivo\nCañada;2,5;cebada;arrendada'],
  ['full stops after words', 'Nombre;Ha;Cultivo;Secano/Regadío\nCañada;2,5;Cebada.;Secano.'],
  ['scientific notation', 'Nombre;Ha;Cultivo\nCañada;2,50E+00;cebada'],
])('reads a list with %s', async (_, file) => {
  expect(await read(file)).toMatchObject({ plots: [ravine], problems: [] });
});

test('says so when a list has only its headings', async () => {
  expect((await read('Nombre;Superficie;Cultivo\n')).problems).toEqual([
    { row: 0, message: expect.stringMatching(/no plots|ninguna parcela/) },
  ]);
});

test('reads a regional workbook, with SIGPAC in seven columns and no names', async () => {
  const headings = [
    'Nº DE ORDEN',
    'Código Provincia',
    'Término municipal (código y nombre)',
    'Código Agregado',
    'Zona',
    'Nº de Polígono',
    'Nº de Parcela',
    'Nº de Recinto',
    'Uso SIGPAC',
    'Superficie SIGPAC (ha)',
    'Superficie Cultivada (ha)',
    'Especie/ Variedad',
    'Secano/ Regadío',
    'Cultivo principal/ secundario',
    'Parcela ubicada en zona nitratos',
  ];
  const plot = [
    1,
    37,
    '70-VILLA',
    0,
    0,
    503,
    51,
    1,
    'TA',
    2.2,
    2.125,
    'CEBADA.PLANET',
    'Regadío',
    'Principal',
    'SI',
  ];
  const sheets = [
    { sheet: 'Portada', data: [['Cuaderno']] },
    { sheet: '2.1', data: [['DATOS DE LAS PARCELAS'], headings, plot] },
  ];

  const { plots } = await read(await (await writeWorkbook(sheets).toBlob()).arrayBuffer());

  expect(plots).toMatchObject([
    {
      name: '503-51-1',
      sigpacRef: '37:70:0:0:503:51:1',
      landUse: 'TA',
      sigpacAreaHa: '2.2',
      areaHa: '2.125',
      crop: 'barley',
      variety: 'PLANET',
      irrigated: true,
      nitrateZone: true,
    },
  ]);
});

test('reads a workbook’s visible sheet, with its merged cells and dates', async () => {
  const headings = [null, 'Nombre', 'Ha', 'Ecológico', 'Fecha de siembra'];
  const sown = { value: new Date(Date.UTC(2026, 10, 1)), format: 'dd/mm/yyyy' };
  const visible = [
    [],
    headings,
    [null, 'A', 1, { value: 'Sí', rowSpan: 2 }, sown],
    [null, 'B', 2, null, null],
  ];
  const workbook = writeWorkbook([
    { sheet: 'Antigua', data: [headings, [null, 'C', 3, 'No', null]] },
    { sheet: 'Parcelas', data: visible },
  ]);
  const files = unzipSync(new Uint8Array(await (await workbook.toBlob()).arrayBuffer()));
  const index = strFromU8(files['xl/workbook.xml']);
  files['xl/workbook.xml'] = strToU8(index.replace('name="Antigua"', '$& state="hidden"'));

  expect((await read(zipSync(files))).plots).toMatchObject([
    { name: 'A', organic: true, plantedOn: '2026-11-01' },
    { name: 'B', organic: true },
  ]);
});

test.each(['Ecológico (S/N)', 'Producción ecológica'])(
  '“%s” says which plots are organic',
  async (heading) => {
    const { plots } = await read(`Nombre;Superficie;${heading}\nA;1;S\nB;1;N`);
    expect(plots.map(({ organic }) => organic)).toEqual([true, false]);
  },
);

const byPlace = 'Provincia;Municipio;Polígono;Parcela;Recinto;Ha';

test('place names give the SIGPAC reference, and the preview the same answer', async () => {
  const { plots, answers } = await read(`${byPlace}\nJaén;UBEDA;12;50;1;2`);

  expect(plots).toMatchObject([{ sigpacRef: '23:92:0:0:12:50:1' }]);
  expect(Object.values(answers)).toEqual(['23:92']);
});

test('a long list’s place names are looked up too', async () => {
  const { plots } = await read(byPlace + '\nJaén;Úbeda;12;50;1;2'.repeat(4000));

  expect(plots[3999].sigpacRef).toBe('23:92:0:0:12:50:1');
});

test.each(['Jaén;Villaninguna', 'Marte;Úbeda'])('%s is said to be unknown', async (place) => {
  expect(await read(`${byPlace}\n${place};12;50;1;2`)).toMatchObject({
    plots: [{ sigpacRef: '' }],
    problems: [{ row: 0, message: expect.stringMatching(/was not found/) }],
  });
});

test('a list whose columns are not known still gives its cells', async () => {
  expect(await read('9;X;A;2,5')).toMatchObject({
    plots: [],
    sheets: [{ rows: [['9', 'X', 'A', '2,5']] }],
  });
});

test('two rows may share one SIGPAC reference', async () => {
  const { plots } = await read(
    'SIGPAC;Superficie;Cultivo\n37/70/0/0/503/51/1;1;trigo\n37/70/0/0/503/51/1;2;trigo',
  );

  expect(plots.map(({ sigpacRef }) => sigpacRef)).toEqual([
    '37:70:0:0:503:51:1',
    '37:70:0:0:503:51:1',
  ]);
});

test('2,125 is read as the rest of its column is written', async () => {
  const { plots } = await read('Nombre;Superficie;Cultivo\nA;2,125;trigo\nB;0,5;trigo');

  expect(plots[0].areaHa).toBe('2.125');
});

test('an unknown crop keeps its word, for the user to choose', async () => {
  expect((await read('Name;Area;Crop\nA;2;moon beans')).plots).toMatchObject([
    { crop: null, cropText: 'moon beans' },
  ]);
});

test.each([
  ['an area with two readings', 'Name;Area;Crop\nA;1.500;wheat', /“1.500” can be 1.5 or 1500/],
  ['no area', 'Name;Area;Crop\nA;;wheat', /area is missing/],
  ['only a name', 'Name;Area;Crop\nA', /area is missing/],
  ['a word not understood', 'Name;Area;Organic\nA;1;soon', /“soon” is not valid for: organic/],
  ['an area of zero', 'Name;Area;Crop\nA;0;wheat', /over 0/],
  ['a decimal comma that split a cell', 'Name,Area,Crop\nA,2,5,wheat', /more cells/],
])('a row with %s is a problem that names its row', async (_, file, message) => {
  expect(await read(file)).toMatchObject({
    plots: [],
    problems: [{ row: 2, message: expect.stringMatching(message) }],
  });
});

test.each([
  ['a PDF', '%PDF-1.7'],
  ['a broken workbook', 'PK\x03\x04 and no more'],
])('%s is a problem of the whole file', async (_, file) => {
  expect((await read(file)).problems).toEqual([
    { row: 0, message: expect.stringMatching(/Save it as/) },
  ]);
});

test.each([
  ['5,001 plots', `Name;Area;Crop\n${'A;1;wheat\n'.repeat(5001)}`],
  ['over 50,000 rows', `Name;Area;Crop${'\n'.repeat(50_000)}A;1;wheat`],
  ['over 5 MB', 'x'.repeat(5_000_001)],
])('a list of %s is refused', async (_, file) => {
  expect((await post(file)).status).toBe(413);
});

test('reads a list that a spreadsheet padded with a million empty rows', async () => {
  const file = `Name;Area;Crop\r\nCañada;2,5;barley\r\n${';;\r\n'.repeat(1_000_000)}`;

  expect(await read(file)).toMatchObject({ plots: [ravine], problems: [] });
});
