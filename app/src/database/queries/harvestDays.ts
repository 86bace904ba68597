import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { unknownIntervalsCountAfter } from '@notebook/domain/records/safetyInterval';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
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

/** The plots on which a harvest today would be warned of a product whose interval is not known. */
export function readUnknownWaits(db: Database, farmId: string, today: Day): string[] {
  const treatments = db.values<[string]>(sql`
    SELECT ${bodyField(records, 'plotIds')} FROM records
    WHERE farm_id = ${farmId} AND deleted = 0 AND type = 'treatment'
      AND date > ${unknownIntervalsCountAfter(today)} AND date <= ${today}
      AND EXISTS (
        SELECT 1 FROM json_each(${bodyField(records, 'lines')}) AS line
        WHERE ${jsonField<ProductLine>(sql`line.value`, 'safetyDays')} IS NULL)`);
  return plotIdsIn(treatments.map(([plotIds]) => ({ plotIds: JSON.parse(plotIds) })));
}
