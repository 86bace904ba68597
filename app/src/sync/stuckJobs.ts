import { groupBySave, revisionIn, saveIdOf } from '@notebook/domain/rows/revisions';

import { keepJobPhotos } from '../database/jobPhotos';
import {
  type JobKey,
  lastOfEachRow,
  readPartIds,
  readSentOfJob,
  readUnsentOfJob,
} from '../database/jobVersions';
import type { LocalData } from '../database/localData';
import { rebuildRow } from '../database/rebuildRow';
import { type Obstacle, outbox, type OutboxChange } from '../database/tables/outbox';
import type { Version } from '../database/versions';
import { removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import { saysTheSame } from './saysTheSame';

// A job that cannot be sent waits as one save, which holds the whole of this phone's version.

/** Answers with the job's later revisions, which now hold the failed save too, to be sent again. */
export function noteObstacleOfJob(
  local: LocalData,
  job: JobKey,
  change: OutboxChange,
  obstacle: Obstacle,
): string[] {
  const { db } = local;
  const [failed = [], ...laterSaves] = groupBySave(fromSaveOf(change, readUnsentOfJob(db, job)));
  const later = laterSaves.flat();

  if (later.length === 0) updateChange(db, change, { obstacle });
  else for (const member of failed) foldIntoLater(local, member, later);
  rebuildRow(db, change);
  return later.map(({ revision }) => revision);
}

/** The change's own save, and those after it. */
export function fromSaveOf(change: OutboxChange, unsent: OutboxChange[]): OutboxChange[] {
  const saveId = saveIdOf(change.revision);
  const start = unsent.findIndex(({ revision }) => saveIdOf(revision) === saveId);
  return start < 0 ? [] : unsent.slice(start);
}

/** Gives up a change for a later save of its job, which takes the row over unless it has it too. */
export function foldIntoLater(local: LocalData, change: OutboxChange, later: OutboxChange[]): void {
  const [next] = later;
  removeChange(local.db, change);
  if (next !== undefined && later.every(({ rowId }) => rowId !== change.rowId))
    addToSave(local, next, change);
  else rebuildRow(local.db, change);
}

/**
 * Adds the rows that the save lacks, as they were before the version that it clashes with. A part
 * that only that version has is added as deleted. So the phone never shows a mixture of the two.
 */
function completeSave(local: LocalData, job: JobKey): void {
  const { db } = local;
  const unsent = readUnsentOfJob(db, job);
  const stuck = unsent.find(({ obstacle }) => obstacle?.kind === 'conflict');
  if (stuck === undefined) return;

  const sent = readSentOfJob(db, job);
  const isRival = ({ rowId, baseRevision }: Version) =>
    unsent.some((mine) => mine.rowId === rowId && mine.baseRevision === baseRevision);
  const saves = groupBySave(sent);
  const fork = saves.findIndex((save) => save.some(isRival));
  const before = lastOfEachRow(fork < 0 ? sent : saves.slice(0, fork).flat());

  for (const [rowId, theirs] of lastOfEachRow(sent)) {
    const mine = before.get(rowId) ?? { ...theirs, deleted: true };
    // A deleted row is added too, so that two phones which bring a job back meet over it.
    const isShared = mine === theirs && !theirs.deleted;
    if (!isShared && unsent.every((change) => change.rowId !== rowId))
      addToSave(local, stuck, { ...mine, baseRevision: theirs.revision });
  }
}

/** After a pull. The same job saved on two phones needs no decision. */
export function settleJob(local: LocalData, job: JobKey): void {
  const { db } = local;
  completeSave(local, job);

  const unsent = readUnsentOfJob(db, job);
  const sent = lastOfEachRow(readSentOfJob(db, job));
  const isAlreadySo = (change: OutboxChange) => {
    const theirs = sent.get(change.rowId);
    return theirs ? saysTheSame(change, theirs) : change.deleted;
  };
  if (!unsent.every(isAlreadySo)) return;

  for (const change of unsent) {
    removeChange(db, change);
    rebuildRow(db, change);
  }
}

/** Saves this phone's version afresh, on top of the server's. */
export function keepJob(local: LocalData, job: JobKey): void {
  const { db, userId } = local;
  completeSave(local, job);

  const unsent = readUnsentOfJob(db, job);
  const sent = lastOfEachRow(readSentOfJob(db, job));
  const saveId = local.randomId();
  for (const change of unsent) removeChange(db, change);
  for (const [index, change] of [...lastOfEachRow(unsent).values()].entries()) {
    const baseRevision = sent.get(change.rowId)?.revision ?? null;
    const afresh = { revision: revisionIn(saveId, index), baseRevision, editorId: userId };
    addChange(db, { ...change, ...afresh, obstacle: null, replayed: false });
  }
  keepJobPhotos(local, job.farmId, readPartIds(db, job));
}

/** `member` is any change of that save. */
function addToSave({ db, randomId }: LocalData, member: OutboxChange, version: Version): void {
  const { rowId, baseRevision, body, deleted, serial } = version;
  const revision = revisionIn(saveIdOf(member.revision), randomId());
  addChange(db, { ...member, revision, rowId, baseRevision, body, deleted, serial });
}

function addChange(db: Database, { position, ...change }: OutboxChange): void {
  db.insert(outbox).values(change).run();
  rebuildRow(db, change);
}
