import {
  isPhotoShown,
  type Photo,
  type PhotoBody,
  type PhotoSubject,
} from '@notebook/domain/photos/photo';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { selectRows } from '../readRows';
import { asAdded } from '../rowOrder';
import { photos, rowTables } from '../tables/rows';
import { readJob } from './jobs';

/** What a form did to its photos. Not the whole list, which would drop any that a pull brought. */
export type PhotoEdits = {
  added: Pick<PhotoBody, 'sha256' | 'width' | 'height' | 'pdfName'>[];
  removedIds: string[];
  /** The camera or the gallery is open. */
  isPicking: boolean;
};

export const noPhotoEdits: PhotoEdits = { added: [], removedIds: [], isPicking: false };

/** The photos that a record, an incident or a paper shows. */
export function readPhotos(db: Database, farmId: string, subjectId: string | undefined): Photo[] {
  if (subjectId === undefined) return [];
  const where = and(eq(photos.farmId, farmId), eq(bodyField(photos, 'subjectId'), subjectId));
  const taken = selectRows(db, 'photos', { where, orderBy: [asAdded(photos)] });
  const subject = taken[0] && readPhotoSubject(db, taken[0]);
  return taken.filter(({ id }) => isPhotoShown(id, subject));
}

/** The same with those of a job's other parts, each picture once. */
export function readEntryPhotos(
  db: Database,
  farmId: string,
  subjectId: string | undefined,
): Photo[] {
  const parts = readJob(db, subjectId);
  if (parts.length === 0) return readPhotos(db, farmId, subjectId);
  return parts
    .flatMap(({ id }) => readPhotos(db, farmId, id))
    .filter(
      (photo, _, all) =>
        all.find(({ sha256 }) => sha256 === photo.sha256)?.subjectId === photo.subjectId,
    );
}

export function readPhotoSubject(
  db: Database,
  { subjectTable, subjectId }: Pick<PhotoBody, 'subjectTable' | 'subjectId'>,
): { deleted: boolean; body: PhotoSubject } | undefined {
  const table = rowTables[subjectTable];
  return db.select().from(table).where(eq(table.id, subjectId)).all()[0];
}

/** Whether several rows name one file, as when a job's photo has outlived the part that held it. */
export function isPhotoCopy(db: Database, farmId: string, sha256: string): boolean {
  const where = and(eq(photos.farmId, farmId), eq(bodyField(photos, 'sha256'), sha256));
  return selectRows(db, 'photos', { where, limit: 2 }).length > 1;
}
