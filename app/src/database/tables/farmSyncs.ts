import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Why the server does not give this user a farm. A restore lost their link or, with "awaits-owner",
 * the whole farm. Only in that last case does the phone go on showing its copy.
 */
export type Absence = 'unlinked' | 'deleted' | 'link-lost' | 'awaits-owner';

export type CitedName = {
  table: 'plots' | 'people' | 'machines' | 'traps';
  id: string;
  name: string;
};

/** Where each farm stands with the server. */
export const farmSyncs = sqliteTable('farm_syncs', {
  farmId: text('farm_id').primaryKey(),
  cursor: text('cursor'),
  /** The phone holds only some of the farm's log, since a pull has not reached its last page. */
  isPartial: integer('is_partial', { mode: 'boolean' }).notNull().default(false),
  absence: text('absence').$type<Absence>(),
  /** Set while the server refuses this user the farm, whose own row is then gone. */
  lostName: text('lost_name'),
  /** What a lost farm's unsent changes cite, so that they still read whole. */
  citedNames: text('cited_names', { mode: 'json' }).$type<CitedName[]>(),
  advisorsNeedReview: integer('advisors_need_review', { mode: 'boolean' }).notNull().default(false),
  /** Whose the farm was before a hand-over, until the user dismisses the news of it. */
  formerOwnerId: text('former_owner_id'),
});

export type FarmSync = typeof farmSyncs.$inferSelect;
