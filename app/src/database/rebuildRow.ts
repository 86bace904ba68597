import type { SyncState } from '@notebook/domain/values/saved';
import { eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import type { OutboxChange } from './tables/outbox';
import { rowTables } from './tables/rows';
import { moveEntriesToLog, readSentVersions, readUnsentVersions, type RowKey } from './versions';
import { writeRow } from './writeRow';

/** Rebuilds the row that screens read. An unsent change wins over the server's version. */
export function rebuildRow(db: Database, key: RowKey): void {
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

  writeRow(db, last, {
    serial: first.serial,
    authorId: first.editorId,
    syncState: syncStateOf(unsent),
    entryNumber: null,
  });
}

function syncStateOf(unsent: OutboxChange[]): SyncState {
  if (unsent.length === 0) return 'synced';
  return unsent.some(({ obstacle }) => obstacle?.kind === 'conflict') ? 'conflict' : 'local';
}
