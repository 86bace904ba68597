import { jobKeyOf } from '@notebook/domain/records/job';
import { isSameGoods } from '@notebook/domain/stock/item';
import {
  mostSeenPerCount,
  type StockCount,
  type StockCountBody,
} from '@notebook/domain/stock/stockCount';
import { usesOf } from '@notebook/domain/stock/uses';
import type { Day } from '@notebook/domain/values/day';
import { and, between, eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { changeFarm, type LocalData } from './localData';
import { firstDayReaching, reaches } from './queries/stays';
import { selectRows } from './readRows';
import { saveRow, updateRow } from './saveRow';
import { records, rowTables } from './tables/rows';

export type CountedItem = Pick<StockCountBody, 'item' | 'amount'>;

/** Counts one item or many, all or none. Whatever this phone holds of that day is inside them. */
export function saveStockCounts(
  local: LocalData,
  { farmId, date }: { farmId: string; date: Day },
  counted: CountedItem[],
): void {
  changeFarm(local, farmId, () => {
    for (const { item, amount } of counted) {
      const seenIds = readSeenIds(local.db, { farmId, date, item });
      saveRow(local, 'stock_counts', { farmId, body: { date, item, amount, seenIds } });
    }
  });
}

/** A corrected amount keeps the count's place in its day. */
export function correctStockCount(
  local: LocalData,
  count: StockCount,
  { date, amount }: Pick<StockCountBody, 'date' | 'amount'>,
): void {
  const seenIds = date === count.date ? count.seenIds : readSeenIds(local.db, { ...count, date });
  updateRow(local, 'stock_counts', count, { date, amount, seenIds });
}

/** Jobs of any product are named, since one that had the wrong product may yet be corrected. */
function readSeenIds(
  db: Database,
  { farmId, date, item }: Pick<StockCount, 'farmId' | 'date' | 'item'>,
): string[] {
  const ofTheDay = (name: 'purchases' | 'stock_counts') =>
    and(eq(rowTables[name].farmId, farmId), eq(rowTables[name].date, date));
  const counts = selectRows(db, 'stock_counts', { where: ofTheDay('stock_counts') });
  const purchases = selectRows(db, 'purchases', { where: ofTheDay('purchases') });
  const jobs = selectRows(db, 'records', {
    where: and(
      eq(records.farmId, farmId),
      between(records.date, firstDayReaching(date), date),
      reaches(date),
    ),
  });

  const ids = [
    ...counts.filter((count) => isSameGoods(count.item, item)).map(({ id }) => id),
    ...purchases.map(({ id }) => id),
    ...jobs.filter((record) => usesOf(record).length > 0).map(jobKeyOf),
  ];
  return [...new Set(ids)].slice(0, mostSeenPerCount);
}
