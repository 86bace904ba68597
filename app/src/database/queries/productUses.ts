import { campaignOn } from '@notebook/domain/farms/calendar';
import { citedIdOfProduct, productPrefix } from '@notebook/domain/rows/citations';
import { addDays, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isAmong } from '../isAmong';
import { farms, recommendations, records } from '../tables/rows';
import { isOpenRecommendation } from './advice';
import { readEveryCalendar } from './campaigns';

export type ProductUse = { crop: string; farmName: string };

/**
 * By register number, where each product is in use: by a treatment of a farm's last two campaigns,
 * or by an open recommendation.
 */
export function readProductUses(
  db: Database,
  regNos: string[],
  today: Day,
  hiddenIds: string[] = [],
): Map<string, ProductUse[]> {
  if (regNos.length === 0) return new Map();

  const wanted = new Map(regNos.map((regNo) => [citedIdOfProduct({ regNo }), regNo]));
  const startsByFarm = Object.fromEntries(
    readEveryCalendar(db)
      .filter(({ farmId }) => !hiddenIds.includes(farmId))
      .map((calendar) => {
        const last = campaignOn(calendar, addDays(campaignOn(calendar, today).start, -1));
        return [calendar.farmId, last.start];
      }),
  );
  // Walking each farm's products is quicker than looking up each of hundreds, hence the unary plus.
  const uses = db.all<ProductUse & { citedId: string }>(sql`
    SELECT DISTINCT cited_id AS citedId, ${bodyField(farms, 'name')} AS farmName,
      coalesce(${bodyField(records, 'crop')}, ${bodyField(recommendations, 'crop')}) AS crop
    FROM json_each(${JSON.stringify(startsByFarm)}) AS starts
    CROSS JOIN farms ON farms.id = starts.key
    CROSS JOIN citations ON citations.farm_id = farms.id
      AND cited_id BETWEEN ${productPrefix} AND ${`${productPrefix}~`}
      AND ${isAmong(sql`+cited_id`, [...wanted.keys()])}
    LEFT JOIN records ON records.id = citations.row_id
    LEFT JOIN recommendations ON recommendations.id = citations.row_id
    WHERE records.date >= starts.value
      OR (recommendations.id IS NOT NULL AND ${isOpenRecommendation})`);
  return groupBy(uses, ({ citedId }) => wanted.get(citedId) ?? '');
}
