import { type Calendar, calendarOf } from '@notebook/domain/farms/calendar';
import { type CampaignBody, campaignIdOf } from '@notebook/domain/farms/campaign';
import { desc, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import type { LocalData } from '../localData';
import { readFarmRows } from '../readRows';
import { saveRow } from '../saveRow';
import { campaigns } from '../tables/rows';

export function readCalendar(db: Database, farmId: string): Calendar {
  return calendarOf(farmId, readFarmRows(db, 'campaigns', farmId));
}

/** Makes the campaign of that year, or changes it as it now stands, even if it was deleted. */
export function saveCampaign(
  local: LocalData,
  farmId: string,
  { year, start, end, status }: CampaignBody,
): void {
  const id = campaignIdOf(farmId, year);
  const [stored] = local.db.select().from(campaigns).where(eq(campaigns.id, id)).all();
  saveRow(local, 'campaigns', {
    farmId,
    id,
    baseRevision: stored?.revision,
    body: { year, start, end, status },
  });
}

/** Of all farms, newest first. */
export function readCampaignYears(db: Database): number[] {
  const year = bodyField(campaigns, 'year');
  return db
    .selectDistinct({ year })
    .from(campaigns)
    .where(eq(campaigns.deleted, false))
    .orderBy(desc(year))
    .all()
    .map((campaign) => campaign.year);
}
