import { treatmentIdOf } from '@notebook/domain/recommendations/recommendation';
import type { RecordBody } from '@notebook/domain/records/record';

import type { Database } from '../services/databases';
import type { LocalData } from './localData';
import type { PhotoEdits } from './queries/photos';
import { isDeleted } from './readRows';
import { saveWithPhotos } from './savePhotos';
import type { Edit } from './saveRow';

export type RecordEdit = Edit<RecordBody> & { photos: PhotoEdits };

/** Saves a record with its photos, and returns its id. */
export function saveRecord(local: LocalData, edit: RecordEdit): string {
  return saveWithPhotos(local, 'records', { ...edit, id: edit.id ?? idOfNew(local.db, edit.body) });
}

/** A recommendation's treatment has a derived id. Any other record gets a random one. */
export function idOfNew(db: Database, body: RecordBody): string | undefined {
  if (body.type !== 'treatment' || body.recommendationId === null) return undefined;
  return readTreatmentIdOf(db, body.recommendationId);
}

/** The id that a recommendation's treatment has, or will have. */
export function readTreatmentIdOf(db: Database, recommendationId: string): string {
  return treatmentIdOf(recommendationId, (id) => isDeleted(db, 'records', id));
}
