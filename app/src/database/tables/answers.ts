import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * An index from each incident and recommendation to the live treatments that answer it. It is apart
 * from `citations`, which every record writes to, so that what is open is not read after every save.
 */
export const answers = sqliteTable(
  'answers',
  {
    farmId: text('farm_id').notNull(),
    answeredId: text('answered_id').notNull(),
    treatmentId: text('treatment_id').notNull(),
    /** The treatment's day. */
    date: text('date').notNull(),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.answeredId, table.treatmentId] })],
);
