import { type Item, itemKeyOf } from '@notebook/domain/stock/item';
import type { PurchaseLine } from '@notebook/domain/stock/purchase';
import { usesOf } from '@notebook/domain/stock/uses';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';

import { sampleRelease } from '../sample-catalogue/sampleRelease';
import type { FarmBook } from './farmBook';

const packSize = 5;

/** Invoices that cover all that the farm has used since, and a forgotten can of a withdrawn product. */
export function addStore(book: FarmBook): void {
  const date = book.daysAgo(330);
  const lines = needsSince(book, date).map(({ item, amount }, place): PurchaseLine => {
    const isProduct = item.kind === 'product';
    const expiry = isProduct ? book.daysAgo(-400) : null;
    return { item, amount, lot: isProduct ? `L${2401 + place}` : '', expiry };
  });

  for (const [kind, supplier, invoice] of [
    ['product', 'Fitosanitarios de Ejemplo, S.L.', 'F-0114'],
    ['fertiliser', 'Suministros de Ejemplo, S.L.', 'A-0382'],
  ] as const) {
    const bought = lines.filter(({ item }) => item.kind === kind);
    book.add('purchases', { date, supplier, invoice, notes: '', lines: bought });
  }

  const old = sampleRelease(book.today).products.find(({ status }) => status === 'withdrawn');
  if (old === undefined) throw new Error('The sample catalogue has no withdrawn product.');
  const item: Item = {
    kind: 'product',
    name: old.name,
    code: old.regNo,
    measure: old.measure ?? 'l',
  };
  book.add('stock_counts', { date: book.daysAgo(30), item, amount: '1.5', seenIds: [] });
}

/** In whole packs, with one to spare. */
function needsSince(book: FarmBook, day: Day): { item: Item; amount: Decimal }[] {
  const needs = new Map<string, { item: Item; used: number }>();
  const records = book.rowsOf('records').filter(({ date }) => date >= day);
  for (const { goods, measure, amount } of records.flatMap(usesOf)) {
    const item = { ...goods, measure };
    const used = (needs.get(itemKeyOf(item))?.used ?? 0) + Number(amount);
    needs.set(itemKeyOf(item), { item, used });
  }
  return [...needs.values()].map(({ item, used }) => ({
    item,
    amount: toDecimal((Math.ceil(used / packSize) + 1) * packSize),
  }));
}
