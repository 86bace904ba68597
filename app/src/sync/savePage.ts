import type { LogEntry, LogPage } from '@notebook/domain/api/sync';
import { and, eq } from 'drizzle-orm';

import { isAmong } from '../database/isAmong';
import { writeFarmSync } from '../database/queries/farmSyncs';
import { rebuildRow } from '../database/rebuildRow';
import { log } from '../database/tables/log';
import { outbox } from '../database/tables/outbox';
import { writeRow } from '../database/writeRow';
import type { Database } from '../services/databases';
import { regainFarm } from './lostFarms';

/** Keeps every entry, even that of a row which goes on showing a change from the outbox. */
export function savePage(db: Database, farmId: string, { entries, cursor }: LogPage): void {
  const unsentRowIds = takeOutOfOutbox(db, farmId, entries);

  for (const entry of entries) {
    const isAllThereIs = entry.baseRevision === null && !unsentRowIds.has(entry.rowId);
    if (isAllThereIs) {
      const { serial, authorId, number: entryNumber } = entry;
      writeRow(db, { ...entry, farmId }, { serial, authorId, entryNumber, syncState: 'synced' });
    } else {
      db.insert(log)
        .values({ ...entry, farmId })
        .run();
      rebuildRow(db, entry);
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
