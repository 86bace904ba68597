import type { RecordType } from '@notebook/domain/records/record';
import { citedIdOfProduct, productPrefix } from '@notebook/domain/rows/citations';
import type { Item, ItemKind } from '@notebook/domain/stock/item';
import { type Stock, stockOf } from '@notebook/domain/stock/stock';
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

/** By farm, for those that have a store, in four queries however many they are. */
export function readStocks(db: Database, farmIds: string[]): Map<string, Stock> {
  const withStore = readFarmsWithStore(db, farmIds);
  if (withStore.length === 0) return new Map();

  const purchases = readOfFarms(db, 'purchases', withStore);
  const counts = readOfFarms(db, 'stock_counts', withStore);
  const stocked = [
    ...purchases.flatMap(({ farmId, date, lines }) =>
      lines.map(({ item }) => ({ farmId, date, item })),
    ),
    ...counts,
  ];
  const using = selectRows(db, 'records', {
    where: sql`${records.id} IN (${citingProducts(stocked)} UNION ALL ${ofUncitedTypes(stocked)})`,
    orderBy: [oldestFirst(records)],
  });

  const [purchasesOf, countsOf, recordsOf] = [byFarm(purchases), byFarm(counts), byFarm(using)];
  return new Map(
    withStore.map((id) => [
      id,
      stockOf({ purchases: purchasesOf(id), counts: countsOf(id), records: recordsOf(id) }),
    ]),
  );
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
