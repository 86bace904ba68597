import {
  calendarYearCampaign,
  type CampaignBody,
  campaignIdOf,
  campaignOn,
} from '@notebook/domain/farms/campaign';
import { yearOf } from '@notebook/domain/values/day';

import { readCampaigns } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useToday } from '../../services/useToday';

export type ShownCampaign = CampaignBody & { id: string };

/** The campaign that the user chose, or else today's, or else the newest. */
export function useCampaign(farmId: string, chosenId?: string): ShownCampaign {
  const today = useToday();
  const campaigns = useFarmQuery(readCampaigns, farmId);
  const chosen = campaigns.find((campaign) => campaign.id === chosenId);
  // A farm has none only while its first sync is under way.
  const thisYear = {
    id: campaignIdOf(farmId, yearOf(today)),
    ...calendarYearCampaign(yearOf(today)),
  };

  return chosen ?? campaignOn(campaigns, today) ?? campaigns[0] ?? thisYear;
}
