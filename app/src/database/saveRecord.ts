import type { RecordBody } from '@notebook/domain/records/record';

import type { LocalData } from './localData';
import { type PhotoEdits, savePhotoEdits } from './queries/photos';
import { type Edit, saveRow } from './saveRow';
import { inTransaction } from './transaction';

export type RecordEdit = Edit<RecordBody> & { photos: PhotoEdits };

/** Saves a record with its photos, and returns its id. */
export function saveRecord(local: LocalData, { photos, ...edit }: RecordEdit): string {
  return inTransaction(local.db, () => {
    const id = saveRow(local, 'records', edit);
    savePhotoEdits(local, { farmId: edit.farmId, subjectTable: 'records', subjectId: id }, photos);
    return id;
  });
}
