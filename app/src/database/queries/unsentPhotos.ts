import { isPhotoShown, type Photo } from '@notebook/domain/photos/photo';
import { and, eq, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isAmong } from '../isAmong';
import { selectRows } from '../readRows';
import { photos } from '../tables/rows';
import { type UnsentPhoto, unsentPhotos } from '../tables/unsentPhotos';
import { isOfLostFarm } from './farmSyncs';
import { readPhotoSubject } from './photos';

type PhotoKey = Pick<UnsentPhoto, 'farmId' | 'sha256'>;

export function noteUnsentPhoto(db: Database, photo: PhotoKey): void {
  db.insert(unsentPhotos).values(photo).onConflictDoNothing().run();
}

/** Those that have failed come last, so that they hold up no other. */
export function readUnsentPhotos(db: Database): UnsentPhoto[] {
  return db
    .select()
    .from(unsentPhotos)
    .orderBy(unsentPhotos.failures, sql`rowid`)
    .all();
}

/** The files that count as work to send: of one farm, or of all. */
export function isPhotoWaiting(farmId: string | undefined): SQL | undefined {
  return and(
    eq(unsentPhotos.hidden, false),
    farmId === undefined ? undefined : eq(unsentPhotos.farmId, farmId),
  );
}

/** Those of them that something other than the signal stops. */
export function isPhotoStuck(farmId: string | undefined): SQL | undefined {
  return and(
    isPhotoWaiting(farmId),
    or(isNotNull(unsentPhotos.obstacle), isOfLostFarm(unsentPhotos.farmId)),
  );
}

export function readStuckPhotos(db: Database, farmId?: string): UnsentPhoto[] {
  return db.select().from(unsentPhotos).where(isPhotoStuck(farmId)).all();
}

/** The ids of the records and incidents with a photo whose row or file has not been sent. */
export function readSubjectsOfUnsentPhotos(db: Database, farmId: string): Set<string> {
  const files = db
    .select({ sha256: unsentPhotos.sha256 })
    .from(unsentPhotos)
    .where(isPhotoWaiting(farmId));
  const isUnsent = or(ne(photos.syncState, 'synced'), inArray(bodyField(photos, 'sha256'), files));
  const rows = selectRows(db, 'photos', { where: and(eq(photos.farmId, farmId), isUnsent) });
  return new Set(rows.map(({ subjectId }) => subjectId));
}

/** The rows through which a record or an incident shows any of those files. */
export function readPhotosShowing(db: Database, farmId: string, files: string[]): Photo[] {
  const where = and(eq(photos.farmId, farmId), isAmong(bodyField(photos, 'sha256'), files));
  return selectRows(db, 'photos', { where }).filter((photo) =>
    isPhotoShown(photo.id, readPhotoSubject(db, photo)),
  );
}

export function updateUnsentPhoto(
  db: Database,
  photo: PhotoKey,
  edits: Partial<UnsentPhoto>,
): void {
  db.update(unsentPhotos).set(edits).where(hasKey(photo)).run();
}

/** The next sync tries every file. */
export function wakeRestingPhotos(db: Database): void {
  db.update(unsentPhotos).set({ restsSince: null }).where(isNotNull(unsentPhotos.restsSince)).run();
}

export function removeUnsentPhoto(db: Database, photo: PhotoKey): void {
  db.delete(unsentPhotos).where(hasKey(photo)).run();
}

function hasKey({ farmId, sha256 }: PhotoKey): SQL | undefined {
  return and(eq(unsentPhotos.farmId, farmId), eq(unsentPhotos.sha256, sha256));
}
