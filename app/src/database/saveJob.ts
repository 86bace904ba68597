import { entryOf, matchParts } from '@notebook/domain/records/job';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { bodyOf } from '@notebook/domain/values/saved';
import isEqual from 'fast-deep-equal';

import type { Database } from '../services/databases';
import { readCampaignRefusing } from './closedCampaigns';
import { changeFarm, type LocalData } from './localData';
import { readJob, readJobId } from './queries/jobs';
import { noPhotoEdits, type PhotoEdits, readPhotos } from './queries/photos';
import { keepPhotos, saveWithPhotos } from './savePhotos';
import { idOfNew, saveRecord } from './saveRecord';
import { deleteRow, type Edit, writeChange } from './saveRow';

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
    return [saveRecord(local, { ...edit, body })];

  const open = openPartsOf(db, former);
  const closed = former.filter((part) => !open.includes(part));
  const placed = placeParts(local, edit, { open, closed });
  const written = placed.filter(({ id }) => !closed.some((part) => part.id === id));
  const removed = open.filter((part) => !placed.some(({ id }) => id === part.id));

  const firstId = former[0]?.id ?? placed[0]?.id;
  const isLinked = firstId !== undefined && closed.length + written.length > 1;
  const link = isLinked ? { jobId: readJobId(db, firstId) ?? firstId } : {};
  const baseOf = basesOf(edit, former);
  const shown = former.flatMap(({ id }) => readPhotos(db, farmId, id));
  const takenOff = shown.filter(({ sha256 }) =>
    shown.some((photo) => photo.sha256 === sha256 && photos.removedIds.includes(photo.id)),
  );

  changeFarm(local, farmId, () => {
    for (const { id, body } of written) {
      const removedIds = takenOff.filter(({ subjectId }) => subjectId === id).map(({ id }) => id);
      saveWithPhotos(local, 'records', {
        farmId,
        id,
        baseRevision: baseOf(id),
        body: { ...entryOf(body), ...link },
        photos: { ...noPhotoEdits, removedIds },
      });
    }
    for (const part of removed) {
      const deletion = { id: part.id, baseRevision: baseOf(part.id), deleted: true };
      writeChange(local, 'records', { farmId, ...deletion, body: bodyOf(part) });
    }
    const kept = [...shown.filter((photo) => !takenOff.includes(photo)), ...photos.added];
    keepPhotos(local, farmId, kept, [...written, ...closed]);
  });
  return placed.map(({ id }) => id);
}

/** Deletes every part that is not in a closed campaign. */
export function deleteJob(local: LocalData, record: FieldRecord): void {
  const { db } = local;
  changeFarm(local, record.farmId, () => {
    for (const part of openPartsOf(db, readJob(db, record.id))) deleteRow(local, 'records', part);
  });
}

/** Those that no closed campaign holds. */
export function openPartsOf(db: Database, parts: FieldRecord[]): FieldRecord[] {
  return parts.filter(
    ({ id, farmId }) =>
      readCampaignRefusing(db, farmId, { table: 'records', rowId: id }, null) === null,
  );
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
