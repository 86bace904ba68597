import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { plotsOn } from '../plots/plotsInTime';

/** The area is a floating-point sum: fit to show and to sort by, and not to compute a dose with. */
export type CropArea = {
  farmId: string;
  crop: string;
  otherCropName: string;
  roughAreaHa: number;
  plotCount: number;
};

/** What each farm grows on a day, the largest crop first. */
export function readCropAreas(db: Database, day: Day): Map<string, CropArea[]> {
  const areas = db.all<CropArea>(sql`
    SELECT farm_id AS farmId, crop, otherCropName, total(areaHa) AS roughAreaHa, count(*) AS plotCount
    FROM (${plotsOn(day)})
    WHERE NOT archived
    GROUP BY farmId, crop, otherCropName
    ORDER BY roughAreaHa DESC`);
  return groupBy(areas, (area) => area.farmId);
}
