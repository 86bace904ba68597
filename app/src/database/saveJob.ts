import { entryOf, matchParts } from '@notebook/domain/records/job';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { bodyOf } from '@notebook/domain/values/saved';
import isEqual from 'fast-deep-equal';

import type { Database } from '../services/databases';
import { keepJobPhotos } from './jobPhotos';
import { readJobKey } from './jobVersions';
import { changeFarm, type LocalData } from './localData';
import { openPartsOf } from './openParts';
import { removeDraftsOfRow } from './queries/drafts';
import { readJob } from './queries/jobs';
import { type PhotoEdits, readPhotos } from './queries/photos';
import { readRows } from './readRows';
import { withRemoved } from './savePhotos';
import { idOfNew, type RecordEdit, saveRecord } from './saveRecord';
import { deleteRow, type Edit, editOf, type RowChange, saveRow, writeTogether } from './saveRow';
import { readStandingBody } from './standingRows';

/** `id` is any record of the job that is being edited. */
export type JobEdit = Omit<Edit<RecordBody>, 'body'> & { parts: RecordBody[]; photos: PhotoEdits };

type PlacedPart = { id: string; body: RecordBody };

/**
 * Saves a job's records in one transaction, and returns the id of each. Those in a closed campaign
 * stay as they are, whether `parts` repeats them or leaves them out.
 *
 * Every other part is written, changed or not, so that two edits of one job always meet as a conflict.
 */
export function saveJob(local: LocalData, edit: JobEdit): string[] {
  const { db } = local;
  const { farmId, photos } = edit;
  const former = readJob(db, edit.id);
  const [body, ...otherParts] = edit.parts;
  const wasOrdinary = former.every(({ id, jobId }) => id === edit.id && jobId === undefined);
  if (body !== undefined && otherParts.length === 0 && wasOrdinary)
    return [saveRecord(local, { ...edit, body: entryOf(body) })];

  const open = openPartsOf(db, former);
  const closed = former.filter((part) => !open.includes(part));
  const placed = placeParts(local, edit, { open, closed });
  const added = placed.filter((part) => !isIn(former, part));
  const kept = placed.filter((part) => isIn(open, part));
  const removed = open.filter((part) => !isIn(placed, part));
  // Two phones that apply one recommendation share that part's id, and so make the same job.
  const derived = placed.filter(({ id, body }) => id === idOfNew(db, body));
  const [first] = [...former, ...derived, ...placed];
  if (first === undefined) return [];

  const jobId = readJobKey(db, { table: 'records', rowId: first.id })?.jobId ?? first.id;
  const isLinked = [...closed, ...added, ...kept].some(({ id }) => id !== jobId);
  const baseOf = basesOf(edit, former);
  const removedPhotosOf = photosRemovedFrom(db, former, photos);

  function changeOf({ id, body }: PlacedPart, deleted: boolean): RowChange {
    const linked = isLinked || deleted ? { ...entryOf(body), jobId } : entryOf(body);
    return {
      farmId,
      id,
      baseRevision: baseOf(id),
      body: withRemoved(linked, removedPhotosOf(id)),
      deleted,
    };
  }

  changeFarm(local, farmId, () => {
    // Kept rows go last: a phone that has pulled only some of this save is then behind on one of its own.
    writeTogether(local, [
      ...added.map((part) => changeOf(part, false)),
      ...removed.map((part) => changeOf({ id: part.id, body: bodyOf(part) }, true)),
      // With no open part, only the closed ones tie this save to the version that it was made on.
      ...closed.flatMap((part) =>
        open.length > 0 ? takeBackRefused(db, part) : asItStands(db, part),
      ),
      ...kept.map((part) => changeOf(part, false)),
    ]);
    const subjectId = ([...kept, ...added][0] ?? first).id;
    for (const photo of photos.added)
      saveRow(local, 'photos', { farmId, body: { ...photo, subjectTable: 'records', subjectId } });
    if (removed.length > 0)
      keepJobPhotos(
        local,
        farmId,
        [...former, ...added].map(({ id }) => id),
      );
  });
  return placed.map(({ id }) => id);
}

/** Saves one part that was edited in its own type's form, and leaves the job's others as they are. */
export function savePart(local: LocalData, { body, ...edit }: RecordEdit & { id: string }): string {
  const parts = readJob(local.db, edit.id).map((part) =>
    part.id === edit.id ? body : bodyOf(part),
  );
  saveJob(local, { ...edit, parts: parts.includes(body) ? parts : [...parts, body] });
  return edit.id;
}

/** Deletes every part that is not in a closed campaign, and any unfinished edit. */
export function deleteJob(local: LocalData, record: FieldRecord): void {
  const { db } = local;
  const parts = readJob(db, record.id);
  const open = openPartsOf(db, parts);
  // With no open part, `deleteRow` names the closed campaign.
  if (parts.length < 2 || open.length === 0) return deleteRow(local, 'records', record);

  const changes = parts.flatMap((part) =>
    open.includes(part) ? { ...editOf(part), deleted: true } : takeBackRefused(db, part),
  );
  changeFarm(local, record.farmId, () => {
    writeTogether(local, changes);
    for (const { id } of parts) removeDraftsOfRow(db, 'records', id);
  });
}

function isIn(rows: { id: string }[], row: { id: string }): boolean {
  return rows.some(({ id }) => id === row.id);
}

/** Gives each part its row. */
function placeParts(
  { db, randomId }: LocalData,
  { id: editedId, parts }: JobEdit,
  { open, closed }: Record<'open' | 'closed', FieldRecord[]>,
): PlacedPart[] {
  const closedTwinOf = (body: RecordBody) =>
    closed.find((part) => isEqual(entryOf(bodyOf(part)), entryOf(body)));
  const others = parts.filter((body) => closedTwinOf(body) === undefined);
  const matches = matchParts(open, others);
  // One row always stays, through which the job is known to be the same.
  if (!matches.some(Boolean)) matches[0] = open[0];
  const taken = new Set([...open, ...closed].map(({ id }) => id));

  return parts.map((body) => {
    const row = closedTwinOf(body) ?? matches.shift();
    const wanted = (taken.size === 0 ? editedId : undefined) ?? idOfNew(db, body);
    const id = row?.id ?? (wanted === undefined || taken.has(wanted) ? randomId() : wanted);
    taken.add(id);
    return { id, body };
  });
}

/** A form that was opened on an older version of the job saves over that one, and so meets a conflict. */
function basesOf(
  { id: editedId, baseRevision = null }: JobEdit,
  former: FieldRecord[],
): (id: string) => string | null {
  const isUpToDate = former.some(({ revision }) => revision === baseRevision);
  return (id) => {
    const row = former.find((part) => part.id === id);
    if (row === undefined) return id === editedId ? baseRevision : null;
    return isUpToDate ? row.revision : baseRevision;
  };
}

/** A picture that is taken off the job goes from every part that shows it. */
function photosRemovedFrom(
  db: Database,
  former: FieldRecord[],
  { removedIds }: PhotoEdits,
): (partId: string) => string[] {
  const files = readRows(db, 'photos', removedIds).map(({ sha256 }) => sha256);
  return (partId) => {
    const part = former.find(({ id }) => id === partId);
    if (part === undefined) return [];
    const takenOff = readPhotos(db, part.farmId, partId).filter(({ sha256 }) =>
      files.includes(sha256),
    );
    return [...(part.removedPhotoIds ?? []), ...takenOff.map(({ id }) => id)];
  };
}

/** An edit that a closed campaign refused would hold back the job's open parts too. */
function takeBackRefused(db: Database, part: FieldRecord): RowChange[] {
  return asItStands(db, part).filter(({ body }) => !isEqual(body, bodyOf(part)));
}

function asItStands(db: Database, part: FieldRecord): RowChange[] {
  const body = readStandingBody(db, 'records', part.id);
  return body === null ? [] : [{ ...editOf(part), body, deleted: false }];
}
