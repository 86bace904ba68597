import { treatmentIdOf } from '@notebook/domain/recommendations/recommendation';
import type { RecordBody } from '@notebook/domain/records/record';

import type { Database } from '../services/databases';
import type { LocalData } from './localData';
import { type PhotoEdits, savePhotoEdits } from './queries/photos';
import { isDeleted } from './readRows';
import { type Edit, saveRow } from './saveRow';
import { inTransaction } from './transaction';

export type RecordEdit = Edit<RecordBody> & { photos: PhotoEdits };

/** Saves a record with its photos, and returns its id. */
export function saveRecord(local: LocalData, { photos, ...edit }: RecordEdit): string {
  return inTransaction(local.db, () => {
    const id = saveRow(local, 'records', { ...edit, id: edit.id ?? idOfNew(local.db, edit.body) });
    savePhotoEdits(local, { farmId: edit.farmId, subjectTable: 'records', subjectId: id }, photos);
    return id;
  });
}

/** A recommendation's treatment has a derived id. Any other record gets a random one. */
function idOfNew(db: Database, body: RecordBody): string | undefined {
  if (body.type !== 'treatment' || body.recommendationId === null) return undefined;
  return readTreatmentIdOf(db, body.recommendationId);
}

/** The id that a recommendation's treatment has, or will have. */
export function readTreatmentIdOf(db: Database, recommendationId: string): string {
  return treatmentIdOf(recommendationId, (id) => isDeleted(db, 'records', id));
}
