import { campaignOn, findCampaign } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';

import { readCalendar } from '../../database/queries/campaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useToday } from '../../services/useToday';

/** The campaign that the user chose, or else today's. */
export function useCampaign(farmId: string, chosenId?: string): Campaign {
  const today = useToday();
  const calendar = useFarmQuery(readCalendar, farmId);
  const chosen = chosenId === undefined ? null : findCampaign(calendar, chosenId);
  return chosen ?? campaignOn(calendar, today);
}
