import { type Api, ApiError } from '../api/client';
import type { PhotoFiles } from '../services/photos';

export type PhotoFile = { farmId: string; sha256: string };

/** Half a megabyte, over a poor mobile link. */
export const photoTimeLimitMs = 180_000;

export function photoPathOf({ farmId, sha256 }: PhotoFile): string {
  return `/farms/${farmId}/photos/${sha256}`;
}

/**
 * Answers with what an `Image` takes, after fetching the file if this phone lacks it. It fails with
 * `not-found` while the phone that took the photo has not sent it.
 */
export async function downloadPhoto(
  { api, photoFiles }: { api: Api; photoFiles: PhotoFiles },
  photo: PhotoFile,
): Promise<string> {
  const held = photoFiles.uriOf(photo.sha256);
  if (held !== null) return held;

  const path = photoPathOf(photo);
  const bytes = await api.bytes({ method: 'GET', path, timeLimitMs: photoTimeLimitMs });
  const written = await photoFiles.write(bytes ?? new Uint8Array());
  const uri = photoFiles.uriOf(photo.sha256);
  if (uri !== null) return uri;

  // Files are named by their content, so a captive portal's page went under another name.
  photoFiles.remove(written);
  throw new ApiError('offline', 'The reply was not the photo');
}
