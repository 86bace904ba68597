import { type CampaignBody, campaignIdOf } from '@notebook/domain/farms/campaign';
import { desc, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import type { LocalData } from '../localData';
import { readRow } from '../readRows';
import { saveRow } from '../saveRow';
import { campaigns } from '../tables/rows';

/** Makes the campaign of that year, or changes it as it now stands. */
export function saveCampaign(local: LocalData, farmId: string, body: CampaignBody): void {
  const id = campaignIdOf(farmId, body.year);
  const baseRevision = readRow(local.db, 'campaigns', id)?.revision;
  saveRow(local, 'campaigns', { farmId, id, baseRevision, body });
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
