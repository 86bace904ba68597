import type { LogEntry } from '@notebook/domain/api/sync';

import { announceSave, type LocalData } from '../database/localData';
import { followPlotsBack } from '../database/plots/followers';
import { isFarmLost } from '../database/queries/farmSyncs';
import { readRows } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import type { OutboxChange } from '../database/tables/outbox';
import { inTransaction } from '../database/transaction';
import { removeChange, updateChange } from '../database/writeOutbox';

// What the user can decide about a change that is stuck.

/** Puts the change on top of the server's version that the user saw beside it. */
export function keepOverServers(
  local: LocalData,
  change: OutboxChange,
  seen: LogEntry | null,
): void {
  sendAgain(local, [change], { baseRevision: seen?.revision ?? null });
}

/** Sends other people's changes, which a restore undid, as this user's own. */
export function adoptChanges(local: LocalData, changes: OutboxChange[]): void {
  sendAgain(local, changes, { editorId: local.userId });
}

export function discardChanges(local: LocalData, changes: OutboxChange[]): void {
  const { db } = local;
  const plots = readRows(
    db,
    'plots',
    changes.map(({ rowId }) => rowId),
  );
  inTransaction(db, () => {
    for (const change of changes) {
      removeChange(db, change);
      if (!isFarmLost(db, change.farmId)) rebuildRow(db, change);
    }
    followPlotsBack(local, plots);
  });
  announceSave(local);
}

function sendAgain(local: LocalData, changes: OutboxChange[], edits: Partial<OutboxChange>): void {
  const { db } = local;
  inTransaction(db, () => {
    for (const change of changes) {
      updateChange(db, change, { ...edits, obstacle: null });
      rebuildRow(db, change);
    }
  });
  announceSave(local);
}
