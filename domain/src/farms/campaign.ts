import { type } from 'arktype';

import { dayShape } from '../values/day';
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

/** A campaign of a farm's calendar, which may have no row yet. */
export type Campaign = CampaignBody & { id: string; farmId: string };

/** Derived, so that two offline phones make the same campaign and not two. */
export function campaignIdOf(farmId: string, year: number): string {
  return `${farmId}-${year}`;
}
