import type { TableName } from '@notebook/domain/rows/tables';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ofOneFarm } from './farmStates';

/** Each row as its last log entry left it. */
function rowTable(name: TableName) {
  return sqliteTable(
    name,
    {
      id: text('id').primaryKey(),
      ...ofOneFarm,
      revision: text('revision').notNull(),
      serial: integer('serial').notNull(),
      authorId: text('author_id').notNull(),
      deleted: integer('deleted', { mode: 'boolean' }).notNull(),
      body: text('body', { mode: 'json' }).$type<object>().notNull(),
    },
    (table) => [index(`${name}_by_farm`).on(table.farmId)],
  );
}

export const rowTables = {
  farms: rowTable('farms'),
  plots: rowTable('plots'),
  outlines: rowTable('outlines'),
  plot_groups: rowTable('plot_groups'),
  campaigns: rowTable('campaigns'),
  people: rowTable('people'),
  machines: rowTable('machines'),
  recipes: rowTable('recipes'),
  records: rowTable('records'),
  photos: rowTable('photos'),
  incidents: rowTable('incidents'),
  traps: rowTable('traps'),
  trap_counts: rowTable('trap_counts'),
  messages: rowTable('messages'),
  read_markers: rowTable('read_markers'),
  recommendations: rowTable('recommendations'),
  signatures: rowTable('signatures'),
  purchases: rowTable('purchases'),
  stock_counts: rowTable('stock_counts'),
  papers: rowTable('papers'),
} satisfies Record<TableName, unknown>;

// drizzle-kit makes migrations only for tables that are exported by name.
export const { outlines, plot_groups, recipes, purchases, stock_counts, papers } = rowTables;
export const { farms, plots, campaigns, people, machines, records, photos, incidents } = rowTables;
export const { traps, trap_counts, messages, read_markers, recommendations, signatures } =
  rowTables;
