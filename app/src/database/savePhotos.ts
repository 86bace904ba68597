import type { PhotoBody, PhotoSubject } from '@notebook/domain/photos/photo';
import type { BodyOf } from '@notebook/domain/rows/tables';

import type { LocalData } from './localData';
import { type PhotoEdits, readPhotoSubject } from './queries/photos';
import { type Edit, saveRow } from './saveRow';
import { inTransaction } from './transaction';

/** Saves a record, an incident or a paper with what its form did to its photos, and returns its id. */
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

export function withRemoved<Body extends PhotoSubject>(body: Body, ids: string[]): Body {
  const edited: Body = { ...body, removedPhotoIds: [...new Set(ids)].sort() };
  if (ids.length === 0) delete edited.removedPhotoIds;
  return edited;
}
