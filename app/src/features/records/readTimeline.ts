import type { Plot } from '@notebook/domain/farms/plot';
import type { FieldRecord, RecordType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { and, between, desc, eq, sql } from 'drizzle-orm';

import { readCitedPlots } from '../../database/queries/farms';
import { citesAnyOf } from '../../database/queries/records';
import { selectRows } from '../../database/readRows';
import { records } from '../../database/tables/rows';
import type { Database } from '../../services/databases';

export const recordsPerPage = 30;

export type TimelineFilter = { type?: RecordType; plotId?: string };

type Query = TimelineFilter & { farmId: string; start: Day; end: Day; limit: number };

/** Newest first, with the plots that they cite. */
export function readTimeline(
  db: Database,
  { farmId, start, end, type, plotId, limit }: Query,
): { records: FieldRecord[]; plots: Plot[] } {
  const where = and(
    eq(records.farmId, farmId),
    between(records.date, start, end),
    type && eq(records.type, type),
    plotId === undefined ? undefined : citesAnyOf([plotId]),
  );
  const orderBy = [desc(records.date), sql`rowid DESC`];
  const page = selectRows(db, 'records', { where, orderBy, limit });
  return { records: page, plots: readCitedPlots(db, page) };
}
