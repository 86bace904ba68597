import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { writeCsv } from '../../app/src/reports/writeCsv';
import { writeWorkbook } from '../../app/src/reports/writeWorkbook';
import { faultsIn } from '../siex/descriptorRules';
import { rowsOfCsv } from '../support/csv';
import { printedTablesOf } from '../support/pdf';
import { sheetsOf } from '../support/workbook';
import { columnsOf } from './columns';
import { bookWithDecember as book } from './ticketsReleasesAndSowing';
import { workedBook } from './workedFarm';

// The groves are 10 and 2.5 ha, so they share 4,000 kg as 3,200 and 800, and 50,000 lacewings as 40,000
// and 10,000. The wheat is 6 and 2 ha: at 185 kg/ha, 1,110 and 370 kg of seed, and 1,480 kg in all.

const ofDecember = (rows) =>
  columnsOf(rows.filter(({ Fecha }) => /^(02|06|14)\/12\/2027/.test(Fecha)));
const csv = (type) => ofDecember(rowsOfCsv(writeCsv(book, type)));
const tableOf = (printedBook, name) =>
  Object.entries(printedTablesOf(printedBook)).find(([title]) => title.includes(name))[1];
const printed = (name) => ofDecember(tableOf(book, name));

const file = JSON.parse(buildSiex(book, []).json);
const filed = (block, count) => file.CUADERNO[0].ActividadesExplotacion[block].slice(-count);

test('the SIEX file keeps the Descriptor’s rules', () => {
  expect(faultsIn(file)).toEqual([]);
});

describe('two tickets', () => {
  test('are two rows of the PDF', () => {
    expect(printed('Registro de cosecha')).toMatchObject({
      'Cantidad (kg)': ['4000', '4000'],
      'Nº de albarán o factura': ['000871', '000872'],
      'Rend. graso (%)': ['20,5', ''],
    });
  });

  test('share their kilos among the plots in the CSV, and not their oil', () => {
    expect(csv('harvest')).toMatchObject({
      'Cantidad (kg)': ['3200', '800', '3200', '800'],
      'Rend. graso (%)': ['20,5', '20,5', '', ''],
    });
  });

  test('have their number as text and their oil as a figure in the workbook', async () => {
    const rows = Object.values(await sheetsOf(await writeWorkbook(book))).flat();

    expect(rows.find((row) => row['Nº de albarán o factura'] === '000871')).toMatchObject({
      'Rend. graso (%)': 20.5,
    });
  });

  test('are each a sale of each variety in SIEX', () => {
    expect(filed('ComercializacionVD', 4)).toMatchObject([
      { Cantidad: 3200, NumFactura: '000871', NumLote: '271214-A' },
      { Cantidad: 800, NumFactura: '000871' },
      { Cantidad: 3200, NumFactura: '000872' },
      { Cantidad: 800, NumFactura: '000872' },
    ]);
  });
});

test('a campaign with no quality figures prints no column for them', () => {
  expect(Object.keys(tableOf(workedBook(2026), 'Registro de cosecha')[0])).not.toContain(
    'Rend. graso (%)',
  );
});

describe('two releases and a basic substance', () => {
  test('are named in the PDF', () => {
    expect(printed('Alternativas no químicas')).toMatchObject({
      'Medio empleado': [
        'Chrysoperla carnea · Crisopa 1000 · Insectario del Sur · lote 0047 · MDF 0123/2020',
        'Trichogramma cacoeciae · Insectario del Sur',
        'Urtica spp (Ortiga)',
      ],
      Intensidad: ['50000', '25', '4,5'],
      Unidad: ['uds.', 'uds./m²', 'kg/ha'],
    });
  });

  test('share a total among the plots in the CSV, and not a rate', () => {
    expect(csv('non-chemical')).toMatchObject({
      Intensidad: ['40000', '10000', '25', '25', '4,5', '4,5'],
      'Nº MDF': ['0123/2020', '0123/2020', '', '', '', ''],
    });
  });

  test('go to SIEX in their own units, and the substance with no amount or number', () => {
    const lacewings = { TipoMedida: 1, Unidad: 11, NumRegistroMDF: '0123/2020' };
    const wasps = { TipoMedida: 1, Cantidad: 25, Unidad: 15 };

    expect(filed('TratamFito', 6).map((one) => one.OtrasActuacionesFito)).toEqual([
      { ...lacewings, Cantidad: 40000 },
      { ...lacewings, Cantidad: 10000 },
      wasps,
      wasps,
      { TipoMedida: 11 },
      { TipoMedida: 11 },
    ]);
  });

  test('are named in SIEX’s remarks, as it has no field for them', () => {
    expect([...new Set(filed('TratamFito', 6).map((one) => one.Observaciones))]).toEqual([
      'Chrysoperla carnea, Crisopa 1000, lote 0047',
      'Trichogramma cacoeciae',
      'Urtica spp (Ortiga), 4,5 kg/ha. Al atardecer',
    ]);
  });
});

describe('a sowing', () => {
  test('prints its variety, rate and lot', () => {
    expect(printed('Labores culturales')).toMatchObject({
      'Variedad sembrada': ['Artur Nick'],
      'Dosis de siembra': ['185'],
      'Semilla (kg)': ['1480'],
      Lote: ['R2-0815'],
    });
  });

  test('has each plot’s seed in the CSV', () => {
    expect(csv('work')['Semilla (kg)']).toEqual(['1110', '370']);
  });

  test('tells SIEX what was entered', () => {
    expect(filed('SiembraPlantacion', 1)).toMatchObject([
      {
        Cantidad: 1480,
        DosisSiembra: 185,
        UnidadDosisSiembra: 17,
        NumLote: 'R2-0815',
        MaterialAdquirido: true,
        MaterialTratado: false,
        FechaAdquisicion: '20/10/2027',
      },
    ]);
  });
});
