import { type } from 'arktype';

import { idShape } from '../values/id';
import type { Saved } from '../values/saved';

export const mostPhotos = 6;
export const longestPdfName = 200;
const longestPhotoSide = 1600;

export const sha256Shape = type(/^[0-9a-f]{64}$/);

/** A row of its own, so that adding a photo never conflicts with an edit of what it shows. */
export const photoShape = type({
  subjectTable: "'records' | 'incidents' | 'papers'",
  subjectId: idShape,
  /** Names the file, on the phone and on the server. */
  sha256: sha256Shape,
  'width?': '1 <= number.integer <= 10000',
  'height?': '1 <= number.integer <= 10000',
  /** Makes the file a PDF, which has this name in place of a width and a height. */
  'pdfName?': `1 <= string <= ${longestPdfName}`,
}).narrow(({ subjectTable, width, height, pdfName }, context) =>
  pdfName === undefined
    ? (width !== undefined && height !== undefined) || context.mustBe('a picture with its size')
    : subjectTable === 'papers' || context.mustBe('a picture, since only a paper takes a PDF'),
);

export type PhotoBody = typeof photoShape.infer;
export type Photo = Saved<PhotoBody>;

/**
 * An edit takes a photo off by naming it here, and leaves its row alone. So whichever version of a
 * record wins a conflict shows its own photos. It is left out while there are none.
 */
export const photoSubjectShape = type({ 'removedPhotoIds?': idShape.array().atMostLength(1000) });
export type PhotoSubject = typeof photoSubjectShape.infer;

/** A photo hides with its record, incident or paper, and comes back with it. */
export function isPhotoShown(
  photoId: string,
  subject: { deleted: boolean; body: PhotoSubject } | null | undefined,
): boolean {
  return subject?.deleted === false && !subject.body.removedPhotoIds?.includes(photoId);
}

type PhotoSize = { width: number; height: number };

/** Shrinks to the longest side allowed, and never enlarges. */
export function fitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, longestPhotoSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
