import type { LogEntry } from '@notebook/domain/api/sync';
import { type SentRow, type TableName, tableNames } from '@notebook/domain/rows/tables';
import { groupBy } from '@notebook/domain/values/groupBy';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { log } from './tables/log';
import { rowTables } from './tables/rows';
import { readUnsentVersions, type RowKey, type Version } from './versions';
import { type StoredRow, writeRowsOfPage } from './writeRows';

// The phone's copy of each farm's log. Most rows are never edited, so the entry that created a row
// is stored only as that row, with its `entryNumber`. That spares a first sync writing each twice.

/** Stores pulled entries, and answers with one for each row that must now be rebuilt. */
export function addToLog(
  db: Database,
  farmId: string,
  entries: LogEntry[],
  unsentRowIds: Set<string>,
): LogEntry[] {
  const isOnlyVersion = (entry: LogEntry) =>
    entry.baseRevision === null && !entry.restoredBy && !unsentRowIds.has(entry.rowId);

  const created = [...groupBy(entries.filter(isOnlyVersion), (entry) => entry.table)];
  writeRowsOfPage(db, farmId, new Map(created.map(([table, some]) => [table, some.map(rowOf)])));

  const others = entries.filter((entry) => !isOnlyVersion(entry));
  for (const entry of others)
    db.insert(log)
      .values({ ...entry, farmId })
      .run();
  return [...new Map(others.map((entry) => [`${entry.table} ${entry.rowId}`, entry])).values()];
}

function rowOf(entry: LogEntry): StoredRow {
  return {
    id: entry.rowId,
    revision: entry.revision,
    serial: entry.serial,
    authorId: entry.authorId,
    updatedAt: entry.updatedAt,
    deleted: entry.deleted,
    body: entry.body,
    syncState: 'synced',
    entryNumber: entry.number,
  };
}

/** Call it before writing over a row, which may hold the only copy of its first entry. */
export function keepFirstEntry(db: Database, { table, rowId }: RowKey): void {
  moveEntriesToLog(db, table, eq(rowTables[table].id, rowId));
}

/** What the server has applied to a row, oldest first. */
export function readSentVersions(
  db: Database,
  { table, rowId }: RowKey,
): (Version & { number: number })[] {
  const [row] = db.select().from(rowTables[table]).where(eq(rowTables[table].id, rowId)).all();
  if (row !== undefined && row.entryNumber !== null) {
    return [
      { ...row, table, rowId, baseRevision: null, editorId: row.authorId, number: row.entryNumber },
    ];
  }

  const isOfRow = and(eq(log.rowId, rowId), eq(log.table, table));
  return db.select().from(log).where(isOfRow).orderBy(log.number).all();
}

/** Who has changed a row after that revision, sent or not. With no such revision, whoever has. */
export function readEditorsSince(db: Database, key: RowKey, revision: string | null): string[] {
  const versions = [...readSentVersions(db, key), ...readUnsentVersions(db, key)];
  const position = versions.findIndex((version) => version.revision === revision);
  return versions.slice(position + 1).map(({ editorId }) => editorId);
}

/** Every entry of some tables, oldest first, each as the row that it made or deleted. */
export function readSentRows<Table extends TableName>(
  db: Database,
  farmId: string,
  names: readonly Table[],
): SentRow<Table>[] {
  const entries = names.flatMap((name) => {
    const table = rowTables[name];
    const logged = db
      .select()
      .from(log)
      .where(and(eq(log.farmId, farmId), eq(log.table, name)))
      .all();
    const neverEdited = db
      .select()
      .from(table)
      .where(and(eq(table.farmId, farmId), isNotNull(table.entryNumber)))
      .all();
    return [
      ...logged.map((entry) => ({ ...entry, id: entry.rowId, authorId: entry.editorId })),
      ...neverEdited.map((row) => ({ ...row, table: name, number: row.entryNumber ?? 0 })),
    ];
  });

  return entries
    .sort((one, other) => one.number - other.number)
    .map(({ table, deleted, body, id, revision, serial, authorId, updatedAt }) => {
      const row = {
        ...body,
        id,
        farmId,
        revision,
        serial,
        authorId,
        updatedAt,
        syncState: 'synced',
      };
      // The server checked the body against its table's shape.
      return { table, row, deleted } as SentRow<Table>;
    });
}

/** Makes every entry an unsent change again, in order, before those that already wait. */
export function moveLogToOutbox(db: Database, farmId: string): void {
  for (const name of tableNames) {
    const table = rowTables[name];
    moveEntriesToLog(db, name, eq(table.farmId, farmId));
    db.update(table)
      .set({ syncState: 'local' })
      .where(and(eq(table.farmId, farmId), eq(table.syncState, 'synced')))
      .run();
  }

  const columns = sql.raw(
    'farm_id, revision, base_revision, table_name, row_id, body, deleted, updated_at, editor_id, serial',
  );
  const front = sql`(SELECT coalesce(min(position), 0) FROM outbox)`;
  db.run(sql`
    INSERT INTO outbox (position, replayed, ${columns})
    SELECT ${front} - row_number() OVER (ORDER BY number DESC), 1, ${columns}
    FROM log WHERE farm_id = ${farmId}`);
  db.delete(log).where(eq(log.farmId, farmId)).run();
}

function moveEntriesToLog(db: Database, name: TableName, where: SQL): void {
  const table = rowTables[name];
  const holdsEntry = and(where, isNotNull(table.entryNumber));
  db.run(sql`
    INSERT INTO log
      (number, farm_id, revision, table_name, row_id, body, deleted, updated_at, editor_id, serial)
    SELECT entry_number, farm_id, revision, ${name}, id, body, deleted, updated_at, author_id, serial
    FROM ${table} WHERE ${holdsEntry}`);
  db.update(table).set({ entryNumber: null }).where(holdsEntry).run();
}
