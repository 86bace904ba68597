import type { FieldRecord, RecordType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { and, between, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { records } from '../tables/rows';
import { cites } from './citations';

export const recordsPerPage = 30;

export type TimelineFilter = { type?: RecordType; plotId?: string };

type Page = TimelineFilter & { start: Day; end: Day; limit: number };

/** Newest first. */
export function readTimeline(
  db: Database,
  farmId: string,
  { start, end, type, plotId, limit }: Page,
): FieldRecord[] {
  const matches =
    plotId === undefined
      ? and(
          eq(records.farmId, farmId),
          eq(records.deleted, false),
          between(records.date, start, end),
          type && eq(records.type, type),
        )
      : cites(records, { farmId, anyOf: [plotId], start, end, types: type && [type] });
  const newestFirst = sql`date DESC, rowid DESC`;
  // The page is chosen in the index, or SQLite would load every body of a busy day to sort it.
  const where = sql`rowid IN (
    SELECT rowid FROM records WHERE ${matches} ORDER BY ${newestFirst} LIMIT ${limit})`;
  return selectRows(db, 'records', { where, orderBy: [newestFirst] });
}
