import type { LogEntry, RefusalReason } from '@notebook/domain/api/sync';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { changeColumns } from './changeColumns';

/** Why a change waits. "Unclaimed" is one that a restore undid, and only another person may send. */
export type Obstacle =
  | { kind: 'conflict'; current: LogEntry | null }
  | { kind: 'refused'; reason: RefusalReason }
  | { kind: 'unclaimed' };

/** This phone's changes, in the order made. One leaves only when a pull brings it back. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer('position').primaryKey({ autoIncrement: true }),
    ...changeColumns,
    obstacle: text('obstacle', { mode: 'json' }).$type<Obstacle>(),
    /** The server has applied it once, and a restore may have undone that. */
    replayed: integer('replayed', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('outbox_by_revision').on(table.revision),
    index('outbox_by_farm').on(table.farmId),
    index('outbox_by_row').on(table.rowId),
  ],
);

export type OutboxChange = typeof outbox.$inferSelect;
