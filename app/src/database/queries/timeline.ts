import { groupByJob, type Parts } from '@notebook/domain/records/job';
import type { RecordType } from '@notebook/domain/records/record';
import { type CampaignSpan, partsIn, type RecordPart } from '@notebook/domain/records/recordParts';
import { and, eq, lte, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { newestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { cites } from './citations';
import { hasEveryWord, type SearchWord } from './searchRecords';
import { reaches } from './stays';

export const recordsPerPage = 30;

export type TimelineFilter = { type?: RecordType; plotId?: string };

type Page = TimelineFilter & { campaign: CampaignSpan; limit: number; search?: SearchWord[] };

/** One list of parts for each row of the timeline: the newest row first, and a job's parts as saved. */
export function readTimelineRows(db: Database, farmId: string, page: Page): Parts<RecordPart>[] {
  const rows = groupByJob(readTimeline(db, farmId, page));
  for (const parts of rows) parts.reverse();
  return rows;
}

/** Newest first. A job comes with all its parts in the campaign, past any limit or filter. */
export function readTimeline(
  db: Database,
  farmId: string,
  { campaign, type, plotId, limit, search = [] }: Page,
): RecordPart[] {
  const { start, end } = campaign;
  const isUpToEnd = and(
    eq(records.farmId, farmId),
    eq(records.deleted, false),
    lte(records.date, end),
  );
  const isFound = hasEveryWord(farmId, search, and(isUpToEnd, reaches(start)));
  const matches =
    plotId === undefined
      ? and(isUpToEnd, type && eq(records.type, type))
      : or(
          cites(records, { farmId, anyOf: [plotId], start, end, types: type && [type] }),
          cites(records, { farmId, anyOf: [plotId], end: start, types: ['grazing'] }).if(
            (type ?? 'grazing') === 'grazing',
          ),
        );
  const order = newestFirst(records);
  // The page is chosen in the index, or SQLite would load every body of a busy day to sort it.
  const where = sql`rowid IN (
    WITH page AS (
      SELECT rowid AS place, job_id FROM records WHERE ${and(matches, reaches(start), isFound)}
      ORDER BY ${order} LIMIT ${limit})
    SELECT place FROM page
    UNION SELECT part.rowid FROM page CROSS JOIN records AS part INDEXED BY records_by_job
    WHERE part.job_id = page.job_id AND part.farm_id = ${farmId})`;
  return partsIn(campaign, selectRows(db, 'records', { where, orderBy: [order] }));
}
