import { chosenCampaign } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';

import { readCalendar } from '../../database/queries/campaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useToday } from '../../services/useToday';

/** The campaign that the user chose, or else today's. */
export function useCampaign(farmId: string, chosenId?: string): Campaign {
  return chosenCampaign(useFarmQuery(readCalendar, farmId), chosenId, useToday());
}
