import type { Breach } from '@notebook/domain/checks/findings';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// What takes a farm's whole notebook to work out, kept so that lists need not.

export type UsedProduct = { regNo: string; crop: string };

export const farmReviews = sqliteTable('farm_reviews', {
  farmId: text('farm_id').primaryKey(),
  /** The state of the farm that was reviewed. */
  stamp: text('stamp').notNull(),
  /** The treatments of open campaigns that no advisor has signed. */
  unsignedIds: text('unsigned_ids', { mode: 'json' }).$type<string[]>().notNull(),
  /** In this campaign or the last, or named by an open recommendation. */
  usedProducts: text('used_products', { mode: 'json' }).$type<UsedProduct[]>().notNull(),
});

export const breaches = sqliteTable(
  'breaches',
  {
    farmId: text('farm_id').notNull(),
    campaignId: text('campaign_id').notNull(),
    rowId: text('row_id').notNull(),
    breach: text('breach', { mode: 'json' }).$type<Breach>().notNull(),
  },
  (table) => [index('breaches_by_farm').on(table.farmId, table.campaignId)],
);
