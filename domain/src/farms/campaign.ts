import { type } from 'arktype';

import { dayShape, yearOf } from '../values/day';
import { refuse } from '../values/problems';

export const campaignYearShape = type('1990 <= number.integer <= 2100');

export const campaignShape = type({
  year: campaignYearShape,
  start: dayShape,
  end: dayShape,
  status: "'open' | 'closed'",
}).narrow(
  (campaign, context) =>
    campaign.start <= campaign.end || refuse(context, 'ends-before-start', 'end'),
);

export type CampaignBody = typeof campaignShape.infer;

export type CampaignDates = Omit<CampaignBody, 'status'>;

/** A campaign of a farm's calendar, which may have no row yet. */
export type Campaign = CampaignBody & { id: string; farmId: string };

/** Derived, so that two offline phones make the same campaign and not two. */
export function campaignIdOf(farmId: string, year: number): string {
  return `${farmId}-${year}`;
}

export function yearOfCampaign(campaignId: string): number {
  return Number(campaignId.slice(-4));
}

/** It has no day in the year that it is named after, as the first release allowed. */
export function isMisnamed({ year, start, end }: CampaignDates): boolean {
  return year < yearOf(start) || year > yearOf(end);
}
