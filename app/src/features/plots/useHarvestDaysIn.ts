import type { Campaign } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';
import { isWithin } from '@notebook/domain/values/period';

import { useHarvestDays } from '../../components/plots/HarvestFromTag';
import { useToday } from '../../services/useToday';

const none = new Map<string, Day>();

/** The waits are today's, so another year's plots do not show them. */
export function useHarvestDaysIn(campaign: Campaign): Map<string, Day> {
  const days = useHarvestDays(campaign.farmId);
  return isWithin(campaign, useToday()) ? days : none;
}
