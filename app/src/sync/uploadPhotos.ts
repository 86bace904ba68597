import { doneShape } from '@notebook/domain/api/account';
import { isPdf, pdfType } from '@notebook/domain/photos/pdf';

import { ApiError } from '../api/client';
import { isFarmLost } from '../database/queries/farmSyncs';
import {
  readUnsentPhotos,
  removeUnsentPhoto,
  updateUnsentPhoto,
} from '../database/queries/unsentPhotos';
import type { PhotoObstacle, UnsentPhoto } from '../database/tables/unsentPhotos';
import type { SyncContext } from './context';
import { photoPathOf, photoTimeLimitMs } from './downloadPhoto';
import { markHiddenPhotos } from './markHiddenPhotos';

/** The failures that may be the file's own. */
const obstacles: Partial<Record<ApiError['code'], PhotoObstacle>> = {
  'too-large': 'too-large',
  'invalid-request': 'refused',
  'unsupported-type': 'refused',
  // Whoever took it has since become a guest.
  'owner-only': 'refused',
  offline: 'stalled',
  'server-down': 'stalled',
  'server-error': 'stalled',
  'wrong-reply': 'stalled',
};

/** The server has no row for the file. If it gets one, it asks for the file again. */
const unwanted: ApiError['code'][] = ['not-found', 'farm-unknown'];

/** Fewer are put down to the signal. */
const failuresOfAStall = 3;
const restMs = 30 * 60_000;

/** One at a time, so that a link that drops keeps those that got through. */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  const { db, clock } = context.local;
  const fullFarms = new Set<string>();
  const photos = readUnsentPhotos(db);
  markHiddenPhotos(context, photos);

  for (const photo of photos) {
    if (photo.hidden && context.photoFiles.uriOf(photo.sha256) === null) {
      strikeOff(context, photo);
      continue;
    }
    if (
      fullFarms.has(photo.farmId) ||
      isResting(photo, clock.now()) ||
      isFarmLost(db, photo.farmId)
    )
      continue;

    try {
      await upload(context, photo);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // One owner's quota must not hold up the photos of other farms.
      if (error.code === 'over-quota') fullFarms.add(photo.farmId);
      else followRefusal(context, photo, error);
    }
  }
  if (fullFarms.size > 0) throw new ApiError('over-quota', 'Photos are waiting for room');
}

/** A clock that was put back must not stretch the rest. */
function isResting({ restsSince }: UnsentPhoto, now: Date): boolean {
  return restsSince !== null && Math.abs(now.getTime() - Date.parse(restsSince)) < restMs;
}

async function upload(context: SyncContext, photo: UnsentPhoto): Promise<void> {
  const bytes = await context.photoFiles.read(photo.sha256).catch(() => null);
  if (bytes === null) return noteFailure(context, photo, 'unreadable');

  const file = { bytes, mimeType: isPdf(bytes) ? pdfType : 'image/jpeg' };
  await context.api.json(
    { method: 'PUT', path: photoPathOf(photo), file, timeLimitMs: photoTimeLimitMs },
    doneShape,
  );
  strikeOff(context, photo);
}

/** Passes on a failure that the next photo would likely meet too. The next sync starts with the others. */
function followRefusal(context: SyncContext, photo: UnsentPhoto, error: ApiError): void {
  if (unwanted.includes(error.code)) return strikeOff(context, photo);

  const obstacle = obstacles[error.code];
  if (obstacle !== undefined) noteFailure(context, photo, obstacle);
  if (obstacle === undefined || obstacle === 'stalled') throw error;
}

function noteFailure(
  { local, redraws }: SyncContext,
  photo: UnsentPhoto,
  obstacle: PhotoObstacle,
): void {
  const failures = photo.failures + 1;
  const mayBeTheSignal = obstacle === 'stalled' && failures < failuresOfAStall;
  const edits = mayBeTheSignal
    ? { failures }
    : { failures, obstacle, restsSince: local.clock.now().toISOString() };
  redraws.write(photo.farmId, () => updateUnsentPhoto(local.db, photo, edits));
}

function strikeOff({ local, redraws }: SyncContext, photo: UnsentPhoto): void {
  redraws.write(photo.farmId, () => removeUnsentPhoto(local.db, photo));
}
