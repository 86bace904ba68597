import type { Growing } from '@notebook/domain/catalogue/offers';
import { settingOf } from '@notebook/domain/farms/growing';
import type { Planting } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '../../services/databases';
import { plotsOn } from '../plots/plotsInTime';

export type Growers = { growing: Growing; farmIds: string[] };

/** Each crop on this phone with the farms that grow it on a day, the commonest first. */
export function readGrowers(db: Database, day: Day, hiddenFarmIds: string[] = []): Growers[] {
  const hidden = new Set(hiddenFarmIds);
  const grown = db
    .values<[farmId: string, crop: string, cover: Planting['cover']]>(
      sql`SELECT DISTINCT farm_id, crop, cover FROM (${plotsOn(day)}) WHERE NOT archived`,
    )
    .filter(([farmId]) => !hidden.has(farmId))
    .map(([farmId, crop, cover]) => ({ farmId, crop, setting: settingOf(cover) }));

  return [...groupBy(grown, ({ crop, setting }) => `${crop} ${setting}`).values()]
    .flatMap((group) =>
      group.slice(0, 1).map(({ crop, setting }) => ({
        // Every product is offered, and organic plots are checked later, farm by farm.
        growing: { crop, setting, organic: false },
        farmIds: [...new Set(group.map(({ farmId }) => farmId))],
      })),
    )
    .sort((one, other) => other.farmIds.length - one.farmIds.length);
}

export function readFarmsGrowing(db: Database, growing: Growing | null, day: Day): string[] {
  if (growing === null) return [];
  return readGrowers(db, day).find((crop) => isEqual(crop.growing, growing))?.farmIds ?? [];
}
