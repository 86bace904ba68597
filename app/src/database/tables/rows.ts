import type { IncidentBody } from '@notebook/domain/incidents/incident';
import type { TrapCountBody } from '@notebook/domain/monitoring/trap';
import type { PhotoBody } from '@notebook/domain/photos/photo';
import type { BodyOf, TableName } from '@notebook/domain/rows/tables';
import type { SyncState } from '@notebook/domain/values/saved';
import { sql } from 'drizzle-orm';
import { index, type IndexBuilder, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { jsonField } from '../bodyField';

/** Every synced table has these columns, and holds each row as the screens should show it. */
function rowTable<Body extends object>(name: TableName, ...ownIndexes: IndexBuilder[]) {
  return sqliteTable(
    name,
    {
      id: text('id').primaryKey(),
      farmId: text('farm_id').notNull(),
      revision: text('revision').notNull(),
      serial: integer('serial'),
      authorId: text('author_id').notNull(),
      updatedAt: text('updated_at').notNull(),
      syncState: text('sync_state').$type<SyncState>().notNull(),
      deleted: integer('deleted', { mode: 'boolean' }).notNull(),
      /** Set while the row doubles as a log entry. Only `database/log.ts` uses it. */
      entryNumber: integer('entry_number'),
      // Copies of the body's `date` and `type` where it has them, for lists to sort and filter by.
      date: text('date'),
      type: text('type'),
      /** When a treatment's safety intervals end, so that Farm home need not open every one. */
      safeFrom: text('safe_from'),
      /** The `jobId` of any version of a record, so a job's last part stays linked to those it lost. */
      jobId: text('job_id'),
      /** What an outline spans, as JSON, so that finding the plot at a place need not open every one. */
      bounds: text('bounds'),
      body: text('body', { mode: 'json' }).$type<Body>().notNull(),
    },
    (table) => [
      index(`${name}_by_farm`).on(table.farmId, table.deleted, table.date, table.type),
      ...ownIndexes,
    ],
  );
}

export const farms = rowTable<BodyOf<'farms'>>('farms');
export const plots = rowTable<BodyOf<'plots'>>('plots');
export const outlines = rowTable<BodyOf<'outlines'>>('outlines');
export const plotGroups = rowTable<BodyOf<'plot_groups'>>('plot_groups');
export const campaigns = rowTable<BodyOf<'campaigns'>>('campaigns');
export const people = rowTable<BodyOf<'people'>>('people');
export const machines = rowTable<BodyOf<'machines'>>('machines');
export const records = rowTable<BodyOf<'records'>>(
  'records',
  index('records_by_safe_day')
    .on(sql`farm_id`, sql`safe_from`)
    .where(sql`safe_from IS NOT NULL`),
  index('records_by_job')
    .on(sql`job_id`)
    .where(sql`job_id IS NOT NULL`),
);
export const photos = rowTable<BodyOf<'photos'>>(
  'photos',
  index('photos_by_subject').on(
    jsonField<PhotoBody>(sql`body`, 'subjectId'),
    sql`farm_id`,
    sql`deleted`,
  ),
);
export const incidents = rowTable<BodyOf<'incidents'>>(
  'incidents',
  index('incidents_not_closed')
    .on(sql`farm_id`)
    .where(sql`deleted = 0 AND ${jsonField<IncidentBody>(sql`body`, 'status')} <> 'closed'`),
);
export const recipes = rowTable<BodyOf<'recipes'>>('recipes');
export const traps = rowTable<BodyOf<'traps'>>('traps');
export const trapCounts = rowTable<BodyOf<'trap_counts'>>(
  'trap_counts',
  index('trap_counts_by_trap').on(
    jsonField<TrapCountBody>(sql`body`, 'trapId'),
    sql`date`,
    sql`updated_at`,
  ),
);
export const messages = rowTable<BodyOf<'messages'>>(
  'messages',
  index('messages_in_order').on(sql`farm_id`, sql`serial`),
);
export const readMarkers = rowTable<BodyOf<'read_markers'>>('read_markers');
export const recommendations = rowTable<BodyOf<'recommendations'>>(
  'recommendations',
  index('recommendations_by_last_day').on(jsonField<BodyOf<'recommendations'>>(sql`body`, 'until')),
);
export const signatures = rowTable<BodyOf<'signatures'>>('signatures');
export const purchases = rowTable<BodyOf<'purchases'>>('purchases');
export const stockCounts = rowTable<BodyOf<'stock_counts'>>('stock_counts');
export const papers = rowTable<BodyOf<'papers'>>('papers');

export type RowTable = ReturnType<typeof rowTable<object>>;

export const rowTables: Record<TableName, RowTable> = {
  farms,
  plots,
  outlines,
  plot_groups: plotGroups,
  campaigns,
  people,
  machines,
  recipes,
  records,
  photos,
  incidents,
  traps,
  trap_counts: trapCounts,
  messages,
  read_markers: readMarkers,
  recommendations,
  signatures,
  purchases,
  stock_counts: stockCounts,
  papers,
};
