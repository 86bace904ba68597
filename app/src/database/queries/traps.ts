import { oldestCurrentDay } from '@notebook/domain/monitoring/catches';
import type { Trap, TrapCount, TrapCountBody } from '@notebook/domain/monitoring/trap';
import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { readFarmRows, selectRows } from '../readRows';
import { plots, trapCounts, traps } from '../tables/rows';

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
    eq(bodyField(trapCounts, 'trapId'), trapId),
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
  const latest = alias(trapCounts, 'latest');
  // The unary plus drops the column's text affinity, which would rule out `trap_counts_by_trap`.
  return db.all<TrapOverThreshold>(sql`
    SELECT traps.id AS trapId, traps.farm_id AS farmId,
           ${bodyField(traps, 'plotId')} AS plotId,
           ${bodyField(traps, 'name')} AS name,
           ${bodyField(traps, 'pest')} AS pest,
           coalesce(${bodyField(plots, 'name')}, '') AS plotName,
           latest.date,
           ${bodyField(latest, 'count')} AS count,
           ${bodyField(latest, 'threshold')} AS threshold
    FROM traps
    CROSS JOIN trap_counts AS latest ON latest.rowid = (
      SELECT rowid FROM trap_counts
      WHERE ${bodyField(trapCounts, 'trapId')} = +traps.id
        AND deleted = 0 AND date >= ${oldestCurrentDay(today)}
      ORDER BY date DESC, updated_at DESC LIMIT 1)
    LEFT JOIN plots ON plots.id = ${bodyField(traps, 'plotId')}
    WHERE traps.deleted = 0 AND NOT ${bodyField(traps, 'archived')}
      AND ${bodyField(latest, 'count')} > ${bodyField(latest, 'threshold')}
      ${sql`AND traps.farm_id = ${farmId}`.if(farmId !== undefined)}
    ORDER BY latest.date DESC, name`);
}
