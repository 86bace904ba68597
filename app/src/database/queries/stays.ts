import type { Day } from '@notebook/domain/values/day';
import { type SQL, sql } from 'drizzle-orm';

import { bodyField } from '../bodyField';
import { records } from '../tables/rows';

/** The records of that day or later, and the earlier stays whose animals had not left before it. */
export function reaches(day: Day): SQL {
  const lastDay = sql`coalesce(${bodyField(records, 'endDate')}, ${day})`;
  return sql`(${records.date} >= ${day} OR (${records.type} = 'grazing' AND ${lastDay} >= ${day}))`;
}
