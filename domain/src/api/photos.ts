import { type } from 'arktype';

/** `PUT /farms/:id/photos/:sha256` takes the file's bytes, once a photo row names it. */
export const mostBytesPerPhoto = 5_000_000;

/** `GET /farms/:id/missing-photos`: the SHA-256 of each file that a row names and the server lacks. */
export const missingPhotosShape = type({ missingPhotos: 'string[]' });
export type MissingPhotos = typeof missingPhotosShape.infer;
