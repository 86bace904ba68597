import { type } from 'arktype';

import { addDays, addYears, type Day, dayShape, yearOf } from '../values/day';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';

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

export function overlappingCampaign(
  others: CampaignBody[],
  { start, end }: CampaignBody,
): CampaignBody | null {
  return others.find((other) => other.start <= end && start <= other.end) ?? null;
}

/**
 * A campaign for a day that none covers. It keeps the farm's own rhythm, such as September to
 * August, and overlaps no other. In a gap too short for a year, the campaign before is lengthened.
 */
export function campaignAround(campaigns: CampaignBody[], day: Day): CampaignBody {
  const inOrder = [...campaigns].sort((one, other) => (one.start < other.start ? -1 : 1));
  const before = inOrder.findLast((campaign) => campaign.end < day);
  const after = inOrder.find((campaign) => campaign.start > day);
  const usual = usualCampaign(day, before, after);
  const end =
    after !== undefined && after.start <= usual.end ? addDays(after.start, -1) : usual.end;

  if (before !== undefined && campaigns.some(({ year }) => year === usual.year)) {
    return { year: before.year, start: before.start, end, status: before.status };
  }
  return { ...usual, end };
}

function usualCampaign(day: Day, before?: CampaignBody, after?: CampaignBody): CampaignBody {
  const anchor = before ? { year: before.year + 1, start: addDays(before.end, 1) } : after;
  if (anchor === undefined) return calendarYearCampaign(yearOf(day));

  const sameYear = yearOf(day) - yearOf(anchor.start);
  const years = addYears(anchor.start, sameYear) <= day ? sameYear : sameYear - 1;
  const end = addDays(addYears(anchor.start, years + 1), -1);
  return { year: anchor.year + years, start: addYears(anchor.start, years), end, status: 'open' };
}
