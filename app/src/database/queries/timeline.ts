import type { RecordType } from '@notebook/domain/records/record';
import { type CampaignSpan, partsIn, type RecordPart } from '@notebook/domain/records/recordParts';
import { and, eq, lte, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { newestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { cites } from './citations';
import { reaches } from './stays';

export const recordsPerPage = 30;

export type TimelineFilter = { type?: RecordType; plotId?: string };

type Page = TimelineFilter & { campaign: CampaignSpan; limit: number };

/** Newest first. */
export function readTimeline(
  db: Database,
  farmId: string,
  { campaign, type, plotId, limit }: Page,
): RecordPart[] {
  const { start, end } = campaign;
  const matches =
    plotId === undefined
      ? and(
          eq(records.farmId, farmId),
          eq(records.deleted, false),
          lte(records.date, end),
          type && eq(records.type, type),
        )
      : or(
          cites(records, { farmId, anyOf: [plotId], start, end, types: type && [type] }),
          cites(records, { farmId, anyOf: [plotId], end: start, types: ['grazing'] }).if(
            (type ?? 'grazing') === 'grazing',
          ),
        );
  const order = newestFirst(records);
  // The page is chosen in the index, or SQLite would load every body of a busy day to sort it.
  const where = sql`rowid IN (
    SELECT rowid FROM records WHERE ${matches} AND ${reaches(start)}
    ORDER BY ${order} LIMIT ${limit})`;
  return partsIn(campaign, selectRows(db, 'records', { where, orderBy: [order] }));
}
