import { type CampaignBody, campaignIdOf, openCampaign } from '@notebook/domain/farms/campaign';
import { isRange } from '@notebook/domain/records/rangeParts';
import type { RecordBody } from '@notebook/domain/records/record';
import { type Day, yearOf } from '@notebook/domain/values/day';

import type { FarmBook } from '../farmBook';
import type { Block, Job } from './jobs';

/** A crop's year of work, by `MM-DD`, from September to August. */
export type Season = [monthAndDay: string, job: Job][];

const firstDay = '09-01';

/** A campaign is named after the year in which it ends. */
export function campaignYearOf(day: Day): number {
  return yearOf(day) + (day.slice(5) >= firstDay ? 1 : 0);
}

export function campaignOf(year: number): CampaignBody {
  return openCampaign({ year, start: `${year - 1}-${firstDay}`, end: `${year}-08-31` });
}

export function dayInCampaign(year: number, monthAndDay: string): Day {
  return `${monthAndDay >= firstDay ? year - 1 : year}-${monthAndDay}`;
}

/** The whole of the last campaign, and the current one as far as `until`. */
export function addSeasons(book: FarmBook, block: Block, season: Season, until = book.today): void {
  const currentYear = campaignYearOf(book.today);
  addSeason(book, block, season, currentYear - 1, until);
  addSeason(book, block, season, currentYear, until);
}

export function addSeason(
  book: FarmBook,
  block: Block,
  season: Season,
  year: number,
  until = book.today,
): void {
  for (const [monthAndDay, job] of season) {
    const day = dayInCampaign(year, monthAndDay);
    const record = day <= until && job(block, day);
    // A range of days is entered once it is over.
    if (record && !(isRange(record) && record.endDate > until))
      book.add('records', asKnownOn(book.today, record), { day });
  }
}

/** Call it last: a closed campaign takes no more records. */
export function addCampaigns(book: FarmBook, earlier: CampaignBody['status'], count = 2): void {
  const currentYear = campaignYearOf(book.today);
  for (let year = currentYear - count + 1; year <= currentYear; year++) {
    const status = year === currentYear ? 'open' : earlier;
    book.add('campaigns', { ...campaignOf(year), status }, { id: campaignIdOf(book.id, year) });
  }
}

export function asKnownOn(today: Day, record: RecordBody): RecordBody {
  const isStillGrazing = record.type === 'grazing' && (record.endDate ?? today) > today;
  return isStillGrazing ? { ...record, endDate: null } : record;
}
