import type { ChangeResult } from '@notebook/domain/api/sync';
import { photoShape } from '@notebook/domain/photos/photo';

import { readJobKey, readUnsentOfEntry } from '../database/jobVersions';
import type { LocalData } from '../database/localData';
import { isPhotoCopy } from '../database/queries/photos';
import { noteUnsentPhoto } from '../database/queries/unsentPhotos';
import { rebuildRow } from '../database/rebuildRow';
import type { Obstacle, OutboxChange } from '../database/tables/outbox';
import { readUnsentVersions } from '../database/versions';
import { markApplied, readFollowers, removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import type { SyncContext } from './context';
import { saysTheSame } from './saysTheSame';
import { noteObstacleOfJob } from './stuckJobs';

/** Writes down the server's answers. Gives the revisions that now rest on a new base, to be sent again. */
export function noteResults(
  context: SyncContext,
  batch: OutboxChange[],
  results: ChangeResult[],
): string[] {
  const { db, userId } = context.local;
  const sent = new Map(batch.map((change) => [change.revision, change]));
  const rebased: string[] = [];

  for (const result of results) {
    const change = sent.get(result.revision);
    // The answer to a change that now rests on another base is out of date.
    if (change === undefined || rebased.includes(change.revision)) continue;

    if (result.outcome === 'applied') noteApplied(context, change);
    else if (isLeftToItsEditor(change, result, userId))
      updateChange(db, change, { obstacle: { kind: 'unclaimed' } });
    else if (!followsUnclaimed(db, change))
      rebased.push(...noteObstacle(context.local, change, obstacleIn(result)));
  }
  return rebased;
}

/** The change stays in the outbox, to be replayed if a restore undoes it before a pull brings it back. */
function noteApplied({ local: { db }, photoFiles }: SyncContext, change: OutboxChange): void {
  if (change.table === 'photos' && !change.deleted) {
    const { sha256 } = photoShape.assert(change.body);
    const isOnAnotherPhone =
      photoFiles.uriOf(sha256) === null &&
      (change.replayed || isPhotoCopy(db, change.farmId, sha256));
    if (!isOnAnotherPhone) noteUnsentPhoto(db, { farmId: change.farmId, sha256 });
  }
  if (!change.replayed) markApplied(db, change);
  if (change.obstacle === null) return;

  updateChange(db, change, { obstacle: null });
  rebuildRow(db, change);
}

function isLeftToItsEditor(change: OutboxChange, result: ChangeResult, userId: string): boolean {
  return (
    change.editorId !== userId && result.outcome === 'refused' && result.reason === 'not-allowed'
  );
}

/** Such a change lacks only its base, and goes once that is back. */
function followsUnclaimed(db: Database, change: OutboxChange): boolean {
  return readUnsentOfEntry(db, change).some(
    ({ position, obstacle }) => position < change.position && obstacle?.kind === 'unclaimed',
  );
}

function noteObstacle(local: LocalData, change: OutboxChange, obstacle: Obstacle): string[] {
  const job = readJobKey(local.db, change);
  return job
    ? noteObstacleOfJob(local, job, change, obstacle)
    : noteObstacleOfRow(local.db, change, obstacle);
}

function noteObstacleOfRow(db: Database, change: OutboxChange, obstacle: Obstacle): string[] {
  const followers = readFollowers(db, change);
  const current = obstacle.kind === 'conflict' ? obstacle.current : null;

  if (followers.length === 0) updateChange(db, change, { obstacle });
  else if (current && saysTheSame(change, current)) removeChange(db, change, current.revision);
  else removeChange(db, change);

  rebuildRow(db, change);
  // The server judged the later ones on top of this one, even if it has been discarded since.
  return readUnsentVersions(db, change)
    .filter(({ position }) => position > change.position)
    .map(({ revision }) => revision);
}

function obstacleIn(result: Exclude<ChangeResult, { outcome: 'applied' }>): Obstacle {
  return result.outcome === 'conflict'
    ? { kind: 'conflict', current: result.current }
    : { kind: 'refused', reason: result.reason };
}
