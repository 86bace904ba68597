import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { writeCsv } from '../../app/src/reports/writeCsv';
import { writeWorkbook } from '../../app/src/reports/writeWorkbook';
import { faultsIn } from '../siex/descriptorRules';
import { saved } from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { printedTablesOf } from '../support/pdf';
import { throughForm } from '../support/recordForms';
import { sheetsOf } from '../support/workbook';
import { columnsOf } from './columns';
import { plots, wheatPlots } from './holding';
import { noForms } from './inputs';
import { workedCampaigns, workedFarm } from './workedFarm';

// 3,000 kg on 7 of the wheat's 8 ha are 428.571 kg/ha, and at 26 % that is 111.428 kg of N. The plots are
// 6 and 2 ha, so they share the kilos as 2,250 and 750.

const product = 'Espigal 26';
const body = throughForm(
  'new',
  { type: 'fertiliser' },
  [
    { plotIds: wheatPlots, areaHa: '7', method: 'broadcast', kind: 'top-dressing' },
    { product, brandCode: 90002, materialClass: 14, n: '26', ...noForms, ureicNitrogen: '26' },
    { isTotal: true, dose: '3000' },
  ],
  { plots, today: '2027-12-20' },
);
const records = [...workedFarm.records, saved({ ...body, serial: 901 })];
const book = campaignBookOf({ ...workedFarm, records }, workedCampaigns[1]);

const ofProduct = (rows) => rows.filter((row) => row['Abono o producto'] === product);

test('the PDF gives the dose and the total', () => {
  expect(ofProduct(Object.values(printedTablesOf(book)).flat()).slice(0, 2)).toMatchObject([
    { Dosis: '428,571', Unidad: 'kg/ha', 'N (kg/ha)': '111,429' },
    { 'Cantidad total': '3000', 'Unidad del total': 'kg' },
  ]);
});

test('the CSV shares the total among the plots', () => {
  expect(columnsOf(ofProduct(rowsOfCsv(writeCsv(book, 'fertiliser'))))).toMatchObject({
    'Cantidad total': ['2250', '750'],
  });
});

test('the workbook has the shares as figures', async () => {
  const rows = Object.values(await sheetsOf(await writeWorkbook(book))).flat();

  expect(ofProduct(rows).map((row) => row['Cantidad total'])).toEqual([2250, 750]);
});

test('the SIEX file has the brand’s code and the dose', () => {
  const file = JSON.parse(buildSiex(book, []).json);

  expect(faultsIn(file)).toEqual([]);
  expect(file.CUADERNO[0].ActividadesExplotacion.Fertilizacion.at(-1)).toMatchObject({
    MaterialFertilizante: { Material: 14, DetalleMaterial: 90002 },
    AplicacionMaterialFertilizante: { Dosis: 428.57 },
  });
});
