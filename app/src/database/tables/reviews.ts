import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

/** What lists across farms need to know of a row in an open campaign. A row in order has none. */
export const reviews = sqliteTable(
  'reviews',
  {
    farmId: text('farm_id').notNull(),
    campaignId: text('campaign_id').notNull(),
    /** A record or a plot, or the farm itself for the limits of the whole of it. */
    rowId: text('row_id').notNull(),
    /** Of a treatment that is part of a pass, which the lists count once. */
    passId: text('pass_id'),
    breachCount: integer('breach_count').notNull(),
    isUnsigned: integer('is_unsigned', { mode: 'boolean' }).notNull(),
    /** The row's table, if the row itself lacks a detail that the notebook check asks for. */
    incomplete: text('incomplete').$type<'plots' | 'records'>(),
  },
  (table) => [
    primaryKey({ columns: [table.farmId, table.rowId, table.campaignId] }),
    index('reviews_incomplete')
      .on(table.farmId, table.campaignId, table.incomplete, table.passId)
      .where(sql`incomplete IS NOT NULL`),
  ],
);

export type Review = Omit<typeof reviews.$inferSelect, 'farmId'>;

export type ReviewedTable = 'farms' | 'campaigns' | 'plots' | 'records';

/**
 * The rows whose review a change may have outdated. A farm's id stands for all of its rows or,
 * under `campaigns`, for its own limits in each campaign.
 */
export const reviewQueue = sqliteTable(
  'review_queue',
  {
    position: integer('position').primaryKey(),
    farmId: text('farm_id').notNull(),
    table: text('table_name').$type<ReviewedTable>().notNull(),
    rowId: text('row_id').notNull(),
  },
  (table) => [uniqueIndex('review_queue_by_row').on(table.farmId, table.table, table.rowId)],
);
