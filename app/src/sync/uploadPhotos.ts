import { doneShape } from '@notebook/domain/api/account';
import { and, eq } from 'drizzle-orm';

import { ApiError } from '../api/client';
import { unsentPhotos } from '../database/tables/unsentPhotos';
import type { Database } from '../services/databases';
import type { SyncContext } from './context';
import { type PhotoFile, photoPathOf, photoTimeLimitMs } from './downloadPhoto';

export function noteUnsentPhoto(db: Database, photo: PhotoFile): void {
  db.insert(unsentPhotos).values(photo).onConflictDoNothing().run();
}

/** One at a time, so that a link that drops keeps those that got through. */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  const { db } = context.local;

  for (const photo of db.select().from(unsentPhotos).all()) {
    if (context.photoFiles.uriOf(photo.sha256) !== null) await upload(context, photo);

    db.delete(unsentPhotos)
      .where(and(eq(unsentPhotos.farmId, photo.farmId), eq(unsentPhotos.sha256, photo.sha256)))
      .run();
    context.redraws.request();
  }
}

const finalRefusals: ApiError['code'][] = [
  'not-found',
  'farm-unknown',
  'invalid-request',
  'too-large',
  'unsupported-type',
];

async function upload({ api, photoFiles }: SyncContext, photo: PhotoFile): Promise<void> {
  const file = { bytes: await photoFiles.read(photo.sha256), mimeType: 'image/jpeg' };
  try {
    await api.json(
      { method: 'PUT', path: photoPathOf(photo), file, timeLimitMs: photoTimeLimitMs },
      doneShape,
    );
  } catch (error) {
    // A refused file must not hold up the others. The server asks again for any that it still wants.
    if (!(error instanceof ApiError && finalRefusals.includes(error.code))) throw error;
  }
}
