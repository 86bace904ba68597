import { pdfType } from '@notebook/domain/photos/pdf';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';

import { photosNaming } from '../../database/queries/rows';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { markPhotoArrived, missingPhotosOf } from './missingPhotos';
import { fileTypeOf, photoPathOf, writePhoto } from './photoFiles';
import { requireRoomForPhoto } from './requireRoomForPhoto';

/** Storing a photo again changes nothing, since its name is its content's hash. */
export async function storePhoto(
  services: Services,
  { farmId, sha256 }: { farmId: string; sha256: string },
  bytes: Buffer,
): Promise<void> {
  const { db, dataDir } = services;
  const fileType = fileTypeOf(bytes);
  if (fileType === undefined) throw wrongType();
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new ApiError('invalid-request', 'sha256 is not the hash of the body.');
  }

  const path = photoPathOf(dataDir, farmId, sha256);
  if (!existsSync(path)) {
    const isWanted = missingPhotosOf(db, farmId).includes(sha256);
    if (!isWanted) throw new ApiError('not-found', 'No photo row of this farm names that file.');
    const rows = photosNaming(db, farmId, sha256).filter(({ deleted }) => !deleted);
    if (!rows.some(({ body }) => (body.pdfName !== undefined) === (fileType === pdfType)))
      throw wrongType();
    await requireRoomForPhoto(services, farmId, bytes.length);
    await writePhoto(path, bytes);
  }
  markPhotoArrived(db, farmId, sha256);
}

function wrongType(): ApiError {
  return new ApiError(
    'unsupported-type',
    'A photo must be a JPEG, PNG or WebP image, or a PDF if its row has a pdfName.',
  );
}
