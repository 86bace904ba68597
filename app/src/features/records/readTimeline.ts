import type { Plot } from '@notebook/domain/farms/plot';
import type { FieldRecord, RecordType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';
import { and, between, eq, sql } from 'drizzle-orm';

import { isAmong } from '../../database/isAmong';
import { citesAnyOf } from '../../database/queries/records';
import { selectRows } from '../../database/readRows';
import { plots, records } from '../../database/tables/rows';
import type { Database } from '../../services/databases';

export const recordsPerPage = 30;

export type TimelineFilter = { type?: RecordType; plotId?: string };

type Query = TimelineFilter & { farmId: string; start: Day; end: Day; limit: number };

type NamedPlot = Pick<Plot, 'id' | 'name'>;

/** Newest first, with the names of the plots that they cite. */
export function readTimeline(
  db: Database,
  { farmId, start, end, type, plotId, limit }: Query,
): { records: FieldRecord[]; plots: NamedPlot[] } {
  const matches = and(
    eq(records.farmId, farmId),
    eq(records.deleted, false),
    between(records.date, start, end),
    type && eq(records.type, type),
    plotId === undefined ? undefined : citesAnyOf([plotId]),
  );
  const newestFirst = sql`date DESC, rowid DESC`;
  // The page is chosen in the index, or SQLite would load every body of a busy day to sort it.
  const where = sql`rowid IN (
    SELECT rowid FROM records WHERE ${matches} ORDER BY ${newestFirst} LIMIT ${limit})`;
  const page = selectRows(db, 'records', { where, orderBy: [newestFirst] });
  return { records: page, plots: readPlotNames(db, page) };
}

function readPlotNames(db: Database, page: FieldRecord[]): NamedPlot[] {
  const isCited = isAmong(
    plots.id,
    page.flatMap(({ plotIds }) => plotIds),
  );
  return db
    .all<NamedPlot>(sql`SELECT id, body ->> 'name' AS name FROM plots WHERE ${isCited}`)
    .sort(byName);
}
