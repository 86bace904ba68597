import { groupBy } from '@notebook/domain/values/groupBy';

import { isFarmLost } from '../database/queries/farmSyncs';
import { readPhotosShowing, updateUnsentPhoto } from '../database/queries/unsentPhotos';
import type { UnsentPhoto } from '../database/tables/unsentPhotos';
import type { SyncContext } from './context';

/** A photo that was taken off its record, on any phone, must stop asking for attention. */
export function markHiddenPhotos(
  { local: { db }, redraws }: SyncContext,
  photos: UnsentPhoto[],
): void {
  for (const [farmId, unsent] of groupBy(photos, (photo) => photo.farmId)) {
    // A lost farm has no rows left to go by.
    if (isFarmLost(db, farmId)) continue;

    const files = unsent.map(({ sha256 }) => sha256);
    const shown = new Set(readPhotosShowing(db, farmId, files).map(({ sha256 }) => sha256));
    for (const photo of unsent) {
      const hidden = !shown.has(photo.sha256);
      if (hidden !== photo.hidden)
        redraws.write(farmId, () => updateUnsentPhoto(db, photo, { hidden }));
    }
  }
}
