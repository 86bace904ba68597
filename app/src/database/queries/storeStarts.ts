import type { Day } from '@notebook/domain/values/day';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { purchases, stockCounts } from '../tables/rows';

/** Whether anything had been bought or counted by that day. */
export function hasStoreBy(db: Database, farmId: string, day: Day): boolean {
  const isLive = sql`farm_id = ${farmId} AND deleted = 0`;
  const found = db.values(sql`
    SELECT 1 FROM purchases WHERE ${isLive} AND ${bodyField(purchases, 'date')} <= ${day}
    UNION ALL SELECT 1 FROM stock_counts WHERE ${isLive} AND ${bodyField(stockCounts, 'date')} <= ${day}
    LIMIT 1`);
  return found.length > 0;
}
