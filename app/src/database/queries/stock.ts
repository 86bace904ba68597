import type { FieldRecord, RecordType } from '@notebook/domain/records/record';
import { citedIdOfProduct, productPrefix } from '@notebook/domain/rows/citations';
import type { Item, ItemKind } from '@notebook/domain/stock/item';
import { type Stock, type StockItem, stockOf } from '@notebook/domain/stock/stock';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { selectRows } from '../readRows';
import { oldestFirst } from '../rowOrder';
import { records, rowTables } from '../tables/rows';
import { firstDayReaching } from './stays';

/** Derived on each read. A farm with no store costs one query, which reads no record. */
export function readStock(db: Database, farmId: string): Stock {
  return readStocks(db, [farmId]).get(farmId) ?? [];
}

/** Empty with no farm, as in a job for many. */
export function readStockIfAny(db: Database, farmId: string | null): Stock {
  return farmId === null ? [] : readStock(db, farmId);
}

/**
 * By farm, for those that have a store, in four queries however many they are. `isWanted` sees each
 * item as if none of it had been used. One that it turns down is left out, and its records unread.
 */
export function readStocks(
  db: Database,
  farmIds: string[],
  isWanted?: (unused: StockItem) => boolean,
): Map<string, Stock> {
  const withStore = readFarmsWithStore(db, farmIds);
  if (withStore.length === 0) return new Map();

  const purchasesOf = byFarm(readOfFarms(db, 'purchases', withStore));
  const countsOf = byFarm(readOfFarms(db, 'stock_counts', withStore));
  const stockWith = (id: string, using: FieldRecord[]) =>
    stockOf({ purchases: purchasesOf(id), counts: countsOf(id), records: using });
  const wanted = withStore.map((farmId) => ({
    farmId,
    items: stockWith(farmId, []).filter((unused) => isWanted?.(unused) ?? true),
  }));

  const stocked = wanted.flatMap(({ farmId, items }) =>
    items.flatMap((unused) => namingsOf(farmId, unused)),
  );
  const recordsOf = byFarm(
    selectRows(db, 'records', {
      where: sql`${records.id} IN (${citingProducts(stocked)} UNION ALL ${ofUncitedTypes(stocked)})`,
      orderBy: [oldestFirst(records)],
    }),
  );

  return new Map(
    wanted.map(({ farmId, items }) => {
      const keys = new Set(items.map(({ key }) => key));
      const stock = keys.size === 0 ? [] : stockWith(farmId, recordsOf(farmId));
      return [farmId, stock.filter(({ key }) => keys.has(key))];
    }),
  );
}

/** Each purchase and count of an item, as it named it. */
function namingsOf(farmId: string, { movements }: StockItem): Stocked[] {
  return movements.flatMap((movement) => {
    const { date } = movement;
    if (movement.kind === 'purchase') return { farmId, date, item: movement.line.item };
    return movement.kind === 'count' ? { farmId, date, item: movement.count.item } : [];
  });
}

/** Whether it has any purchase or count. */
export function hasStore(db: Database, farmId: string): boolean {
  return readFarmsWithStore(db, [farmId]).length > 0;
}

function readFarmsWithStore(db: Database, farmIds: string[]): string[] {
  const isLive = sql`farm_id = asked.value AND deleted = 0`;
  return db
    .values<[string]>(
      sql`SELECT value FROM json_each(${JSON.stringify(farmIds)}) AS asked
        WHERE EXISTS (SELECT 1 FROM purchases WHERE ${isLive})
          OR EXISTS (SELECT 1 FROM stock_counts WHERE ${isLive})`,
    )
    .map(([farmId]) => farmId);
}

function readOfFarms<Table extends 'purchases' | 'stock_counts'>(
  db: Database,
  name: Table,
  farmIds: string[],
) {
  const table = rowTables[name];
  return selectRows(db, name, {
    where: isAmong(table.farmId, farmIds),
    orderBy: [oldestFirst(table)],
  });
}

function byFarm<Row extends { farmId: string }>(rows: Row[]): (farmId: string) => Row[] {
  const groups = groupBy(rows, ({ farmId }) => farmId);
  return (farmId) => groups.get(farmId) ?? [];
}

type Stocked = { farmId: string; date: Day; item: Item };

/** As JSON, `[farm, ...what, first day]` for each thing that the farm's items make worth reading. */
function searchesOf(stocked: Stocked[], wantedFor: (item: Item) => string[][]): string {
  const searches = new Map<string, { search: string[]; firstDay: Day }>();
  for (const { farmId, date, item } of stocked) {
    for (const wanted of wantedFor(item)) {
      const search = [farmId, ...wanted];
      const known = searches.get(search.join())?.firstDay;
      if (known === undefined || date < known)
        searches.set(search.join(), { search, firstDay: date });
    }
  }
  return JSON.stringify(
    [...searches.values()].map(({ search, firstDay }) => [...search, firstDayReaching(firstDay)]),
  );
}

/** A record and an item go by name where either has no number, so that one may be any product. */
function citingProducts(stocked: Stocked[]): SQL {
  const searches = searchesOf(stocked, ({ kind, code }) => {
    if (kind !== 'product') return [];
    if (code === '') return [[productPrefix, `${productPrefix}~`]];
    return [citedIdOfProduct({ regNo: code }), productPrefix].map((id) => [id, id]);
  });
  return sql`
    SELECT row_id FROM json_each(${searches}) AS search
    CROSS JOIN citations ON citations.farm_id = search.value ->> 0
      AND cited_id BETWEEN search.value ->> 1 AND search.value ->> 2
      AND citations.date >= search.value ->> 3`;
}

const uncitedTypes: Record<ItemKind, RecordType> = {
  product: 'non-chemical',
  fertiliser: 'fertiliser',
  'basic-substance': 'non-chemical',
};

/** The records that name their goods in a way that the index of citations does not hold. */
function ofUncitedTypes(stocked: Stocked[]): SQL {
  const searches = searchesOf(stocked, ({ kind }) => [[uncitedTypes[kind]]]);
  return sql`
    SELECT typed.id FROM json_each(${searches}) AS search
    CROSS JOIN records AS typed ON typed.farm_id = search.value ->> 0 AND typed.deleted = 0
      AND typed.type = search.value ->> 1 AND typed.date >= search.value ->> 2`;
}
