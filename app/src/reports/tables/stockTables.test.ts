import { stockOf } from '@notebook/domain/stock/stock';

import { aTreatment } from '../../../../test/support/builders';
import { anItem, aPurchase, aStockCount } from '../../../../test/support/stock';
import { csvOf } from '../writeCsv';
import { stockTables } from './stockTables';

const farm = { name: 'La Vega', holderTaxId: '12345678Z' };
const year = (number) => ({ start: `${number}-01-01`, end: `${number}-12-31` });
const spray = (date, totalProduct) => aTreatment({ date, line: { totalProduct } });

const stock = stockOf({
  purchases: [
    aPurchase({ date: '2026-11-03' }),
    aPurchase({ date: '2027-05-01', supplier: '=Agro', line: { amount: '5', lot: 'L7' } }),
    aPurchase({ date: '2028-02-01', line: { item: anItem({ name: 'Renamed' }) } }),
  ],
  counts: [aStockCount({ date: '2027-06-10', amount: '14' })],
  records: [spray('2026-12-01', '3.75'), spray('2027-06-01', '6'), spray('2027-07-01', '1.5')],
});

const rowsOf = ({ columns, rows }) =>
  rows.map(({ cells }) => Object.fromEntries(columns.map(({ head }, at) => [head, cells[at]])));

test('the balance opens with what the year before left, under the name that it then had', () => {
  expect(rowsOf(stockTables(farm, stock, year(2027))[0])).toMatchObject([
    {
      Producto: 'Sample 25 EC',
      'Existencia inicial': '16,25',
      Comprado: '5',
      Usado: '7,5',
      'Ajuste por recuento': '-1,25',
      'Existencia final': '12,5',
    },
  ]);
});

test('only the purchases of the period are listed', () => {
  expect(rowsOf(stockTables(farm, stock, year(2027))[1])).toMatchObject([
    { Fecha: '01/05/2027', Cantidad: '5', Lote: 'L7' },
  ]);
});

test('a period from before the store began has no tables', () => {
  expect(stockTables(farm, stock, year(2025))).toEqual([]);
});

test('in a CSV a negative correction stays a figure, and a supplier stays text', () => {
  const [balance, purchases] = stockTables(farm, stock, year(2027)).map(csvOf);

  expect(balance).toContain(';-1,25;');
  expect(purchases).toContain("'=Agro");
});
