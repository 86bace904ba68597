import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { ofOneFarm } from './farmStates';

/** Every change that was applied, in each farm's own order. */
export const log = sqliteTable(
  'log',
  {
    ...ofOneFarm,
    number: integer('number').notNull(),
    /** Random, so that the same number given again after a restore makes another cursor. */
    token: text('token').notNull(),
    revision: text('revision').notNull(),
    serial: integer('serial').notNull(),
    /** A `LogEntry` as JSON, served as it is stored. */
    entry: text('entry').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.farmId, table.number] }),
    uniqueIndex('log_by_revision').on(table.farmId, table.revision),
    index('log_by_serial').on(table.farmId, table.serial),
  ],
);
