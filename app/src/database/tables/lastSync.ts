import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row at most: when a sync last ran to its end, by this phone's clock. */
export const lastSync = sqliteTable('last_sync', {
  id: integer('id').primaryKey(),
  finishedAt: text('finished_at').notNull(),
});
