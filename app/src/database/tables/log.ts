import { index, integer, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';

import { changeColumns } from './changeColumns';

/**
 * The phone's copy of each farm's log. Most rows are never edited, so the entry that created a row
 * is stored only as that row, and comes here when something else is to be shown in its place.
 */
export const log = sqliteTable(
  'log',
  { number: integer('number').notNull(), ...changeColumns },
  (table) => [
    primaryKey({ columns: [table.farmId, table.number] }),
    index('log_by_row').on(table.rowId),
  ],
);
