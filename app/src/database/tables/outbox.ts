import type { TableName } from '@notebook/domain/rows/tables';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** This phone's changes, in the order made. One leaves only when a pull brings it back. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer('position').primaryKey({ autoIncrement: true }),
    farmId: text('farm_id').notNull(),
    revision: text('revision').notNull().unique(),
    baseRevision: text('base_revision'),
    table: text('table_name').$type<TableName>().notNull(),
    rowId: text('row_id').notNull(),
    body: text('body', { mode: 'json' }).$type<object>().notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    updatedAt: text('updated_at').notNull(),
    editorId: text('editor_id').notNull(),
  },
  (table) => [index('outbox_by_farm').on(table.farmId), index('outbox_by_row').on(table.rowId)],
);
