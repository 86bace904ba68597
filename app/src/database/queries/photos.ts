import type { Photo, PhotoBody } from '@notebook/domain/photos/photo';
import type { RowOf } from '@notebook/domain/rows/tables';
import { and, asc, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import type { LocalData } from '../localData';
import { readRows, selectRows } from '../readRows';
import { deleteRow, saveRow } from '../saveRow';
import { photos } from '../tables/rows';
import { inTransaction } from '../transaction';

type PhotoSubject = { farmId: string } & Pick<PhotoBody, 'subjectTable' | 'subjectId'>;

/** What a form did to its photos. Not the whole list, which would drop any that a pull brought. */
export type PhotoEdits = {
  added: Pick<PhotoBody, 'sha256' | 'width' | 'height'>[];
  removedIds: string[];
  /** The camera or the gallery is open. */
  isPicking: boolean;
};

export const noPhotoEdits: PhotoEdits = { added: [], removedIds: [], isPicking: false };

export function readPhotos(db: Database, farmId: string, subjectId: string | undefined): Photo[] {
  if (subjectId === undefined) return [];

  const where = and(eq(photos.farmId, farmId), eq(bodyField(photos, 'subjectId'), subjectId));
  return selectRows(db, 'photos', { where, orderBy: [asc(photos.updatedAt)] });
}

export function deleteWithPhotos<Table extends PhotoBody['subjectTable']>(
  local: LocalData,
  table: Table,
  row: RowOf<Table>,
): void {
  inTransaction(local.db, () => {
    for (const photo of readPhotos(local.db, row.farmId, row.id)) deleteRow(local, 'photos', photo);
    deleteRow(local, table, row);
  });
}

export function savePhotoEdits(
  local: LocalData,
  { farmId, ...subject }: PhotoSubject,
  edits: PhotoEdits,
): void {
  for (const photo of readRows(local.db, 'photos', edits.removedIds))
    deleteRow(local, 'photos', photo);
  for (const photo of edits.added) {
    saveRow(local, 'photos', { farmId, body: { ...subject, ...photo } });
  }
}
