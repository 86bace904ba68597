import type { Item } from '@notebook/domain/stock/item';
import { marksOf, type Registrations, type StockMark } from '@notebook/domain/stock/marks';
import type { StockItem } from '@notebook/domain/stock/stock';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';

import type { Database } from '../../services/databases';
import { readStocks } from './stock';

export type MarkedStock = {
  farmId: string;
  key: string;
  item: Item;
  left: Decimal;
  marks: StockMark[];
};

/** A use can only take a mark away, so it opens the records of only those items that would have one. */
export function readMarkedStock(
  db: Database,
  farmId: string,
  registrationsOf: (regNo: string) => Registrations,
  today: Day,
): MarkedStock[] {
  const marksOn = (stocked: StockItem) =>
    marksOf(stocked, registrationsOf(stocked.item.code), today);
  const isMarked = (stocked: StockItem) => marksOn(stocked).length > 0;

  return (readStocks(db, [farmId], isMarked).get(farmId) ?? []).filter(isMarked).map((stocked) => {
    const { key, item, left } = stocked;
    return { farmId, key, item, left, marks: marksOn(stocked) };
  });
}
