import { citedIdOfNumber } from '@notebook/domain/rows/citations';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { campaigns, farms, recommendations, records } from '../tables/rows';

export type ProductUse = { regNo: string; crop: string; farmName: string };

/**
 * By register number, where each product is in use: by a treatment of a farm's last two campaigns,
 * or by an open recommendation.
 */
export function readProductUses(
  db: Database,
  regNos: string[],
  today: Day,
): Map<string, ProductUse[]> {
  if (regNos.length === 0) return new Map();

  const citedIds = Object.fromEntries(regNos.map((regNo) => [regNo, citedIdOfNumber(regNo)]));
  const start = bodyField(campaigns, 'start');
  const startOfLastCampaign = sql`(
    SELECT ${start} FROM campaigns
    WHERE campaigns.farm_id = farms.id AND NOT campaigns.deleted AND ${start} <= ${today}
    ORDER BY 1 DESC LIMIT 1 OFFSET 1)`;
  const uses = db.all<ProductUse>(sql`
    SELECT DISTINCT wanted.key AS regNo, ${bodyField(farms, 'name')} AS farmName,
      coalesce(${bodyField(records, 'crop')}, ${bodyField(recommendations, 'crop')}) AS crop
    FROM json_each(${JSON.stringify(citedIds)}) AS wanted
    CROSS JOIN citations ON citations.cited_id = wanted.value
    JOIN farms ON farms.id = citations.farm_id
    LEFT JOIN records ON records.id = citations.row_id
    LEFT JOIN recommendations ON recommendations.id = citations.row_id
    WHERE records.date >= coalesce(${startOfLastCampaign}, '')
      OR ${bodyField(recommendations, 'state')} = 'open'`);
  return groupBy(uses, ({ regNo }) => regNo);
}
