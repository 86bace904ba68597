import { type CampaignBody, isUnderWay } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';

/** The campaign under way shows its plots as they are today. Any other shows the whole of its year. */
export function daysShownOf(campaign: CampaignBody, today: Day): Period {
  return isUnderWay(campaign, today) ? { start: today, end: today } : campaign;
}
