import type { TableName } from '@notebook/domain/rows/tables';
import type { SyncState } from '@notebook/domain/values/saved';
import { sql } from 'drizzle-orm';
import { index, type IndexBuilder, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every synced table has these columns, and holds each row as the screens should show it. */
function rowTable(name: TableName, ...ownIndexes: IndexBuilder[]) {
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
      /** Its place in the log, while the row is the only copy of the entry that created it. */
      entryNumber: integer('entry_number'),
      // Copies of the body's `date` and `type` where it has them, for lists to sort and filter by.
      date: text('date'),
      type: text('type'),
      /** When a treatment's safety intervals end, so that Farm home need not open every one. */
      safeFrom: text('safe_from'),
      body: text('body', { mode: 'json' }).$type<object>().notNull(),
    },
    (table) => [
      index(`${name}_by_farm`).on(table.farmId, table.deleted, table.date, table.type),
      ...ownIndexes,
    ],
  );
}

export const farms = rowTable('farms');
export const plots = rowTable('plots');
export const campaigns = rowTable('campaigns');
export const people = rowTable('people');
export const machines = rowTable('machines');
export const records = rowTable(
  'records',
  index('records_by_safe_day')
    .on(sql`farm_id`, sql`safe_from`)
    .where(sql`safe_from IS NOT NULL`),
);
export const photos = rowTable(
  'photos',
  index('photos_by_subject').on(sql`body ->> 'subjectId'`, sql`farm_id`, sql`deleted`),
);
export const incidents = rowTable(
  'incidents',
  index('incidents_open')
    .on(sql`farm_id`)
    .where(sql`deleted = 0 AND body ->> 'status' = 'open'`),
);
export const traps = rowTable('traps');
export const trapCounts = rowTable(
  'trap_counts',
  index('trap_counts_by_trap').on(sql`body ->> 'trapId'`, sql`date`, sql`updated_at`),
);
export const messages = rowTable(
  'messages',
  index('messages_in_order').on(sql`farm_id`, sql`serial`),
);
export const readMarkers = rowTable('read_markers');
export const recommendations = rowTable('recommendations');
export const signatures = rowTable('signatures');

export type RowTable = ReturnType<typeof rowTable>;

export const rowTables: Record<TableName, RowTable> = {
  farms,
  plots,
  campaigns,
  people,
  machines,
  records,
  photos,
  incidents,
  traps,
  trap_counts: trapCounts,
  messages,
  read_markers: readMarkers,
  recommendations,
  signatures,
};
