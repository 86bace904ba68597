import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { records } from '../tables/rows';

/** The records of that day or later, and the earlier stays whose animals had not left before it. */
export function reaches(day: Day): SQL {
  const lastDay = sql`coalesce(${bodyField(records, 'endDate')}, ${day})`;
  return sql`(${records.date} >= ${day} OR (${records.type} = 'grazing' AND ${lastDay} >= ${day}))`;
}

/** The days that each of a farm's stays has lasted so far. */
export function readStayPeriods(db: Database, farmId: string, today: Day): Period[] {
  return db.all<Period>(sql`
    SELECT date AS start, min(coalesce(${bodyField(records, 'endDate')}, ${today}), ${today}) AS "end"
    FROM records
    WHERE farm_id = ${farmId} AND deleted = 0 AND type = 'grazing' AND date <= ${today}`);
}
