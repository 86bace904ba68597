import type { CampaignBody } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';
import { isWithin, type Period } from '@notebook/domain/values/period';

export function isUnderWay(campaign: CampaignBody, today: Day): boolean {
  return campaign.status === 'open' && isWithin(campaign, today);
}

/** The campaign under way shows its plots as they are today. Any other shows the whole of its year. */
export function daysShownOf(campaign: CampaignBody, today: Day): Period {
  return isUnderWay(campaign, today) ? { start: today, end: today } : campaign;
}
