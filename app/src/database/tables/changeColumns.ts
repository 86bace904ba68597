import type { TableName } from '@notebook/domain/rows/tables';
import { integer, text } from 'drizzle-orm/sqlite-core';

/** What a change has, whether it is in the outbox or in the log. */
export const changeColumns = {
  farmId: text('farm_id').notNull(),
  revision: text('revision').notNull(),
  baseRevision: text('base_revision'),
  table: text('table_name').$type<TableName>().notNull(),
  rowId: text('row_id').notNull(),
  body: text('body', { mode: 'json' }).$type<object>().notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  updatedAt: text('updated_at').notNull(),
  editorId: text('editor_id').notNull(),
  serial: integer('serial'),
};
