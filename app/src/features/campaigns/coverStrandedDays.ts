import { campaignAround, campaignOn } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';
import { sql } from 'drizzle-orm';

import type { LocalData } from '../../database/localData';
import { saveCampaign } from '../../database/queries/campaigns';
import { readCampaigns } from '../../database/queries/farms';

/** A record outside every campaign would be in no timeline or export, so each gets a campaign. */
export function coverStrandedDays(local: LocalData, farmId: string): void {
  const days = local.db.values<[Day]>(sql`
    SELECT date FROM records WHERE farm_id = ${farmId} AND NOT deleted
    UNION SELECT date FROM incidents WHERE farm_id = ${farmId} AND NOT deleted`);
  let campaigns = readCampaigns(local.db, farmId);

  for (const [day] of days) {
    if (campaignOn(campaigns, day) !== null) continue;
    saveCampaign(local, farmId, campaignAround(campaigns, day));
    campaigns = readCampaigns(local.db, farmId);
  }
}
