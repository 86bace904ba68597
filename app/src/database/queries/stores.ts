import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';
import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { farms } from '../tables/rows';

/** The names, by id, of the farms that have a store. */
export function readStoreNames(db: Database): Map<string, string> {
  const stores = db.all<{ id: string; name: string }>(sql`
      SELECT id, ${bodyField(farms, 'name')} AS name FROM farms
      WHERE deleted = 0 AND ${hasStore(sql`farms.id`)}
      ORDER BY id`);
  return new Map(stores.sort(byName).map(({ id, name }) => [id, name]));
}

export function readFarmsWithStore(db: Database, farmIds: string[]): string[] {
  return db
    .values<[string]>(
      sql`SELECT value FROM json_each(${JSON.stringify(farmIds)}) AS asked
        WHERE ${hasStore(sql`asked.value`)}`,
    )
    .map(([farmId]) => farmId);
}

/** Whether anything had been bought or counted by that day. */
export function hasStoreBy(db: Database, farmId: string, day: Day): boolean {
  const isBy = sql`farm_id = ${farmId} AND deleted = 0 AND date <= ${day}`;
  const first = sql`
    SELECT 1 FROM purchases WHERE ${isBy} UNION ALL SELECT 1 FROM stock_counts WHERE ${isBy} LIMIT 1`;
  return db.values(first).length > 0;
}

/** A store begins with its first purchase or count. */
function hasStore(farmId: SQL): SQL {
  const isLive = sql`farm_id = ${farmId} AND deleted = 0`;
  return sql`(EXISTS (SELECT 1 FROM purchases WHERE ${isLive})
    OR EXISTS (SELECT 1 FROM stock_counts WHERE ${isLive}))`;
}
