import Big from 'big.js';

import type { Day } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';
import { byName } from '../values/text';
import type { Goods, Item } from './item';
import { type Movement, movementsOf } from './movements';
import { holding, shelvesOf, type StoreRows, takenFrom } from './shelves';
import type { Use } from './uses';

/** What is left of one line of a purchase. */
export type Lot = { purchaseId: string; date: Day; lot: string; expiry: Day | null; left: Decimal };

export type StockItem = {
  /** Unique in its stock, and the same on every phone. */
  key: string;
  item: Item;
  /** Every name that it was bought or counted under. */
  names: string[];
  /** After all that is recorded. Negative where more was used than the store knew of. */
  left: Decimal;
  /** Oldest first. */
  lots: Lot[];
  /** Oldest first, from its first purchase or count. */
  movements: Movement[];
};

/** By name: all that a farm has ever bought or counted, used up or not. Empty for a farm with no store. */
export type Stock = StockItem[];

export function stockOf(rows: StoreRows): Stock {
  return shelvesOf(rows)
    .map((shelf) => {
      const { key, item, names } = shelf;
      const movements = movementsOf(shelf);
      const left = movements.at(-1)?.balance ?? '0';
      return { key, item, names, left, lots: lotsOf(movements), movements };
    })
    .sort((one, other) => byName(one.item, other.item));
}

/** The items of those goods: one, or one for each measure that they were bought in. */
export function itemsOf(stock: Stock, goods: Goods): StockItem[] {
  return holding(stock, goods);
}

/** The item that a use would come out of. `amountIn` says how much, if that can be known. */
export function itemUsedBy(stock: Stock, use: Use): StockItem | undefined {
  return takenFrom(holding(stock, use.goods), use);
}

/** The movements that `left` follows from. Earlier ones are inside the last count. */
export function sinceLastCount({ movements }: StockItem): Movement[] {
  return movements.slice(movements.findLastIndex(({ kind }) => kind === 'count') + 1);
}

/** The item as if its ledger began with its last count. */
export function fromLastCount(stocked: StockItem): StockItem {
  const count = stocked.movements.findLast(({ kind }) => kind === 'count');
  if (count === undefined) return stocked;
  return {
    ...stocked,
    movements: [{ ...count, change: count.balance }, ...sinceLastCount(stocked)],
  };
}

/** What would be left without those records, so that an edit does not count against itself. */
export function leftWithout(stocked: StockItem, recordIds: string[]): Decimal {
  const own = sinceLastCount(stocked).filter(
    (movement) => movement.kind === 'use' && recordIds.includes(movement.record.id),
  );
  return toDecimal(own.reduce((left, { change }) => left.minus(change), new Big(stocked.left)));
}

/** Records name no lot, so the oldest is taken to go first. What a count did not find is gone for good. */
function lotsOf(movements: Movement[]): Lot[] {
  const lots: Lot[] = [];
  let older = new Big(movements.at(-1)?.balance ?? 0);
  for (const movement of [...movements].reverse()) {
    if (movement.kind === 'count' && older.gt(movement.balance)) older = new Big(movement.balance);
    if (older.lte(0)) break;
    if (movement.kind !== 'purchase') continue;

    const { amount, lot, expiry } = movement.line;
    const left = toDecimal(older.lt(amount) ? older : amount);
    lots.unshift({ purchaseId: movement.purchase.id, date: movement.date, lot, expiry, left });
    older = older.minus(amount);
  }
  return lots;
}
