import { bodyOf } from '@notebook/domain/values/saved';
import { and, eq } from 'drizzle-orm';

import { bodyField } from './bodyField';
import { isAmong } from './isAmong';
import type { LocalData } from './localData';
import { mayWrite } from './mayWrite';
import { openPartsOf } from './openParts';
import { readPhotos } from './queries/photos';
import { readRows, selectRows } from './readRows';
import { asAdded } from './rowOrder';
import { saveRow } from './saveRow';
import { photos, records } from './tables/rows';

/**
 * A job's photos are those of every row in `partIds`, but for any that were taken off. This gives a
 * live part its own row for each one whose holder has gone.
 */
export function keepJobPhotos(local: LocalData, farmId: string, partIds: string[]): void {
  const { db } = local;
  const where = and(eq(photos.farmId, farmId), isAmong(bodyField(photos, 'subjectId'), partIds));
  const taken = selectRows(db, 'photos', { where, orderBy: [asAdded(photos)] });
  if (taken.length === 0) return;

  const [holder] = openPartsOf(db, readRows(db, 'records', partIds));
  if (holder === undefined || !mayWrite(local, farmId, 'records', holder.id)) return;

  const rows = selectRows(db, 'records', {
    where: isAmong(records.id, partIds),
    deleted: 'either',
  });
  const removedIds = rows.flatMap(({ removedPhotoIds = [] }) => removedPhotoIds);
  const shown = partIds.flatMap((id) => readPhotos(db, farmId, id)).map(({ sha256 }) => sha256);
  for (const photo of new Map(taken.map((latest) => [latest.sha256, latest])).values()) {
    if (!removedIds.includes(photo.id) && !shown.includes(photo.sha256))
      saveRow(local, 'photos', { farmId, body: { ...bodyOf(photo), subjectId: holder.id } });
  }
}
