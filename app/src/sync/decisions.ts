import type { LogEntry } from '@notebook/domain/api/sync';

import { announceSave, type Notebook } from '../database/notebook';
import { isFarmLost } from '../database/queries/farmSyncs';
import { showRow } from '../database/showRow';
import type { OutboxChange } from '../database/tables/outbox';
import { inTransaction } from '../database/transaction';
import { removeChange, updateChange } from './outboxChanges';

// What the user can decide about a change that is stuck.

/** Puts the change on top of the server's version that the user saw beside it. */
export function keepOverServers(
  notebook: Notebook,
  change: OutboxChange,
  seen: LogEntry | null,
): void {
  sendAgain(notebook, [change], { baseRevision: seen?.revision ?? null });
}

/** Sends other people's changes, which a restore undid, as this user's own. */
export function adoptChanges(notebook: Notebook, changes: OutboxChange[]): void {
  sendAgain(notebook, changes, { editorId: notebook.userId });
}

export function discardChanges(notebook: Notebook, changes: OutboxChange[]): void {
  const { db } = notebook;
  inTransaction(db, () => {
    for (const change of changes) {
      removeChange(db, change);
      if (!isFarmLost(db, change.farmId)) showRow(db, change);
    }
  });
  announceSave(notebook);
}

function sendAgain(
  notebook: Notebook,
  changes: OutboxChange[],
  edits: Partial<OutboxChange>,
): void {
  const { db } = notebook;
  inTransaction(db, () => {
    for (const change of changes) {
      updateChange(db, change, { ...edits, obstacle: null });
      showRow(db, change);
    }
  });
  announceSave(notebook);
}
