import { addDays, addMonths, addYears, type Day, yearOf } from '../values/day';
import { isWithin, type Period } from '../values/period';
import {
  type Campaign,
  type CampaignBody,
  campaignIdOf,
  openCampaign,
  yearOfCampaign,
} from './campaign';

/**
 * A farm's campaigns, oldest first, with no gap or overlap between them. It goes on before the first
 * and after the last in the farm's own rhythm, such as September to August, so every day has exactly
 * one campaign on every phone, whether or not anyone has saved it.
 */
export type Calendar = { farmId: string; campaigns: Campaign[] };

/** Two phones' rows may overlap or leave a gap. A closed campaign gives way to no open one. */
export function calendarOf(farmId: string, stored: CampaignBody[]): Calendar {
  const inOrder = stored
    .map((body) => campaignOf(farmId, body))
    .sort((one, other) => one.start.localeCompare(other.start) || one.year - other.year);
  return { farmId, campaigns: withoutGaps(inOrder.reduce(addWithoutOverlap, [])) };
}

/** A record stores no campaign: it follows from the record's date. */
export function campaignOn(calendar: Calendar, day: Day): Campaign {
  const known = calendar.campaigns.findLast(({ start }) => start <= day) ?? calendar.campaigns[0];
  let campaign = known ?? campaignOf(calendar.farmId, firstCampaign(day, 1));
  while (day < campaign.start) campaign = campaignBefore(campaign, calendar.campaigns);
  while (day > campaign.end) campaign = campaignAfter(campaign, calendar.campaigns);
  return campaign;
}

export function isClosedOn(calendar: Calendar, day: Day): boolean {
  return calendar.campaigns.some(
    (campaign) => campaign.status === 'closed' && isWithin(campaign, day),
  );
}

/** That day, or else the first after it that is in no closed campaign. */
export function firstOpenDay(calendar: Calendar, day: Day): Day {
  return isClosedOn(calendar, day)
    ? firstOpenDay(calendar, addDays(campaignOn(calendar, day).end, 1))
    : day;
}

/** Oldest first: every campaign that has a day in the period. */
export function campaignsIn(calendar: Calendar, { start, end }: Period): Campaign[] {
  const first = campaignOn(calendar, start);
  return first.end >= end
    ? [first]
    : [first, ...campaignsIn(calendar, { start: addDays(first.end, 1), end })];
}

/** Null for a year that its neighbours leave no room for. */
export function campaignOfYear(calendar: Calendar, year: number): Campaign | null {
  const around = { start: `${year - 3}-01-01`, end: `${year + 3}-01-01` };
  const isOfYear = (campaign: Campaign) => campaign.year === year;
  return calendar.campaigns.find(isOfYear) ?? campaignsIn(calendar, around).find(isOfYear) ?? null;
}

export function findCampaign(calendar: Calendar, campaignId: string): Campaign | null {
  return campaignOfYear(calendar, yearOfCampaign(campaignId));
}

/** The campaign that the user chose, or else today's. */
export function chosenCampaign(calendar: Calendar, id: string | undefined, today: Day): Campaign {
  const chosen = id === undefined ? null : findCampaign(calendar, id);
  return chosen ?? campaignOn(calendar, today);
}

/** The twelve months around a day that start with that month, named after the year with most of them. */
export function firstCampaign(day: Day, month: number): CampaignBody {
  const thisYears = addMonths(`${yearOf(day)}-01-01`, month - 1);
  const start = thisYears <= day ? thisYears : addYears(thisYears, -1);
  const end = addDays(addYears(start, 1), -1);
  return openCampaign({ year: yearOf(addMonths(start, 6)), start, end });
}

function campaignOf(farmId: string, body: CampaignBody): Campaign {
  const { year, start, end, status, closedWith } = body;
  return { id: campaignIdOf(farmId, year), farmId, year, start, end, status, closedWith };
}

function campaignAfter(last: Campaign, others: Campaign[]): Campaign {
  const start = addDays(last.end, 1);
  const end = addDays(addYears(start, 1), -1);
  const year = freeYear(latestYearOf(last), 1, others);
  return campaignOf(last.farmId, openCampaign({ year, start, end }));
}

function campaignBefore(next: Campaign, others: Campaign[]): Campaign {
  const days = { start: addYears(next.start, -1), end: addDays(next.start, -1) };
  const year = freeYear(Math.min(next.year, yearOf(next.end)), -1, others);
  return campaignOf(next.farmId, openCampaign({ year, ...days }));
}

/** Its year, or that of its dates if it was named after an earlier one. */
function latestYearOf({ year, start }: Campaign): number {
  return Math.max(year, yearOf(start));
}

/** The first release let a campaign be given any year, whatever its dates. */
function freeYear(from: number, step: 1 | -1, others: Campaign[]): number {
  const year = from + step;
  return others.some((other) => other.year === year) ? freeYear(year, step, others) : year;
}

/** The shared days go to a closed campaign, or else to the later one. One left with no day is dropped. */
function addWithoutOverlap(earlier: Campaign[], next: Campaign): Campaign[] {
  const lastClosed = earlier.findLast(({ status }) => status === 'closed');
  const givesWay =
    next.status === 'open' && lastClosed !== undefined && next.start <= lastClosed.end;
  const start = givesWay ? addDays(lastClosed.end, 1) : next.start;
  if (start > next.end) return earlier;

  const shortened = earlier
    .filter((campaign) => campaign.start < start)
    .map((campaign) =>
      campaign.end < start ? campaign : { ...campaign, end: addDays(start, -1) },
    );
  return [...shortened, { ...next, start }];
}

/** A gap gets the years that are missing. What is left of it joins a neighbour, an open one if it can. */
function withoutGaps(campaigns: Campaign[]): Campaign[] {
  const filled: Campaign[] = [];
  for (const next of campaigns) {
    let last = filled.pop();
    if (last === undefined) {
      filled.push(next);
      continue;
    }

    const eve = addDays(next.start, -1);
    while (last.end < eve && campaignAfter(last, campaigns).year < latestYearOf(next)) {
      filled.push(last);
      last = campaignAfter(last, campaigns);
    }
    if (last.status === 'closed' && next.status === 'open')
      filled.push(last, { ...next, start: addDays(last.end, 1) });
    else filled.push({ ...last, end: eve }, next);
  }
  return filled;
}
