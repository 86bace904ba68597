import {
  type Calendar,
  calendarOf,
  campaignOn,
  campaignsIn,
} from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { addDays, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readFarmRows, selectRows } from '../readRows';
import { isRangeInto, readStayPeriods } from './stays';

export function readCalendar(db: Database, farmId: string): Calendar {
  return calendarOf(farmId, readFarmRows(db, 'campaigns', farmId));
}

export function readEveryCalendar(db: Database): Calendar[] {
  const byFarm = groupBy(selectRows(db, 'campaigns'), ({ farmId }) => farmId);
  return selectRows(db, 'farms').map(({ id }) => calendarOf(id, byFarm.get(id) ?? []));
}

/** Newest first: today's campaign, each that has a row, and each that holds anything. */
export function readCampaignsInUse(db: Database, farmId: string, today: Day): Campaign[] {
  const stored = readFarmRows(db, 'campaigns', farmId);
  const calendar = calendarOf(farmId, stored);
  const inUse = calendar.campaigns.filter(({ year }) => stored.some((row) => row.year === year));
  inUse.push(campaignOn(calendar, today));
  for (const stay of readStayPeriods(db, farmId, today)) inUse.push(...campaignsIn(calendar, stay));
  inUse.push(...readBusyCampaigns(db, farmId, calendar));
  return newestFirst(inUse);
}

/** Those in use, and the empty years since the first that was saved, which have a notebook too. */
export function readCampaignsKept(db: Database, farmId: string, today: Day): Campaign[] {
  const calendar = readCalendar(db, farmId);
  const start = calendar.campaigns[0]?.start ?? today;
  const sinceFirst = campaignsIn(calendar, { start, end: today });
  return newestFirst([...readCampaignsInUse(db, farmId, today), ...sinceFirst]);
}

function newestFirst(campaigns: Campaign[]): Campaign[] {
  const distinct = new Map(campaigns.map((campaign) => [campaign.id, campaign]));
  return [...distinct.values()].sort((one, other) => other.start.localeCompare(one.start));
}

function readBusyCampaigns(db: Database, farmId: string, calendar: Calendar): Campaign[] {
  const busy: Campaign[] = [];
  let day = readFirstBusyDay(db, farmId);
  while (day !== null) {
    const campaign = campaignOn(calendar, day);
    busy.push(campaign);
    day = readFirstBusyDay(db, farmId, addDays(campaign.end, 1));
  }
  return busy;
}

/** Of the campaigns that hold anything. */
export function readBusyYears(db: Database, farmId: string): number[] {
  return readBusyCampaigns(db, farmId, readCalendar(db, farmId)).map(({ year }) => year);
}

/** The first day with a record, an incident, a purchase or a count, of all or from a day on. */
export function readFirstBusyDay(db: Database, farmId: string, from: Day = ''): Day | null {
  const isLive = sql`farm_id = ${farmId} AND deleted = 0`;
  const matches = sql`${isLive} AND date >= ${from}`;
  const [first] = db.all<{ day: Day | null }>(sql`
    SELECT min(day) AS day FROM (
      SELECT min(date) AS day FROM records WHERE ${matches}
      UNION ALL SELECT ${from} FROM records WHERE ${isLive} AND ${isRangeInto(from)}
      UNION ALL SELECT min(date) FROM incidents WHERE ${matches}
      UNION ALL SELECT min(date) FROM trap_counts WHERE ${matches}
      UNION ALL SELECT min(date) FROM purchases WHERE ${matches}
      UNION ALL SELECT min(date) FROM stock_counts WHERE ${matches})`);
  return first?.day ?? null;
}

/** Newest first. */
export function readCampaignYears(db: Database, farmId: string, today: Day): number[] {
  return readCampaignsInUse(db, farmId, today).map(({ year }) => year);
}
