import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row at most: the shapes whose defaults every stored body has. */
export const filledShapes = sqliteTable('filled_shapes', {
  fingerprint: text('fingerprint').notNull(),
});
