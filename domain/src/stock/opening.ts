import type { Opening } from '../farms/storeItem';
import { addDays, type Day } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { balanceOn } from './balance';
import type { Item } from './item';
import type { StoreRows } from './shelves';
import { type Stock, type StockItem, stockOf } from './stock';
import type { StockCount } from './stockCount';

/** As it was last bought or counted by that day, so that a later name changes no past balance. */
export function itemOn(stocked: StockItem, day: Day): Item {
  const named = namedBy(stocked, day);
  return named.findLast(({ code }) => code !== '') ?? named.at(-1) ?? stocked.item;
}

function namedBy({ movements }: StockItem, day: Day): Item[] {
  return movements
    .filter(({ date }) => date <= day)
    .flatMap((movement) => {
      if (movement.kind === 'purchase') return movement.line.item;
      return movement.kind === 'count' ? movement.count.item : [];
    });
}

/** Every item whose ledger had begun before the period, used up or not. */
export function openingsOf(stock: Stock, { start }: Period): Opening[] {
  const eve = addDays(start, -1);
  return stock.flatMap((stocked) => {
    const names = [...new Set(namedBy(stocked, eve).map(({ name }) => name))];
    if (names.length === 0) return [];
    return { item: itemOn(stocked, eve), names, amount: balanceOn(stocked, eve) };
  });
}

/**
 * A period's stock from its own rows, as if those openings had been counted on its eve, so that no
 * earlier row bears on it. `records` have only their days in the period.
 */
export function stockFrom(openings: Opening[], period: Period, rows: StoreRows): Stock {
  const date = addDays(period.start, -1);
  const opened = openings.flatMap(({ item, names, amount }) =>
    [...names, item.name].map((name) => unsavedCount({ date, item: { ...item, name }, amount })),
  );
  const isOwn = (row: { date: Day }) => isWithin(period, row.date);
  return stockOf({
    purchases: rows.purchases.filter(isOwn),
    counts: [...opened, ...rows.counts.filter(isOwn)],
    records: rows.records,
  });
}

function unsavedCount(body: Pick<StockCount, 'date' | 'item' | 'amount'>): StockCount {
  const ids = { id: '', farmId: '', revision: '', authorId: '' };
  return { ...body, ...ids, seenIds: [], serial: null, updatedAt: '', syncState: 'local' };
}
