import type { Item } from '@notebook/domain/stock/item';
import { marksOf, type Registrations, type StockMark } from '@notebook/domain/stock/marks';
import type { StockItem } from '@notebook/domain/stock/stock';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { purchases, stockCounts } from '../tables/rows';
import { readFarmHeadings } from './farms';
import { readStocks } from './stock';

export type MarkedStock = {
  farmId: string;
  farmName: string;
  key: string;
  item: Item;
  left: Decimal;
  marks: StockMark[];
};

/** The register numbers of the products that any farm has bought or counted. */
export function readStoredNumbers(db: Database): string[] {
  const item = sql`item`;
  return db
    .values<[string]>(
      sql`SELECT DISTINCT ${jsonField<Item>(item, 'code')} FROM (
        SELECT line.value -> 'item' AS item
        FROM purchases, json_each(${bodyField(purchases, 'lines')}) AS line WHERE deleted = 0
        UNION ALL SELECT ${bodyField(stockCounts, 'item')} FROM stock_counts WHERE deleted = 0)
      WHERE ${jsonField<Item>(item, 'kind')} = 'product'`,
    )
    .map(([code]) => code);
}

/** Of every farm, in a fixed number of queries. It opens only the records of items that may be marked. */
export function readMarkedStock(
  db: Database,
  userId: string,
  registrations: Registrations,
  today: Day,
): MarkedStock[] {
  const marksOn = (stocked: StockItem) => marksOf(stocked, registrations, today);
  const isMarked = (stocked: StockItem) => marksOn(stocked).length > 0;
  const farms = readFarmHeadings(db, userId);
  const stocks = readStocks(
    db,
    farms.map(({ id }) => id),
    isMarked,
  );

  return farms.flatMap(({ id: farmId, name: farmName }) =>
    (stocks.get(farmId) ?? []).filter(isMarked).map((stocked) => {
      const { key, item, left } = stocked;
      return { farmId, farmName, key, item, left, marks: marksOn(stocked) };
    }),
  );
}
