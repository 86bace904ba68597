import type { FieldRecord, RecordType } from '@notebook/domain/records/record';
import { citedIdOfProduct, productPrefix } from '@notebook/domain/rows/citations';
import type { Item, ItemKind } from '@notebook/domain/stock/item';
import type { Day } from '@notebook/domain/values/day';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { oldestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { firstDayReaching } from './stays';

/** An item that a farm has had since that day. */
export type Stocked = { farmId: string; date: Day; item: Item };

/** Oldest first: all that used those items, among a few that did not. */
export function readRecordsUsing(db: Database, stocked: Stocked[]): FieldRecord[] {
  return selectRows(db, 'records', {
    where: sql`${records.id} IN (${citingProducts(stocked)} UNION ALL ${ofUncitedTypes(stocked)})`,
    orderBy: [oldestFirst(records)],
  });
}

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
