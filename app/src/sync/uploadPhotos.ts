import { doneShape } from '@notebook/domain/api/account';

import { ApiError } from '../api/client';
import { readUnsentPhotos, removeUnsentPhoto } from '../database/queries/unsentPhotos';
import type { SyncContext } from './context';
import { type PhotoFile, photoPathOf, photoTimeLimitMs } from './downloadPhoto';

/** One at a time, so that a link that drops keeps those that got through. */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  const { db } = context.local;
  const fullFarms = new Set<string>();

  for (const photo of readUnsentPhotos(db)) {
    if (fullFarms.has(photo.farmId)) continue;

    try {
      if (context.photoFiles.uriOf(photo.sha256) !== null) await upload(context, photo);
      context.redraws.write(photo.farmId, () => removeUnsentPhoto(db, photo));
    } catch (error) {
      // One owner's quota must not hold up the photos of other farms.
      if (!(error instanceof ApiError && error.code === 'over-quota')) throw error;
      fullFarms.add(photo.farmId);
    }
  }
  if (fullFarms.size > 0) throw new ApiError('over-quota', 'Photos are waiting for room');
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
