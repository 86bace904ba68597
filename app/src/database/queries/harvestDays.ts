import type { Day } from '@notebook/domain/values/day';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { records } from '../tables/rows';

export function readHarvestDays(db: Database, farmId: string, today: Day): Map<string, Day> {
  const waiting = db
    .select({
      plotIds: bodyField(records, 'plotIds'),
      safeFrom: sql<Day>`${records.safeFrom}`,
    })
    .from(records)
    // The unary plus keeps SQLite from choosing the index by date, which holds every record.
    .where(
      and(
        eq(records.farmId, farmId),
        gt(records.safeFrom, today),
        sql`+date <= ${today}`,
        sql`NOT deleted`,
      ),
    )
    .orderBy(records.safeFrom)
    .all();

  // A plot's latest day comes last, and so is the one that the map keeps.
  return new Map(
    waiting.flatMap(({ plotIds, safeFrom }) =>
      JSON.parse(plotIds).map((plotId: string) => [plotId, safeFrom]),
    ),
  );
}
