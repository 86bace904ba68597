import type { SyncState } from '@notebook/domain/rows/saved';
import { eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import type { OutboxChange } from './tables/outbox';
import { rowTables, type RowTable } from './tables/rows';
import {
  moveEntriesToLog,
  readSentVersions,
  readUnsentVersions,
  type RowKey,
  type Version,
} from './versions';

/** Makes a row show its last outbox change, or else its last log entry, or else go. */
export function showRow(db: Database, key: RowKey): void {
  const table = rowTables[key.table];
  moveEntriesToLog(db, key.table, eq(table.id, key.rowId));

  const sent = readSentVersions(db, key);
  const unsent = readUnsentVersions(db, key);
  const first = sent[0] ?? unsent[0];
  const last = unsent.at(-1) ?? sent.at(-1);
  if (first === undefined || last === undefined) {
    db.delete(table).where(eq(table.id, key.rowId)).run();
    return;
  }

  const row = {
    ...columnsOf(last),
    serial: first.serial,
    authorId: first.editorId,
    syncState: syncStateOf(unsent),
  };
  db.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
}

type VersionColumns = Omit<RowTable['$inferInsert'], 'authorId' | 'syncState'>;

export function columnsOf(version: Version): VersionColumns {
  const { rowId: id, farmId, revision, updatedAt, deleted, body } = version;
  const date = 'date' in body ? String(body.date) : null;
  const type = 'type' in body ? String(body.type) : null;
  return { id, farmId, revision, updatedAt, deleted, body, date, type };
}

function syncStateOf(unsent: OutboxChange[]): SyncState {
  if (unsent.length === 0) return 'synced';
  return unsent.some(({ obstacle }) => obstacle?.kind === 'conflict') ? 'conflict' : 'local';
}
