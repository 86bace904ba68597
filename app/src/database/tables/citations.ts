import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * An index from each plot, person, machine or product to the live rows that cite it. Its migration
 * adds `WITHOUT ROWID`, which halves its size and which Drizzle cannot declare.
 */
export const citations = sqliteTable(
  'citations',
  {
    citedId: text('cited_id').notNull(),
    farmId: text('farm_id').notNull(),
    /** The citing row's day. It is empty for a row with none, since a key cannot be null. */
    date: text('date').notNull(),
    rowId: text('row_id').notNull(),
    /** Null unless the citing row is a record. */
    type: text('type'),
  },
  // The farm leads, so that a page of a sync writes to one part of the file.
  (table) => [primaryKey({ columns: [table.farmId, table.citedId, table.date, table.rowId] })],
);
