import { lotsOf } from '@notebook/domain/notebook/lots';
import {
  partialBookOf,
  scopeOfCrop,
  scopeOfLot,
  scopeOfPlots,
} from '@notebook/domain/notebook/partialBook';
import { traceOf } from '@notebook/domain/notebook/trace';

import {
  aFarm,
  aFertiliser,
  aHarvest,
  anIrrigation,
  aPerson,
  aPlanting,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { aBook } from '../../../test/support/checks';
import { printedHtmlOf, printedTablesOf } from '../../../test/support/pdf';
import { sheetsOf } from '../../../test/support/workbook';
import { writeWorkbook } from './writeWorkbook';

const treatments = '3.1 Registro de actuaciones fitosanitarias de la parcela';
const north = aPlot();
const south = aPlot({ id: 'south', name: 'South', planting: { areaHa: '7.5' } });
const both = { plotIds: ['north', 'south'], areaHa: '10' };

const whole = aBook({
  farm: aFarm({ schemes: ['organic', 'integrated', 'global-gap'] }),
  members: [{ userId: 'advisor', displayName: 'Advisor', role: 'advisor' }],
  plots: [north, south],
  people: [aPerson({ name: 'Southerner' })],
  records: [
    aTreatment({ ...both, tankVolumeL: '2468', line: { totalProduct: '15.64' } }),
    aTreatment({
      plotIds: ['south'],
      applicatorId: 'applicator',
      line: { productName: 'Southal' },
    }),
    anIrrigation({ ...both, m3: '3100' }),
    aFertiliser({ ...both, dose: '172', typedAmount: { value: '1720', per: 'total' } }),
    aHarvest({ plotIds: both.plotIds, date: '2027-07-10', kg: '48800' }),
  ],
});
const onlyNorth = partialBookOf(whole, scopeOfPlots(['north']), 'la parcela North');

test('every page of a partial notebook says so', () => {
  const pages = printedHtmlOf(onlyNorth).split('<section>').slice(1);

  expect(pages.length).toBeGreaterThan(3);
  for (const page of pages) expect(page).toMatch(/CUADERNO PARCIAL.*Solo la parcela North/s);
});

test('the whole notebook does not call itself partial', () => {
  expect(printedHtmlOf(whole)).not.toMatch(/parcial\b/i);
});

test('a record over several plots gives its part, at the same rate', () => {
  const tables = printedTablesOf(onlyNorth);

  expect(tables[treatments]).toMatchObject([
    { 'Superficie tratada (ha)': '2,5', 'Cantidad total': '3,91', 'Cantidad por ha': '1,564' },
  ]);
  expect(tables['8 Riego']).toMatchObject([{ 'Volumen (m³)': '775', 'Acumulado (m³/ha)': '310' }]);
  expect(tables['5 Registro de cosecha']).toMatchObject([{ 'Cantidad (kg)': '12200' }]);
});

test('neither file has another plot’s name, crew, products or figures', async () => {
  const files = [printedTablesOf(onlyNorth), await sheetsOf(await writeWorkbook(onlyNorth))];

  expect(JSON.stringify(files)).not.toMatch(/South|"10"|7,5"|15[.,]64|2468|3100|1720|48800/);
});

test('a partial workbook has the whole one’s rows of its plots', async () => {
  const all = await sheetsOf(await writeWorkbook(whole));

  const sheets = await sheetsOf(await writeWorkbook(onlyNorth));

  expect(sheets.Riego).toMatchObject(all.Riego.filter(({ Parcela }) => Parcela === 'North'));
});

test('every row of a partial workbook says that it is partial', async () => {
  const sheets = await sheetsOf(await writeWorkbook(onlyNorth));

  for (const row of Object.values(sheets).flat())
    expect(row['Cuaderno parcial']).toBe('Solo la parcela North');
});

describe('the notebook of a plot’s second crop', () => {
  const plantings = [aPlanting(), aPlanting({ from: '2027-08-06', crop: 'lettuce' })];
  const water = anIrrigation({ date: '2027-08-01', endDate: '2027-08-10', m3: '1000' });
  const book = aBook({ plots: [aPlot({ plantings }), south], records: [aTreatment(), water] });
  const partial = partialBookOf(book, scopeOfCrop(book, 'lechuga'), 'lechuga');

  test('leaves out the crop before it', () => {
    expect([partial.plots.length, partial.records.length]).toEqual([1, 1]);
  });

  test('has its own days of a fortnight’s water', () => {
    expect(printedTablesOf(partial)['8 Riego']).toMatchObject([{ 'Volumen (m³)': '500' }]);
  });
});

test('a lot’s notebook has neither other lots nor what followed it', () => {
  const ticket = aHarvest({ date: '2027-07-01', lot: 'A1' });
  const before = aTreatment();
  const records = [
    before,
    aHarvest({ date: '2027-06-30', lot: 'B2' }),
    ticket,
    aTreatment({ date: '2027-07-05' }),
  ];
  const trace = traceOf(lotsOf([ticket])[0], [north], records);

  const partial = partialBookOf(aBook({ records }), scopeOfLot(trace), 'el lote A1');

  expect(partial.records.map(({ id }) => id)).toEqual([before.id, ticket.id]);
});
