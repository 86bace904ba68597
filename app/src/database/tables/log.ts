import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { changeColumns } from './changeColumns';

/** The entries of rows that have more than one version. See `database/log.ts`. */
export const log = sqliteTable(
  'log',
  { number: integer('number').notNull(), ...changeColumns, restoredBy: text('restored_by') },
  (table) => [
    primaryKey({ columns: [table.farmId, table.number] }),
    index('log_by_row').on(table.rowId),
  ],
);
