import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Forms that were neither saved nor discarded, each with the route that opens it again. */
export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  farmId: text('farm_id'),
  route: text('route', { mode: 'json' }).$type<{ name: string; params?: object }>().notNull(),
  title: text('title').notNull(),
  values: text('form_values', { mode: 'json' }).$type<object>().notNull(),
  /** The revision that the form was first opened on, which is still what the draft is an edit of. */
  baseRevision: text('base_revision'),
});
