import { campaignAround, campaignOn } from '@notebook/domain/farms/campaign';

import type { LocalData } from '../../database/localData';
import { saveCampaign } from '../../database/queries/campaigns';
import { readCampaigns } from '../../database/queries/farms';
import { readBusyDays } from '../../database/queries/records';

/** A record outside every campaign would be in no timeline or export, so each gets a campaign. */
export function coverStrandedDays(local: LocalData, farmId: string): void {
  let campaigns = readCampaigns(local.db, farmId);

  for (const day of readBusyDays(local.db, farmId)) {
    if (campaignOn(campaigns, day) !== null) continue;
    saveCampaign(local, farmId, campaignAround(campaigns, day));
    campaigns = readCampaigns(local.db, farmId);
  }
}
