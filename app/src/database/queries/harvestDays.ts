import type { Day } from '@notebook/domain/values/day';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { records } from '../tables/rows';

/** A treatment dated ahead counts too: whether planned or misdated, its interval has not run out. */
export function readHarvestDays(db: Database, farmId: string, today: Day): Map<string, Day> {
  const waiting = db
    .select({
      plotIds: bodyField(records, 'plotIds'),
      safeFrom: sql<Day>`${records.safeFrom}`,
    })
    .from(records)
    .where(and(eq(records.farmId, farmId), gt(records.safeFrom, today), sql`NOT deleted`))
    .orderBy(records.safeFrom)
    .all();

  // A plot's latest day comes last, and so is the one that the map keeps.
  return new Map(
    waiting.flatMap(({ plotIds, safeFrom }) =>
      JSON.parse(plotIds).map((plotId: string) => [plotId, safeFrom]),
    ),
  );
}
