import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { writeCsv } from '../../app/src/reports/writeCsv';
import { writeWorkbook } from '../../app/src/reports/writeWorkbook';
import { faultsIn } from '../siex/descriptorRules';
import { aCampaign } from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { aSalt, fertigationRecords } from '../support/fertigation';
import { printedTablesOf } from '../support/pdf';
import { sheetsOf } from '../support/workbook';
import { columnsOf } from './columns';
import { olivePlots } from './holding';
import { workedBook, workedCampaigns, workedFarm } from './workedFarm';

// Ten days across New Year on the groves of 10 and 2.5 ha: 4 in 2027 and 6 in 2028. Each day has 125 m³,
// with 0.8 g/l of calcium nitrate (15.5 % N) and 0.1 ml/l of phosphoric acid (52 % P₂O₅, 1.58 kg/l).
//
//        Water             Calcium nitrate                 Phosphoric acid
// 2027   500 m³, 40 a ha   400 kg, 32 a ha, 4.96 of N      50 l, 4 a ha, 3.286 of P₂O₅
// 2028   750 m³, 60 a ha   600 kg, 48 a ha, 7.44 of N      75 l, 6 a ha, 4.93 of P₂O₅
//
// The groves' cycle had 430 m³/ha before, and so has 470 and then 530.

const added = fertigationRecords({
  date: '2027-12-28',
  endDate: '2028-01-06',
  plotIds: olivePlots,
  areaHa: '12.5',
  water: '125',
  waterNitrogen: '12',
  waterPhosphorus: '0.5',
  salts: [aSalt('calcium-nitrate', '0.8'), aSalt('phosphoric-acid', '0.1')],
}).map((record, index) => ({ ...record, serial: 801 + index }));

const notebook = { ...workedFarm, records: [...workedFarm.records, ...added] };
const books = [2027, 2028].map((year) => campaignBookOf(notebook, aCampaign({ year })));

const isOfRange = (day) => /^(28\/12\/2027|01\/01\/2028)/.test(day);
const ofRange = (rowsOf) =>
  columnsOf(books.flatMap(rowsOf).filter(({ Fecha }) => isOfRange(Fecha)));
const csv = (type) => ofRange((book) => rowsOfCsv(writeCsv(book, type)));
const printed = (number) =>
  ofRange(
    (book) => Object.entries(printedTablesOf(book)).find(([title]) => title.startsWith(number))[1],
  );

const fileOf = (book) => JSON.parse(buildSiex(book, []).json);
const blockOf = (book, block) => fileOf(book).CUADERNO[0].ActividadesExplotacion[block] ?? [];
const filed = (block) =>
  books.flatMap((book) => blockOf(book, block)).filter(({ FechaInicio }) => isOfRange(FechaInicio));

const [december, january] = ['28/12/2027 a 31/12/2027', '01/01/2028 a 06/01/2028'];

test('the PDF’s irrigation register has each year’s days and water, once', () => {
  expect(printed('8 ')).toMatchObject({
    Fecha: [december, january],
    'Volumen (m³)': ['500', '750'],
    'Volumen (m³/ha)': ['40', '60'],
    'Acumulado (m³/ha)': ['470', '530'],
  });
});

test('its fertiliser register has each year’s share of each salt', () => {
  expect(printed('6 Registro')).toMatchObject({
    Fecha: [december, december, january, january],
    Dosis: ['32', '4', '48', '6'],
    Unidad: ['kg/ha', 'l/ha', 'kg/ha', 'l/ha'],
    'N (kg/ha)': ['4,96', '0', '7,44', '0'],
    'P₂O₅ (kg/ha)': ['0', '3,286', '0', '4,93'],
  });
});

test('the CSV shares the water among the plots, and repeats it on no salt', () => {
  expect(csv('irrigation')).toMatchObject({
    'Fecha de fin': ['31/12/2027', '31/12/2027', '06/01/2028', '06/01/2028'],
    'Volumen (m³)': ['400', '100', '600', '150'],
  });
  expect(csv('fertiliser')['Agua de fertirrigación (m³/ha)']).toEqual(Array(8).fill(''));
});

test('the workbook has both days as dates', async () => {
  const rows = Object.values(await sheetsOf(await writeWorkbook(books[1]))).flat();

  expect(rows.find((row) => row['Volumen (m³)'] === 600)).toMatchObject({
    Fecha: new Date('2028-01-01'),
    'Fecha de fin': new Date('2028-01-06'),
  });
});

test('SIEX has each salt on each variety, and their water adds up to 500 and 750 m³', () => {
  expect(
    filed('Fertilizacion').map(({ FechaFin, AplicacionMaterialFertilizante, Fertirrigacion }) => [
      FechaFin,
      AplicacionMaterialFertilizante.Dosis,
      Fertirrigacion.Cantidad,
    ]),
  ).toEqual([
    ['31/12/2027', 32, 200],
    ['31/12/2027', 32, 50],
    ['31/12/2027', 4, 200],
    ['31/12/2027', 4, 50],
    ['06/01/2028', 48, 300],
    ['06/01/2028', 48, 75],
    ['06/01/2028', 6, 300],
    ['06/01/2028', 6, 75],
  ]);
  expect(filed('Riego')).toEqual([]);
  expect(books.map(fileOf).flatMap(faultsIn)).toEqual([]);
});

test('that water is in m³, with its source and its own nutrients in mg/L', () => {
  expect(filed('Fertilizacion')[0].Fertirrigacion).toEqual({
    SistemaRiego: 6,
    Cantidad: 200,
    Unidad: 3,
    OrigenAgua: [{ IdOrigenAgua: 2 }],
    DosisN: 12,
    UnidadDosisN: 20,
    DosisP: 0.5,
    UnidadDosisP: 20,
  });
});

describe('the 30 m³/ha on May’s plain fertiliser', () => {
  const { closedWith } = workedCampaigns[0];
  const closed = (kept) =>
    campaignBookOf(workedFarm, aCampaign({ status: 'closed', closedWith: kept }));
  const figuresOf = (book) => [
    rowsOfCsv(writeCsv(book, 'irrigation')).at(-1)['Acumulado (m³/ha)'],
    blockOf(book, 'Fertilizacion').at(-1).Fertirrigacion,
  ];

  test('go on counting once their campaign is closed', () => {
    expect(figuresOf(closed({ ...closedWith, countsFertigationWater: true }))).toEqual(
      figuresOf(workedBook(2027)),
    );
  });

  test.each([null, closedWith])(
    'stay as they were filed where it was closed before they counted',
    (kept) => {
      expect(figuresOf(closed(kept))).toMatchObject([
        '400',
        { Dosis: 30, Unidad: 19, DosisP: 1.2, UnidadDosisP: 17 },
      ]);
    },
  );
});
