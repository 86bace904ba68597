import type { PhotoBody, PhotoSubject } from '@notebook/domain/photos/photo';
import type { BodyOf } from '@notebook/domain/rows/tables';

import type { LocalData } from './localData';
import { type PhotoEdits, readPhotos, readPhotoSubject } from './queries/photos';
import { type Edit, saveRow } from './saveRow';
import { inTransaction } from './transaction';

/** Saves a record or an incident with what its form did to its photos, and returns its id. */
export function saveWithPhotos<Table extends PhotoBody['subjectTable']>(
  local: LocalData,
  subjectTable: Table,
  { photos, ...edit }: Edit<BodyOf<Table>> & { photos: PhotoEdits },
): string {
  const { db } = local;
  const before =
    edit.id === undefined ? undefined : readPhotoSubject(db, { subjectTable, subjectId: edit.id });
  const removedIds = [...(before?.body.removedPhotoIds ?? []), ...photos.removedIds];

  return inTransaction(db, () => {
    const subjectId = saveRow(local, subjectTable, {
      ...edit,
      body: withRemoved(edit.body, removedIds),
    });
    for (const photo of photos.added) {
      saveRow(local, 'photos', {
        farmId: edit.farmId,
        body: { subjectTable, subjectId, ...photo },
      });
    }
    return subjectId;
  });
}

/** Adds to a job's first part each of the photos that none of its parts shows. */
export function keepPhotos(
  local: LocalData,
  farmId: string,
  photos: PhotoEdits['added'],
  parts: { id: string }[],
): void {
  const subjectId = parts[0]?.id;
  if (subjectId === undefined || photos.length === 0) return;

  const shown = parts.flatMap(({ id }) => readPhotos(local.db, farmId, id));
  const files = new Set(shown.map(({ sha256 }) => sha256));
  for (const { sha256, width, height } of photos) {
    if (files.has(sha256)) continue;
    files.add(sha256);
    const body = { subjectTable: 'records' as const, subjectId, sha256, width, height };
    saveRow(local, 'photos', { farmId, body });
  }
}

function withRemoved<Body extends PhotoSubject>(body: Body, ids: string[]): Body {
  const edited: Body = { ...body, removedPhotoIds: [...new Set(ids)].sort() };
  if (ids.length === 0) delete edited.removedPhotoIds;
  return edited;
}
