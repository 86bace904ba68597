import type { LogEntry, LogPage } from '@notebook/domain/api/sync';

import { addToLog } from '../database/log';
import { isFarmPartial, writeFarmSync } from '../database/queries/farmSyncs';
import { areAllInOutbox } from '../database/queries/outbox';
import { rebuildRow } from '../database/rebuildRow';
import { takeOutOfOutbox } from '../database/writeOutbox';
import type { Database } from '../services/databases';

/** Keeps every entry. Answers with those of rows that go on showing a change from the outbox. */
export function savePage(
  db: Database,
  farmId: string,
  { entries, cursor, more }: LogPage,
): LogEntry[] {
  // A page that only brings back what the phone sent, as after a restore, leaves a whole copy whole.
  const isPartial = more && (isFarmPartial(db, farmId) || !areAllInOutbox(db, entries));
  const unsentRowIds = takeOutOfOutbox(db, farmId, entries);

  for (const entry of addToLog(db, farmId, entries, unsentRowIds))
    rebuildRow(db, { ...entry, farmId });
  writeFarmSync(db, farmId, { cursor, isPartial, absence: null });
  return entries.filter(({ rowId }) => unsentRowIds.has(rowId));
}
