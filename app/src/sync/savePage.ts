import type { LogEntry, LogPage } from '@notebook/domain/api/sync';
import { tableNames } from '@notebook/domain/rows/tables';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { isAmong } from '../database/isAmong';
import { writeFarmSync } from '../database/queries/farmSyncs';
import { columnsOf, showRow } from '../database/showRow';
import { log } from '../database/tables/log';
import { outbox } from '../database/tables/outbox';
import { rowTables, type RowTable } from '../database/tables/rows';
import type { Database } from '../services/databases';
import { regainFarm } from './lostFarms';

/** Keeps every entry, even that of a row which goes on showing a change from the outbox. */
export function savePage(db: Database, farmId: string, { entries, cursor }: LogPage): void {
  const unsentRowIds = takeOutOfOutbox(db, farmId, entries);

  for (const entry of entries) {
    const isAllThereIs = entry.baseRevision === null && !unsentRowIds.has(entry.rowId);
    if (isAllThereIs) {
      storeAsRow(db, farmId, entry);
    } else {
      db.insert(log)
        .values({ ...entry, farmId })
        .run();
      showRow(db, entry);
    }
  }

  regainFarm(db, farmId);
  writeFarmSync(db, farmId, { cursor });
}

/** Answers with the rows that still have a change there. */
function takeOutOfOutbox(db: Database, farmId: string, entries: LogEntry[]): Set<string> {
  const isOfFarm = eq(outbox.farmId, farmId);
  const revisions = entries.map(({ revision }) => revision);
  db.delete(outbox)
    .where(and(isOfFarm, isAmong(outbox.revision, revisions)))
    .run();

  const left = db.select({ rowId: outbox.rowId }).from(outbox).where(isOfFarm).all();
  return new Set(left.map(({ rowId }) => rowId));
}

function storeAsRow(db: Database, farmId: string, entry: LogEntry): void {
  const { serial, authorId, number } = entry;
  rowWriters(db)
    .get(entry.table)
    ?.run({ ...columnsOf({ ...entry, farmId }), serial, authorId, number });
}

const rowWriters = preparedOnce(
  (db: Database) => new Map(tableNames.map((name) => [name, prepareWriter(db, rowTables[name])])),
);

function prepareWriter(db: Database, table: RowTable) {
  const value = sql.placeholder;
  const row = {
    farmId: value('farmId'),
    revision: value('revision'),
    serial: value('serial'),
    authorId: value('authorId'),
    updatedAt: value('updatedAt'),
    syncState: 'synced' as const,
    deleted: value('deleted'),
    date: value('date'),
    type: value('type'),
    body: value('body'),
    entryNumber: value('number'),
  };
  const asInserted = Object.entries(getTableColumns(table)).map(([key, { name }]) => [
    key,
    sql.raw(`excluded.${name}`),
  ]);

  return db
    .insert(table)
    .values({ id: value('id'), ...row })
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(asInserted) })
    .prepare();
}
