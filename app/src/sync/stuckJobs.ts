import { groupBySave, revisionIn, saveIdOf } from '@notebook/domain/rows/revisions';

import { keepJobPhotos } from '../database/jobPhotos';
import {
  type JobKey,
  lastOfEachRow,
  readJobKey,
  readPartIds,
  readSentOfJob,
  readUnsentOfJob,
} from '../database/jobVersions';
import type { LocalData } from '../database/localData';
import { rebuildRow } from '../database/rebuildRow';
import type { Obstacle, OutboxChange } from '../database/tables/outbox';
import type { RowKey, Version } from '../database/versions';
import { appendChange, removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import { saysTheSame } from './saysTheSame';

// A job that cannot be sent waits as one save, which holds the whole of this phone's version.

/** The job's last save takes in the failed one. Answers with the revisions whose results that outdates. */
export function noteObstacleOfJob(
  local: LocalData,
  job: JobKey,
  change: OutboxChange,
  obstacle: Obstacle,
): string[] {
  const { db } = local;
  const saves = groupBySave(fromSaveOf(change, readUnsentOfJob(db, job)));
  const earlier = saves.slice(0, -1).flat();

  if (earlier.length === 0) updateChange(db, change, { obstacle });
  // A save in between might share no row with the server's version, and be applied beside it.
  for (const { revision } of earlier) {
    const unsent = readUnsentOfJob(db, job);
    const [member, ...later] = unsent.slice(unsent.findIndex((one) => one.revision === revision));
    if (member) foldIntoLater(local, member, later);
  }

  rebuildRow(db, change);
  return earlier.length === 0 ? [] : saves.flat().map(({ revision }) => revision);
}

/** The change's own save, and those after it. */
export function fromSaveOf(change: OutboxChange, unsent: OutboxChange[]): OutboxChange[] {
  const saveId = saveIdOf(change.revision);
  const start = unsent.findIndex(({ revision }) => saveIdOf(revision) === saveId);
  return start < 0 ? [] : unsent.slice(start);
}

/** Gives up a change for the last save of its job, which takes the row over unless a later change has it. */
export function foldIntoLater(local: LocalData, change: OutboxChange, later: OutboxChange[]): void {
  const last = later.at(-1);
  removeChange(local.db, change);
  if (last !== undefined && later.every(({ rowId }) => rowId !== change.rowId))
    addToSave(local, last, change);
  else rebuildRow(local.db, change);
}

/** Call it with the pull that brings these rows, since the push that follows may not get through. */
export function completeJobs(local: LocalData, pulled: RowKey[]): void {
  const jobs = pulled.flatMap((row) => readJobKey(local.db, row) ?? []);
  for (const job of new Map(jobs.map((job) => [job.jobId, job])).values()) {
    dropRestOfReturnedSave(local.db, job);
    completeSave(local, job);
  }
}

/** After a restore, another phone may bring a waiting save back without the rows that it gained here. */
function dropRestOfReturnedSave(db: Database, job: JobKey): void {
  const sentSaveIds = new Set(readSentOfJob(db, job).map(({ revision }) => saveIdOf(revision)));
  for (const change of readUnsentOfJob(db, job)) {
    if (change.obstacle === null || !sentSaveIds.has(saveIdOf(change.revision))) continue;
    removeChange(db, change);
    rebuildRow(db, change);
  }
}

/**
 * Adds the rows that the last save lacks, as they were before the version that it clashes with. A part
 * that only that version has is added as deleted. So the phone never shows a mixture of the two.
 */
function completeSave(local: LocalData, job: JobKey): void {
  const { db } = local;
  const unsent = readUnsentOfJob(db, job);
  const sent = readSentOfJob(db, job);
  const isRival = ({ rowId, baseRevision }: Version) =>
    unsent.some((mine) => mine.rowId === rowId && mine.baseRevision === baseRevision);
  const saves = groupBySave(sent);
  const fork = saves.findIndex((save) => save.some(isRival));
  const last = unsent.at(-1);
  const clashes = fork >= 0 || unsent.some(({ obstacle }) => obstacle?.kind === 'conflict');
  if (last === undefined || !clashes) return;

  const before = lastOfEachRow(fork < 0 ? sent : saves.slice(0, fork).flat());

  for (const [rowId, theirs] of lastOfEachRow(sent)) {
    const mine = before.get(rowId) ?? { ...theirs, deleted: true };
    // A deleted row is added too, so that two phones which bring a job back meet over it.
    const isShared = mine === theirs && !theirs.deleted;
    if (!isShared && unsent.every((change) => change.rowId !== rowId))
      addToSave(local, last, { ...mine, baseRevision: theirs.revision });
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
    // A row that the server once had may yet come back from another phone.
    return theirs ? saysTheSame(change, theirs) : change.deleted && change.baseRevision === null;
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

function addChange(db: Database, change: OutboxChange): void {
  appendChange(db, change);
  rebuildRow(db, change);
}
