import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The version of the code that last worked out each derived table, which newer code builds again. */
export const derivations = sqliteTable('derivations', {
  name: text('name').primaryKey(),
  version: text('version').notNull(),
});
