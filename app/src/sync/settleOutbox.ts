import type { LogEntry } from '@notebook/domain/api/sync';
import { readMarkerShape } from '@notebook/domain/messages/message';
import { adviceIn, recommendationShape } from '@notebook/domain/recommendations/recommendation';
import isEqual from 'fast-deep-equal';

import { readJobKey, readUnsentOfEntry } from '../database/jobVersions';
import { announceSave, type LocalData } from '../database/localData';
import { readSentVersions } from '../database/log';
import { readOutbox } from '../database/queries/outbox';
import { rebuildRow } from '../database/rebuildRow';
import type { OutboxChange } from '../database/tables/outbox';
import { removeChange, updateChange } from '../database/writeOutbox';
import { saysTheSame } from './saysTheSame';
import { foldIntoLater, settleJob } from './stuckJobs';

/** After a pull: settles what needs no decision. */
export function settleOutbox(local: LocalData, farmId: string): void {
  for (const change of readOutbox(local.db, farmId)) {
    if (change.obstacle?.kind === 'unclaimed') dropIfOvertaken(local, change);
    if (change.obstacle?.kind !== 'conflict') continue;

    const job = readJobKey(local.db, change);
    if (job) settleJob(local, job);
    else settleIfHarmless(local, change, change.obstacle.current);
  }
}

/** The row went on without another person's change. Only their own phone can ask which to keep. */
function dropIfOvertaken(local: LocalData, change: OutboxChange): void {
  const isOvertaken = readSentVersions(local.db, change).some(
    ({ baseRevision }) => baseRevision === change.baseRevision,
  );
  if (isOvertaken) dropOthersVersions(local, change);
}

/** Of the unsent versions of that row or job, only this user's stay. */
export function dropOthersVersions(local: LocalData, change: OutboxChange): void {
  const { db, userId } = local;
  // Last first, so that a change of this user's is passed down from base to base.
  for (const version of readUnsentOfEntry(db, change).reverse()) {
    if (version.editorId === userId) continue;
    const own = readUnsentOfEntry(db, version).filter(({ editorId }) => editorId === userId);
    foldIntoLater(local, version, own);
  }
}

function settleIfHarmless(local: LocalData, change: OutboxChange, current: LogEntry | null): void {
  const { db } = local;
  // A change gives way only to a version that this phone holds, and could replay after a restore.
  const isHeld = current?.revision === readSentVersions(db, change).at(-1)?.revision;
  if (!isHeld) return;

  if (current !== null && isCoveredBy(change, current)) {
    removeChange(db, change, current.revision);
  } else if (change.table === 'read_markers') {
    updateChange(db, change, { baseRevision: current?.revision ?? null, obstacle: null });
  } else if (current !== null && change.table === 'recommendations') {
    letWithdrawalWin(local, change, current);
  }
  rebuildRow(db, change);
}

/** Whether the farm declined a recommendation no longer matters once it is withdrawn. */
function letWithdrawalWin(local: LocalData, change: OutboxChange, current: LogEntry): void {
  const { db, userId } = local;
  const adviceOf = ({ body }: { body: unknown }) => adviceIn(recommendationShape.assert(body));
  const unsent = readUnsentOfEntry(db, change);
  const areOwnAnswers = unsent.every(
    (version) => version.editorId === userId && isEqual(adviceOf(version), adviceOf(current)),
  );
  if (!areOwnAnswers) return;

  if (current.deleted) {
    // All of them, since an undone decline on top of the withdrawal would bring it back.
    for (const version of unsent) removeChange(db, version);
  } else if (change.deleted) {
    updateChange(db, change, { baseRevision: current.revision, obstacle: null });
    announceSave(local);
  }
}

/** Of one user's two phones, the one that has read further is right. */
function isCoveredBy(change: OutboxChange, current: LogEntry): boolean {
  if (change.table !== 'read_markers') return saysTheSame(change, current);
  return (
    readMarkerShape.assert(change.body).upToSerial <=
    readMarkerShape.assert(current.body).upToSerial
  );
}
