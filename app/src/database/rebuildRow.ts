import type { SyncState } from '@notebook/domain/values/saved';

import type { Database } from '../services/databases';
import { keepFirstEntry, readSentVersions } from './log';
import type { OutboxChange } from './tables/outbox';
import { readUnsentVersions, type RowKey } from './versions';
import { removeRow, writeRows } from './writeRows';

/** Rebuilds the row that screens read. An unsent change wins over the server's version. */
export function rebuildRow(db: Database, key: RowKey & { farmId: string }): void {
  keepFirstEntry(db, key);
  const sent = readSentVersions(db, key);
  const unsent = readUnsentVersions(db, key);
  const first = sent[0] ?? unsent[0];
  const last = unsent.at(-1) ?? sent.at(-1);
  if (first === undefined || last === undefined) return removeRow(db, key, key.rowId);

  const { revision, updatedAt, deleted, body } = last;
  const origin = { id: key.rowId, serial: first.serial, authorId: first.editorId };
  writeRows(db, key, [
    { ...origin, revision, updatedAt, deleted, body, syncState: syncStateOf(unsent) },
  ]);
}

function syncStateOf(unsent: OutboxChange[]): SyncState {
  if (unsent.length === 0) return 'synced';
  return unsent.some(({ obstacle }) => obstacle?.kind === 'conflict') ? 'conflict' : 'local';
}
