import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Where each farm stands with the server. */
export const farmSyncs = sqliteTable('farm_syncs', {
  farmId: text('farm_id').primaryKey(),
  cursor: text('cursor'),
  /** Set while the server refuses this user the farm, whose own row is then gone. */
  lostName: text('lost_name'),
  advisorsNeedReview: integer('advisors_need_review', { mode: 'boolean' }).notNull().default(false),
});

export type FarmSync = typeof farmSyncs.$inferSelect;
