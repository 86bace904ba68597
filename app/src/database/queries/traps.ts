import { isOverThreshold, oldestCurrentDay } from '@notebook/domain/monitoring/catches';
import { withThresholdInForce } from '@notebook/domain/monitoring/threshold';
import type { Trap, TrapCount, TrapCountBody } from '@notebook/domain/monitoring/trap';
import type { RowOf } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { byName } from '@notebook/domain/values/text';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { readFarmRows, readRow, selectRows } from '../readRows';
import { asAdded, newestFirst } from '../rowOrder';
import { campaigns, plots, trapCounts, traps } from '../tables/rows';

/** Those taken down too. */
export function readTraps(db: Database, farmId: string): Trap[] {
  return readFarmRows(db, 'traps', farmId).sort(byName);
}

type Limits = { until?: Day; limit?: number };

/** Newest first, as they are stored. */
export function readTrapCounts(
  db: Database,
  trapId: string,
  { until, limit }: Limits = {},
): TrapCount[] {
  const where = and(
    eq(bodyField(trapCounts, 'trapId'), trapId),
    until === undefined ? undefined : lte(trapCounts.date, until),
  );
  const orderBy = [newestFirst(trapCounts)];
  return selectRows(db, 'trap_counts', { where, orderBy, limit });
}

/** The same, each with the threshold that judges it. */
export function readJudgedCounts(db: Database, trapId: string, limits: Limits = {}): TrapCount[] {
  const trap = readRow(db, 'traps', trapId);
  if (trap === null) return [];

  const closed = readClosedCampaigns(db, eq(campaigns.farmId, trap.farmId));
  return readTrapCounts(db, trapId, limits).map((count) =>
    withThresholdInForce(count, trap.threshold, closed),
  );
}

export function readCountOn(db: Database, trapId: string, day: Day): TrapCount | null {
  const [latest] = readTrapCounts(db, trapId, { until: day, limit: 1 });
  return latest?.date === day ? latest : null;
}

function readClosedCampaigns(db: Database, where: SQL | undefined): RowOf<'campaigns'>[] {
  const isClosed = eq(bodyField(campaigns, 'status'), 'closed');
  return selectRows(db, 'campaigns', { where: and(isClosed, where) });
}

export type TrapOverThreshold = TrapCountBody &
  Pick<Trap, 'farmId' | 'plotId' | 'name' | 'pest'> & { plotName: string };

/** Standing traps whose latest count is recent and over its threshold: of one farm, or of all. */
export function readTrapsOverThreshold(
  db: Database,
  today: Day,
  farmId?: string,
): TrapOverThreshold[] {
  const isRecent = gte(bodyField(campaigns, 'end'), oldestCurrentDay(today));
  const isOfFarm = farmId === undefined ? undefined : eq(campaigns.farmId, farmId);
  const closed = groupBy(readClosedCampaigns(db, and(isRecent, isOfFarm)), (row) => row.farmId);

  return readCurrentCounts(db, today, farmId)
    .map(({ trapThreshold, ...count }) =>
      withThresholdInForce(count, trapThreshold, closed.get(count.farmId) ?? []),
    )
    .filter(isOverThreshold);
}

type CurrentCount = TrapOverThreshold & { trapThreshold: number };

/** Each standing trap's latest count up to today, if it is recent. */
function readCurrentCounts(db: Database, today: Day, farmId?: string): CurrentCount[] {
  const latest = alias(trapCounts, 'latest');
  // The unary plus drops the column's text affinity, which would rule out `trap_counts_by_trap`.
  return db.all<CurrentCount>(sql`
    SELECT traps.id AS trapId, traps.farm_id AS farmId,
           ${bodyField(traps, 'plotId')} AS plotId,
           ${bodyField(traps, 'name')} AS name,
           ${bodyField(traps, 'pest')} AS pest,
           ${bodyField(traps, 'threshold')} AS trapThreshold,
           coalesce(${bodyField(plots, 'name')}, '') AS plotName,
           latest.date,
           ${bodyField(latest, 'count')} AS count,
           ${bodyField(latest, 'threshold')} AS threshold
    FROM traps
    CROSS JOIN trap_counts AS latest ON latest.rowid = (
      SELECT rowid FROM trap_counts
      WHERE ${bodyField(trapCounts, 'trapId')} = +traps.id
        AND deleted = 0 AND date BETWEEN ${oldestCurrentDay(today)} AND ${today}
      ORDER BY ${newestFirst(trapCounts)} LIMIT 1)
    LEFT JOIN plots ON plots.id = ${bodyField(traps, 'plotId')}
    WHERE traps.deleted = 0 AND NOT ${bodyField(traps, 'archived')}
      ${sql`AND traps.farm_id = ${farmId}`.if(farmId !== undefined)}
    ORDER BY latest.date DESC, name, ${asAdded(traps)}`);
}
