import type { TableName } from '@notebook/domain/rows/tables';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { outbox, type OutboxChange } from './tables/outbox';

export type RowKey = { table: TableName; rowId: string };

/** One table's rows in one farm. */
export type FarmTable = { table: TableName; farmId: string };

/** One state of a row, sent or not. */
export type Version = Omit<OutboxChange, 'position' | 'obstacle' | 'replayed'> & {
  restoredBy?: string | null;
};

/** Oldest first. */
export function readUnsentVersions(db: Database, { table, rowId }: RowKey): OutboxChange[] {
  const isOfRow = and(eq(outbox.rowId, rowId), eq(outbox.table, table));
  return db.select().from(outbox).where(isOfRow).orderBy(outbox.position).all();
}
