import { type } from 'arktype';

import type { Saved } from '../rows/saved';
import { type Day, dayShape } from '../values/day';
import { refuse } from '../values/problems';

export const campaignShape = type({
  year: '1990 <= number.integer <= 2100',
  start: dayShape,
  end: dayShape,
  status: "'open' | 'closed'",
}).narrow(
  (campaign, context) =>
    campaign.start <= campaign.end || refuse(context, 'ends-before-start', 'end'),
);

export type CampaignBody = typeof campaignShape.infer;
export type Campaign = Saved<CampaignBody>;

/** Derived, so that two offline phones make the same campaign and not two. */
export function campaignIdOf(farmId: string, year: number): string {
  return `${farmId}-${year}`;
}

export function calendarYearCampaign(year: number): CampaignBody {
  return { year, start: `${year}-01-01`, end: `${year}-12-31`, status: 'open' };
}

export function isInCampaign(campaign: CampaignBody, day: Day): boolean {
  return campaign.start <= day && day <= campaign.end;
}

/** A record stores no campaign: it follows from the record's date. */
export function campaignOn<Found extends CampaignBody>(campaigns: Found[], day: Day): Found | null {
  return campaigns.find((campaign) => isInCampaign(campaign, day)) ?? null;
}

export function isClosedOn(campaigns: CampaignBody[], day: Day): boolean {
  return campaigns.some((campaign) => campaign.status === 'closed' && isInCampaign(campaign, day));
}
