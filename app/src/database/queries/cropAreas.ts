import type { Planting } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { plots } from '../tables/rows';

/** The area is a floating-point sum: fit to show and to sort by, and not to compute a dose with. */
export type CropArea = {
  farmId: string;
  crop: string;
  otherCropName: string;
  roughAreaHa: number;
  plotCount: number;
};

/**
 * What each farm grows on a day, the largest crop first. It picks plantings as `plantingOn` does,
 * but in SQL, so that an advisor's thousands of plots are not all parsed to draw one list.
 */
export function readCropAreas(db: Database, day: Day, farmId?: string): Map<string, CropArea[]> {
  const planting = (field: keyof Planting) => jsonField<Planting>(sql`planting`, field);
  // With `max`, SQLite takes the other bare columns from the row that holds the maximum.
  const areas = db.all<CropArea>(sql`
    SELECT farm_id AS farmId,
           ${planting('crop')} AS crop,
           ${planting('otherCropName')} AS otherCropName,
           total(${planting('areaHa')}) AS roughAreaHa, count(*) AS plotCount
    FROM (
      SELECT plots.farm_id, plantings.value AS planting, max(plantings.key)
      FROM plots, json_each(${bodyField(plots, 'plantings')}) AS plantings
      WHERE NOT plots.deleted
        AND NOT ${bodyField(plots, 'archived')}
        AND (plantings.key = 0 OR ${planting('from')} <= ${day})
        ${sql`AND plots.farm_id = ${farmId}`.if(farmId !== undefined)}
      GROUP BY plots.rowid
    )
    GROUP BY farmId, crop, otherCropName
    ORDER BY roughAreaHa DESC`);
  return groupBy(areas, (area) => area.farmId);
}
