import { addDays, addMonths, type Day, daysBetween } from '../values/day';
import type { Period } from '../values/period';
import { refuse } from '../values/problems';

/** The days of an irrigation or a fertigation. One of a single day has no `endDate`. */
export type DayRange = { date: Day; endDate?: Day };

/** Royal Decree 1051/2022, article 5.1.f, allows a fortnight, and the 16th to the 31st is one. */
export const mostDaysInRange = 16;

export function periodOf({ date, endDate = date }: DayRange): Period {
  return { start: date, end: endDate };
}

export function rangeOf({ start, end }: Period): DayRange {
  return start === end ? { date: start } : { date: start, endDate: end };
}

export function dayCountOf({ date, endDate }: DayRange): number {
  return endDate === undefined ? 1 : daysBetween(date, endDate) + 1;
}

/** For a shape's `narrow`. */
export function isValidRange(range: DayRange, context: Parameters<typeof refuse>[0]): boolean {
  const days = dayCountOf(range);
  if (days < 1) return refuse(context, 'ends-before-start', 'endDate');
  return days <= mostDaysInRange || refuse(context, 'over-a-fortnight', 'endDate');
}

/** The 1st to the 15th of the day's month, or the 16th to its end. */
export function fortnightOf(day: Day): Period {
  const month = day.slice(0, 7);
  return day < `${month}-16`
    ? { start: `${month}-01`, end: `${month}-15` }
    : { start: `${month}-16`, end: addDays(addMonths(`${month}-01`, 1), -1) };
}
