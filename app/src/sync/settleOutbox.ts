import type { LogEntry } from '@notebook/domain/api/sync';
import { readMarkerShape } from '@notebook/domain/messages/message';

import { readJobKey, readUnsentOfEntry } from '../database/jobVersions';
import type { LocalData } from '../database/localData';
import { readSentVersions } from '../database/log';
import { readOutbox } from '../database/queries/outbox';
import { rebuildRow } from '../database/rebuildRow';
import type { OutboxChange } from '../database/tables/outbox';
import { removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import { saysTheSame } from './saysTheSame';
import { foldIntoLater, settleJob } from './stuckJobs';

/** After a pull: settles what needs no decision. */
export function settleOutbox(local: LocalData, farmId: string): void {
  for (const change of readOutbox(local.db, farmId)) {
    if (change.obstacle?.kind === 'unclaimed') dropIfOvertaken(local, change);
    if (change.obstacle?.kind !== 'conflict') continue;

    const job = readJobKey(local.db, change);
    if (job) settleJob(local, job);
    else settleIfHarmless(local.db, change, change.obstacle.current);
  }
}

/** The row went on without another person's change. Only their own phone can ask which to keep. */
function dropIfOvertaken(local: LocalData, change: OutboxChange): void {
  const { db, userId } = local;
  const isOvertaken = readSentVersions(db, change).some(
    ({ baseRevision }) => baseRevision === change.baseRevision,
  );
  if (!isOvertaken) return;

  // Last first, so that a change of this user's is passed down from base to base.
  for (const version of readUnsentOfEntry(db, change).reverse()) {
    if (version.editorId === userId) continue;
    const own = readUnsentOfEntry(db, version).filter(({ editorId }) => editorId === userId);
    foldIntoLater(local, version, own);
  }
}

function settleIfHarmless(db: Database, change: OutboxChange, current: LogEntry | null): void {
  // A change gives way only to a version that this phone holds, and could replay after a restore.
  const isHeld = current?.revision === readSentVersions(db, change).at(-1)?.revision;
  if (!isHeld) return;

  if (current !== null && isCoveredBy(change, current)) {
    removeChange(db, change, current.revision);
  } else if (change.table === 'read_markers') {
    updateChange(db, change, { baseRevision: current?.revision ?? null, obstacle: null });
  }
  rebuildRow(db, change);
}

/** Of one user's two phones, the one that has read further is right. */
function isCoveredBy(change: OutboxChange, current: LogEntry): boolean {
  if (change.table !== 'read_markers') return saysTheSame(change, current);
  return (
    readMarkerShape.assert(change.body).upToSerial <=
    readMarkerShape.assert(current.body).upToSerial
  );
}
