import { and, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { unsentPhotos } from '../tables/unsentPhotos';

type UnsentPhoto = typeof unsentPhotos.$inferSelect;

export function noteUnsentPhoto(db: Database, photo: UnsentPhoto): void {
  db.insert(unsentPhotos).values(photo).onConflictDoNothing().run();
}

export function readUnsentPhotos(db: Database): UnsentPhoto[] {
  return db.select().from(unsentPhotos).all();
}

export function removeUnsentPhoto(db: Database, { farmId, sha256 }: UnsentPhoto): void {
  db.delete(unsentPhotos)
    .where(and(eq(unsentPhotos.farmId, farmId), eq(unsentPhotos.sha256, sha256)))
    .run();
}
