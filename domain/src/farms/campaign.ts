import { type } from 'arktype';

import { type Day, dayShape, yearOf } from '../values/day';
import { isWithin } from '../values/period';
import { refuse } from '../values/problems';
import { farmShape } from './farm';
import { type Member, ownerAmong } from './member';
import { openingShape } from './storeItem';

export const campaignYearShape = type('1990 <= number.integer <= 2100');

/** What a notebook shows of its farm that is not dated, and may change afterwards. */
const closedWithShape = farmShape.pick('schemes').merge({
  ownerId: 'string | null = null',
  advisorIds: 'string[]',
  advisorNumbers: type({ userId: 'string', taxId: 'string', ropoNumber: 'string' })
    .array()
    .default(() => []),
  thresholds: type({ trapId: 'string', threshold: 'number.integer >= 0' })
    .array()
    .default(() => []),
  /** Left out where the store had not begun by its first day. */
  'openingStock?': openingShape.array(),
  /** Left out where it was closed before the water on fertiliser records counted. */
  'countsFertigationWater?': 'true',
});

export const campaignShape = type({
  year: campaignYearShape,
  start: dayShape,
  end: dayShape,
  status: "'open' | 'closed'",
  /** Null while it is open, and where the first release closed it. */
  closedWith: closedWithShape.or('null').default(null),
}).narrow(
  (campaign, context) =>
    campaign.start <= campaign.end || refuse(context, 'ends-before-start', 'end'),
);

export type CampaignBody = typeof campaignShape.infer;

export type CampaignDates = Pick<CampaignBody, 'year' | 'start' | 'end'>;

/** A campaign of a farm's calendar, which may have no row yet. */
export type Campaign = CampaignBody & { id: string; farmId: string };

export function openCampaign({ year, start, end }: CampaignDates): CampaignBody {
  return { year, start, end, status: 'open', closedWith: null };
}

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

/** A closed campaign knows of nothing after its last day, so its totals stop there. */
export function lastDayKnownIn({ status, end }: CampaignBody): Day {
  return status === 'closed' ? end : '9999-12-31';
}

/** Whoever owned the farm at its closing, or else today. Null on a farm that is not sent yet. */
export function ownerIdIn({ closedWith }: CampaignBody, members: Member[]): string | null {
  return closedWith?.ownerId ?? ownerAmong(members)?.userId ?? null;
}

/** The members with just the advisors of a closing, and the numbers that those then had. */
export function membersAt(
  { advisorIds, advisorNumbers }: typeof closedWithShape.infer,
  members: Member[],
): Member[] {
  return members.flatMap(({ taxId, ropoNumber, ...member }): Member[] => {
    if (!advisorIds.includes(member.userId)) return member.role === 'advisor' ? [] : [member];
    const numbers = advisorNumbers.find(({ userId }) => userId === member.userId);
    return [{ ...member, ...numbers, role: 'advisor' }];
  });
}

export function isUnderWay(campaign: CampaignBody, today: Day): boolean {
  return campaign.status === 'open' && isWithin(campaign, today);
}
