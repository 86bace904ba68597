import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';

import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { markPhotoArrived, missingPhotosOf } from './missingPhotos';
import { imageTypeOf, photoPathOf, writePhoto } from './photoFiles';
import { requireRoomForPhoto } from './requireRoomForPhoto';

/** Storing a photo again changes nothing, since its name is its content's hash. */
export async function storePhoto(
  services: Services,
  { farmId, sha256 }: { farmId: string; sha256: string },
  bytes: Buffer,
): Promise<void> {
  const { db, dataDir } = services;
  if (imageTypeOf(bytes) === undefined) {
    throw new ApiError('unsupported-type', 'A photo must be a JPEG, PNG or WebP image.');
  }
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new ApiError('invalid-request', 'sha256 is not the hash of the body.');
  }

  const path = photoPathOf(dataDir, farmId, sha256);
  if (!existsSync(path)) {
    const isWanted = missingPhotosOf(db, farmId).includes(sha256);
    if (!isWanted) throw new ApiError('not-found', 'No photo row of this farm names that file.');
    await requireRoomForPhoto(services, farmId, bytes.length);
    await writePhoto(path, bytes);
  }
  markPhotoArrived(db, farmId, sha256);
}
