import { mostDaysInRange } from '@notebook/domain/records/dayRange';
import { addDays, type Day, isDay } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { records } from '../tables/rows';

/** The records of that day or later, and the earlier stays and ranges that had not ended before it. */
export function reaches(day: Day): SQL {
  const lastDay = sql`coalesce(${bodyField(records, 'endDate')}, ${day})`;
  const isStay = sql`(${records.type} = 'grazing' AND ${lastDay} >= ${day})`;
  return sql`(${records.date} >= ${day} OR ${isStay} OR ${isRangeInto(day)})`;
}

/** The ranges of days that began before that one, and take it in. */
export function isRangeInto(day: Day): SQL {
  return sql`(${records.date} >= ${firstDayReaching(day)} AND ${records.date} < ${day}
    AND ${records.type} <> 'grazing' AND ${bodyField(records, 'endDate')} >= ${day})`;
}

/** No range that began earlier reaches that day, so an index can pass over them. '' is before all days. */
export function firstDayReaching(day: Day): Day {
  return isDay(day) ? addDays(day, 1 - mostDaysInRange) : day;
}

/** The days that each of a farm's stays has lasted so far. */
export function readStayPeriods(db: Database, farmId: string, today: Day): Period[] {
  return db.all<Period>(sql`
    SELECT date AS start, min(coalesce(${bodyField(records, 'endDate')}, ${today}), ${today}) AS "end"
    FROM records
    WHERE farm_id = ${farmId} AND deleted = 0 AND type = 'grazing' AND date <= ${today}`);
}
