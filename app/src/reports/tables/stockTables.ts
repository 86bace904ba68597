import { type Balance, balanceOver } from '@notebook/domain/stock/balance';
import type { Item } from '@notebook/domain/stock/item';
import { itemOn } from '@notebook/domain/stock/opening';
import type { Purchase, PurchaseLine } from '@notebook/domain/stock/purchase';
import type { Stock } from '@notebook/domain/stock/stock';
import { compareDays, spanishDate } from '@notebook/domain/values/day';
import { isWithin, type Period } from '@notebook/domain/values/period';
import { byName } from '@notebook/domain/values/text';

import { type Holder, holderColumns } from './layouts';
import {
  dated,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  tableOf,
  withRemark,
} from './reportTable';

const kindNames: Record<Item['kind'], string> = {
  product: 'Fitosanitario',
  fertiliser: 'Fertilizante',
  'basic-substance': 'Sustancia básica',
};

const itemColumns: ReportColumn<{ item: Item }>[] = [
  { head: 'Producto', width: 40, cell: ({ item }) => item.name },
  { head: 'Tipo', width: 20, cell: ({ item }) => kindNames[item.kind] },
  { head: 'Nº de registro o código', width: 18, cell: ({ item }) => item.code },
  {
    head: 'Unidad',
    width: 12,
    cell: ({ item }) => (item.measure === 'units' ? 'unidades' : item.measure),
  },
];

/** The balance and the purchases. None where the store had not begun by the period's end. */
export function stockTables(farm: Holder, stock: Stock, period: Period): ReportTable[] {
  const begun = stock.filter(({ movements }) => movements.some(({ date }) => date <= period.end));
  if (begun.length === 0) return [];

  const holder = holderColumns(farm);
  return [balanceTable(holder, begun, period), purchaseTable(holder, begun, period)];
}

function balanceTable(holder: ReportColumn<unknown>[], stock: Stock, period: Period): ReportTable {
  const rows = stock
    .map((stocked) => ({ item: itemOn(stocked, period.end), ...balanceOver(stocked, period) }))
    .filter(({ item, ...figures }) => Object.values(figures).some((figure) => Number(figure) !== 0))
    .sort((one, other) => byName(one.item, other.item));

  const table = tableOf<Balance & { item: Item }>('Existencias del almacén', rows, [
    ...holder,
    { head: 'Desde', cell: () => dated(period.start) },
    { head: 'Hasta', cell: () => dated(period.end) },
    ...itemColumns,
    { head: 'Existencia inicial', width: 16, cell: ({ opening }) => rounded(opening) },
    { head: 'Comprado', width: 16, cell: ({ bought }) => rounded(bought) },
    { head: 'Usado', width: 16, cell: ({ used }) => rounded(used) },
    { head: 'Ajuste por recuento', width: 16, cell: ({ corrected }) => rounded(corrected) },
    { head: 'Existencia final', width: 16, cell: ({ closing }) => rounded(closing) },
    {
      head: 'Usos sin descontar',
      width: 16,
      isRare: true,
      cell: ({ uncounted }) => (uncounted > 0 ? exact(uncounted) : null),
    },
  ]);
  return withRemark(
    table,
    `Del ${spanishDate(period.start)} al ${spanishDate(period.end)}. Cada producto cuenta desde su primera compra o recuento.`,
  );
}

function purchaseTable(holder: ReportColumn<unknown>[], stock: Stock, period: Period): ReportTable {
  const rows = stock
    .flatMap(({ movements }) => movements)
    .flatMap((movement) =>
      movement.kind === 'purchase' && isWithin(period, movement.date)
        ? { ...movement.line, purchase: movement.purchase }
        : [],
    )
    .sort(
      ({ purchase: one }, { purchase: other }) =>
        compareDays(one.date, other.date) || one.id.localeCompare(other.id),
    );

  return tableOf<PurchaseLine & { purchase: Purchase }>('Compras', rows, [
    ...holder,
    { head: 'Fecha', width: 16, cell: ({ purchase }) => dated(purchase.date) },
    { head: 'Proveedor', width: 30, cell: ({ purchase }) => purchase.supplier },
    { head: 'Nº de factura', width: 18, cell: ({ purchase }) => purchase.invoice },
    ...itemColumns,
    { head: 'Cantidad', width: 14, cell: ({ amount }) => exact(amount) },
    { head: 'Lote', width: 16, cell: ({ lot }) => lot },
    { head: 'Caducidad', width: 16, cell: ({ expiry }) => dated(expiry) },
    { head: 'Observaciones', cell: ({ purchase }) => purchase.notes },
  ]);
}
