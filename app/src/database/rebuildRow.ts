import type { Envelope } from '@notebook/domain/records/envelope';
import type { SyncState } from '@notebook/domain/values/saved';

import type { Database } from '../services/databases';
import { keepFirstEntry, readSentVersions } from './log';
import type { OutboxChange } from './tables/outbox';
import { readUnsentVersions, type RowKey, type Version } from './versions';
import { removeRow, type StoredRow, writeRows } from './writeRows';

/** Rebuilds the row that screens read. An unsent change wins over the server's version. */
export function rebuildRow(db: Database, key: RowKey & { farmId: string }): void {
  keepFirstEntry(db, key);
  const [sent, unsent] = [readSentVersions(db, key), readUnsentVersions(db, key)];
  const row = rowAfter(sent, unsent);
  if (row === null) removeRow(db, key, key.rowId);
  else writeRows(db, key, [{ ...row, jobId: jobIdIn([...sent, ...unsent]) }]);
}

function jobIdIn(versions: { body: Partial<Envelope> }[]): string | undefined {
  return versions.findLast(({ body }) => body.jobId !== undefined)?.body.jobId;
}

/** The row that its versions make, oldest first. Null where it has none. */
export function rowAfter(sent: Version[], unsent: OutboxChange[]): StoredRow | null {
  const first = sent[0] ?? unsent[0];
  const last = unsent.at(-1) ?? sent.at(-1);
  if (first === undefined || last === undefined) return null;

  const { revision, updatedAt, deleted, body } = last;
  const origin = { id: first.rowId, serial: first.serial, authorId: first.editorId };
  return { ...origin, revision, updatedAt, deleted, body, syncState: syncStateOf(unsent) };
}

function syncStateOf(unsent: OutboxChange[]): SyncState {
  if (unsent.length === 0) return 'synced';
  return unsent.some(({ obstacle }) => obstacle?.kind === 'conflict') ? 'conflict' : 'local';
}
