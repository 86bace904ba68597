import { addDays, type Day, yearOf } from '../values/day';
import { isSamePeriod, isWithin } from '../values/period';
import { type Calendar, campaignOfYear, campaignOn, firstCampaign } from './calendar';
import { type Campaign, type CampaignDates, isMisnamed } from './campaign';

/** Why a campaign cannot have these dates, by the field at fault and the campaign in the way. */
export type DatesRefusal = {
  code: 'closed' | 'closed-neighbour' | 'swallows-neighbour' | 'outside-its-year' | 'no-room';
  field: keyof CampaignDates;
  year: number;
};

/** A campaign with its new dates, and each neighbour whose boundary moves with it. */
export type Move = { campaign: Campaign; before: Campaign | null; after: Campaign | null };

export function planMove(
  calendar: Calendar,
  { year, start, end }: CampaignDates,
): Move | DatesRefusal {
  const current = campaignOfYear(calendar, year);
  if (current === null) return { code: 'no-room', field: 'year', year };
  if (current.status === 'closed') return { code: 'closed', field: 'start', year };

  const campaign = { ...current, start, end };
  if (isMisnamed(campaign))
    return { code: 'outside-its-year', field: yearOf(end) < year ? 'end' : 'start', year };

  const previous = campaignOn(calendar, addDays(current.start, -1));
  const next = campaignOn(calendar, addDays(current.end, 1));
  const before = start === current.start ? null : { ...previous, end: addDays(start, -1) };
  const after = end === current.end ? null : { ...next, start: addDays(end, 1) };
  const refusal = refuseMoving(previous, before, 'start') ?? refuseMoving(next, after, 'end');
  return refusal ?? { campaign, before, after };
}

function refuseMoving(
  neighbour: Campaign,
  moved: Campaign | null,
  field: DatesRefusal['field'],
): DatesRefusal | null {
  if (moved === null) return null;
  const { year, status } = neighbour;
  if (status === 'closed') return { code: 'closed-neighbour', field, year };

  const losesItsYear = isMisnamed(moved) && !isMisnamed(neighbour);
  return moved.start > moved.end || losesItsYear
    ? { code: 'swallows-neighbour', field, year }
    : null;
}

const september = 9;

/**
 * The farm's only campaign, moved from the calendar year to start in September, if that brings
 * a day of the autumn before into one campaign with today.
 */
export function autumnStartFor({ campaigns }: Calendar, day: Day, today: Day): Campaign | null {
  const [only, second] = campaigns;
  if (only === undefined || second !== undefined || only.status === 'closed') return null;
  if (day >= only.start || !isSamePeriod(only, firstCampaign(only.start, 1))) return null;

  const { start, end } = firstCampaign(only.start, september);
  const moved = { ...only, start, end };
  return isWithin(moved, day) && isWithin(moved, today) ? moved : null;
}
