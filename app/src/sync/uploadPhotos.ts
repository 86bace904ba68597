import { doneShape } from '@notebook/domain/api/account';

import { ApiError } from '../api/client';
import { readUnsentPhotos, removeUnsentPhoto } from '../database/queries/unsentPhotos';
import type { SyncContext } from './context';
import { type PhotoFile, photoPathOf, photoTimeLimitMs } from './downloadPhoto';

/** One at a time, so that a link that drops keeps those that got through. */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  const { db } = context.local;

  for (const photo of readUnsentPhotos(db)) {
    if (context.photoFiles.uriOf(photo.sha256) !== null) await upload(context, photo);

    context.redraws.write(photo.farmId, () => removeUnsentPhoto(db, photo));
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
