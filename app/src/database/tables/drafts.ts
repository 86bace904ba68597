import type { Day } from '@notebook/domain/values/day';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Forms that were neither saved nor discarded, each with the route that opens it again. */
export const drafts = sqliteTable('drafts', {
  /** Says nothing. It tells apart the drafts of one subject, such as two unfinished irrigations. */
  key: text('key').primaryKey(),
  farmId: text('farm_id'),
  /** What the draft edits, from `nameOfSubject`. A form finds its drafts by this and the farm. */
  subject: text('subject').notNull().default(''),
  route: text('route', { mode: 'json' }).$type<{ name: string; params?: object }>().notNull(),
  title: text('title').notNull(),
  values: text('form_values', { mode: 'json' }).$type<object>().notNull(),
  /** The values before the user changed any. The first release did not keep them. */
  baseValues: text('base_values', { mode: 'json' }).$type<object>(),
  /** The revision that the draft is an edit of. */
  baseRevision: text('base_revision'),
  /** The last day of a draft that holds only a date and plots. Any other waits for the user. */
  keptUntil: text('kept_until').$type<Day>(),
});
