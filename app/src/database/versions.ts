import type { TableName } from '@notebook/domain/rows/tables';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { log } from './tables/log';
import { outbox, type OutboxChange } from './tables/outbox';
import { rowTables } from './tables/rows';

export type RowKey = { table: TableName; rowId: string };

/** One state of a row, sent or not. */
export type Version = Omit<OutboxChange, 'position' | 'obstacle'>;

/** Gives the log the entries that only these rows hold, so that the rows can be written over. */
export function moveEntriesToLog(db: Database, name: TableName, where: SQL): void {
  const table = rowTables[name];
  const holdsEntry = and(where, isNotNull(table.entryNumber));

  db.run(sql`
    INSERT INTO log
      (number, farm_id, revision, table_name, row_id, body, deleted, updated_at, editor_id, serial)
    SELECT entry_number, farm_id, revision, ${name}, id, body, deleted, updated_at, author_id, serial
    FROM ${table} WHERE ${holdsEntry}`);
  db.update(table).set({ entryNumber: null }).where(holdsEntry).run();
}

/** What the server has applied to a row, oldest first. */
export function readSentVersions(db: Database, { table, rowId }: RowKey): Version[] {
  const [row] = db.select().from(rowTables[table]).where(eq(rowTables[table].id, rowId)).all();
  if (row !== undefined && row.entryNumber !== null) {
    return [{ ...row, table, rowId, baseRevision: null, editorId: row.authorId }];
  }

  const isOfRow = and(eq(log.rowId, rowId), eq(log.table, table));
  return db.select().from(log).where(isOfRow).orderBy(log.number).all();
}

/** Oldest first. */
export function readUnsentVersions(db: Database, { table, rowId }: RowKey): OutboxChange[] {
  const isOfRow = and(eq(outbox.rowId, rowId), eq(outbox.table, table));
  return db.select().from(outbox).where(isOfRow).orderBy(outbox.position).all();
}
