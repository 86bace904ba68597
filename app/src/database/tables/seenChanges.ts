import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The catalogue's changes, and the declined recommendations, that this user has been shown. */
export const seenChanges = sqliteTable('seen_changes', {
  key: text('key').primaryKey(),
});
