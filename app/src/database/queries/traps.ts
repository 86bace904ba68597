import { oldestCurrentDay } from '@notebook/domain/monitoring/catches';
import type { Trap, TrapCount, TrapCountBody } from '@notebook/domain/monitoring/trap';
import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';
import { and, desc, lte, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readFarmRows, selectRows } from '../readRows';
import { trapCounts } from '../tables/rows';

/** Those taken down too. */
export function readTraps(db: Database, farmId: string): Trap[] {
  return readFarmRows(db, 'traps', farmId).sort(byName);
}

/** Newest first. */
export function readTrapCounts(
  db: Database,
  trapId: string,
  { until, limit }: { until?: Day; limit?: number } = {},
): TrapCount[] {
  const where = and(
    sql`${trapCounts.body} ->> 'trapId' = ${trapId}`,
    until === undefined ? undefined : lte(trapCounts.date, until),
  );
  const orderBy = [desc(trapCounts.date), desc(trapCounts.updatedAt)];
  return selectRows(db, 'trap_counts', { where, orderBy, limit });
}

export type TrapOverThreshold = TrapCountBody &
  Pick<Trap, 'farmId' | 'plotId' | 'name' | 'pest'> & { plotName: string };

/** Standing traps whose latest count is recent and over its threshold: of one farm, or of all. */
export function readTrapsOverThreshold(
  db: Database,
  today: Day,
  farmId?: string,
): TrapOverThreshold[] {
  // The unary plus drops the column's text affinity, which would rule out `trap_counts_by_trap`.
  return db.all<TrapOverThreshold>(sql`
    SELECT traps.id AS trapId, traps.farm_id AS farmId,
           traps.body ->> 'plotId' AS plotId,
           traps.body ->> 'name' AS name,
           traps.body ->> 'pest' AS pest,
           coalesce(plots.body ->> 'name', '') AS plotName,
           latest.date,
           latest.body ->> 'count' AS count,
           latest.body ->> 'threshold' AS threshold
    FROM traps
    CROSS JOIN trap_counts AS latest ON latest.rowid = (
      SELECT rowid FROM trap_counts
      WHERE body ->> 'trapId' = +traps.id AND deleted = 0 AND date >= ${oldestCurrentDay(today)}
      ORDER BY date DESC, updated_at DESC LIMIT 1)
    LEFT JOIN plots ON plots.id = traps.body ->> 'plotId'
    WHERE traps.deleted = 0 AND NOT traps.body ->> 'archived'
      AND latest.body ->> 'count' > latest.body ->> 'threshold'
      ${sql`AND traps.farm_id = ${farmId}`.if(farmId !== undefined)}
    ORDER BY latest.date DESC, name`);
}
