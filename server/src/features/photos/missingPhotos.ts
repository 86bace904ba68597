import { existsSync } from 'node:fs';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import type { StoredRow } from '../../database/queries/rows';
import { missingPhotos } from '../../database/tables/missingPhotos';
import type { Services } from '../../services';
import { photoPathOf } from './photoFiles';

type PhotoRow = Pick<StoredRow<'photos'>, 'id' | 'farmId' | 'body' | 'deleted'>;

const missingByFarm = preparedOnce((db: Database) =>
  db
    .selectDistinct({ sha256: missingPhotos.sha256 })
    .from(missingPhotos)
    .where(eq(missingPhotos.farmId, sql.placeholder('farmId')))
    .prepare(),
);

export function missingPhotosOf(db: Database, farmId: string): string[] {
  return missingByFarm(db)
    .all({ farmId })
    .map(({ sha256 }) => sha256);
}

/** Notes whether the row's file is still wanted from a phone. */
export function trackPhotoFile(
  { db, dataDir }: Pick<Services, 'db' | 'dataDir'>,
  { id, farmId, body: { sha256 }, deleted }: PhotoRow,
): void {
  db.delete(missingPhotos).where(eq(missingPhotos.photoId, id)).run();
  if (deleted || existsSync(photoPathOf(dataDir, farmId, sha256))) return;

  db.insert(missingPhotos).values({ photoId: id, farmId, sha256 }).run();
}

export function markPhotoArrived(db: Database, farmId: string, sha256: string): void {
  db.delete(missingPhotos)
    .where(and(eq(missingPhotos.farmId, farmId), eq(missingPhotos.sha256, sha256)))
    .run();
}
