import type { LogEntry } from '@notebook/domain/api/sync';
import { isKeptWhileCited } from '@notebook/domain/rows/deletedRows';
import { holdsOwnWords } from '@notebook/domain/rows/tables';

import { keepJobPhotos } from '../database/jobPhotos';
import { readJobKey, readPartIds, readUnsentOfEntry } from '../database/jobVersions';
import { announceSave, type LocalData } from '../database/localData';
import { readSentVersions } from '../database/log';
import { mayWrite } from '../database/mayWrite';
import { followPlotsBack } from '../database/plots/followers';
import { isFarmLost } from '../database/queries/farmSyncs';
import { readRows } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import { writeChange } from '../database/saveRow';
import type { OutboxChange } from '../database/tables/outbox';
import { inTransaction } from '../database/transaction';
import { readUnsentVersions } from '../database/versions';
import { removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import { dropOthersVersions } from './settleOutbox';
import { fromSaveOf, keepJob } from './stuckJobs';

// What the user can decide about a change that is stuck.

/** Puts the change, or its whole job, on top of the server's version that the user saw beside it. */
export function keepOverServers(
  local: LocalData,
  change: OutboxChange,
  seen: LogEntry | null,
): void {
  const job = readJobKey(local.db, change);
  if (job === null) return sendAsOwn(local, [change], { baseRevision: seen?.revision ?? null });

  inTransaction(local.db, () => keepJob(local, job));
  announceSave(local);
}

/** A campaign's change waits for its editor, whose role may allow what this user's does not. */
export function isAdoptable({ obstacle, table }: OutboxChange): boolean {
  return obstacle?.kind === 'unclaimed' && !holdsOwnWords(table) && table !== 'campaigns';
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
  const underOwnEdits = changes.filter((change) => liesUnderOwnEdit(local, change, changes));
  const jobs = changes
    .flatMap((change) => readJobKey(db, change) ?? [])
    .map((job) => ({ ...job, partIds: readPartIds(db, job) }));

  inTransaction(db, () => {
    for (const change of underOwnEdits) dropOthersVersions(local, change);
    const rest = changes.filter((change) => !underOwnEdits.includes(change));
    for (const change of rest.flatMap((change) => withThoseHeldBack(db, change))) {
      removeChange(db, change);
      if (isFarmLost(db, change.farmId)) continue;
      rebuildRow(db, change);
      keepForCitations(local, change);
    }
    for (const { farmId, partIds } of jobs) keepJobPhotos(local, farmId, partIds);
    followPlotsBack(local, plots);
  });
  announceSave(local);
}

/** Giving up another person's change is no reason to lose what this user saved on top of it. */
function liesUnderOwnEdit(
  { db, userId }: LocalData,
  change: OutboxChange,
  discarded: OutboxChange[],
): boolean {
  const stays = ({ editorId, revision }: OutboxChange) =>
    editorId === userId && discarded.every((other) => other.revision !== revision);
  return isAdoptable(change) && readUnsentOfEntry(db, change).some(stays);
}

/** The server may have taken records that cite a new plot which it refused. Deleted, it still has a name. */
function keepForCitations(local: LocalData, change: OutboxChange): void {
  const { table, farmId, rowId, body, baseRevision, deleted, obstacle } = change;
  const isNew = baseRevision === null && !deleted;
  const wasInClosedCampaign = obstacle?.kind === 'refused' && obstacle.reason === 'campaign-closed';
  if (!isNew || !wasInClosedCampaign || !isKeptWhileCited(table)) return;

  const versionsLeft = [
    ...readSentVersions(local.db, change),
    ...readUnsentVersions(local.db, change),
  ];
  if (versionsLeft.length === 0 && mayWrite(local, farmId, table))
    writeChange(local, table, { farmId, id: rowId, body, deleted: true });
}

/** Left alone, they would send another person's words under this user's name, or half of a job. */
function withThoseHeldBack(db: Database, change: OutboxChange): OutboxChange[] {
  if (change.obstacle?.kind !== 'unclaimed' && readJobKey(db, change) === null) return [change];
  return fromSaveOf(change, readUnsentOfEntry(db, change));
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
