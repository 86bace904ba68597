import type { SyncState } from '@notebook/domain/rows/saved';
import type { TableName } from '@notebook/domain/rows/tables';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every synced table has these columns, and holds each row as the screens should show it. */
function rowTable(name: TableName) {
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
      // Copies of the body's `date` and `type` where it has them, for lists to sort and filter by.
      date: text('date'),
      type: text('type'),
      body: text('body', { mode: 'json' }).$type<object>().notNull(),
    },
    (table) => [index(`${name}_by_farm`).on(table.farmId, table.deleted, table.date, table.type)],
  );
}

export const farms = rowTable('farms');
export const plots = rowTable('plots');
export const campaigns = rowTable('campaigns');
export const people = rowTable('people');
export const machines = rowTable('machines');
export const records = rowTable('records');
export const photos = rowTable('photos');
export const incidents = rowTable('incidents');
export const traps = rowTable('traps');
export const trapCounts = rowTable('trap_counts');
export const messages = rowTable('messages');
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
