import type { LogEntry } from '@notebook/domain/api/sync';
import { holdsOwnWords } from '@notebook/domain/rows/tables';

import { announceSave, type LocalData } from '../database/localData';
import { followPlotsBack } from '../database/plots/followers';
import { isFarmLost } from '../database/queries/farmSyncs';
import { readRows } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import { deleteOrphanedPhotos } from '../database/savePhotos';
import type { OutboxChange } from '../database/tables/outbox';
import { inTransaction } from '../database/transaction';
import { readUnsentVersions } from '../database/versions';
import { removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';

// What the user can decide about a change that is stuck.

/** Puts the change on top of the server's version that the user saw beside it. */
export function keepOverServers(
  local: LocalData,
  change: OutboxChange,
  seen: LogEntry | null,
): void {
  sendAsOwn(local, [change], { baseRevision: seen?.revision ?? null });
}

export function isAdoptable({ obstacle, table }: OutboxChange): boolean {
  return obstacle?.kind === 'unclaimed' && !holdsOwnWords(table);
}

/** Sends other people's changes as this user's own, where the server would not take them as theirs. */
export function adoptChanges(local: LocalData, changes: OutboxChange[]): void {
  sendAsOwn(local, changes.filter(isAdoptable));
}

export function discardChanges(local: LocalData, changes: OutboxChange[]): void {
  const { db } = local;
  const plots = readRows(
    db,
    'plots',
    changes.map(({ rowId }) => rowId),
  );
  inTransaction(db, () => {
    for (const change of changes.flatMap((change) => withThoseHeldBack(db, change))) {
      removeChange(db, change);
      if (isFarmLost(db, change.farmId)) continue;
      rebuildRow(db, change);
      deleteOrphanedPhotos(local, change);
    }
    followPlotsBack(local, plots);
  });
  announceSave(local);
}

/** Left alone, they would send another person's words under this user's name. */
function withThoseHeldBack(db: Database, change: OutboxChange): OutboxChange[] {
  if (change.obstacle?.kind !== 'unclaimed') return [change];
  return readUnsentVersions(db, change).filter(({ position }) => position >= change.position);
}

function sendAsOwn(
  local: LocalData,
  changes: OutboxChange[],
  edits: Partial<OutboxChange> = {},
): void {
  const { db } = local;
  inTransaction(db, () => {
    for (const change of changes) {
      updateChange(db, change, { ...edits, editorId: local.userId, obstacle: null });
      rebuildRow(db, change);
    }
  });
  announceSave(local);
}
