import { type } from 'arktype';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { addYears as addYearsToDate } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

import { refuse } from './problems';

/** `YYYY-MM-DD` on the phone's own calendar, never an instant. Days compare as plain strings. */
export type Day = string;

export const dayShape = type('string').narrow(
  (text, context) => isDay(text) || refuse(context, 'not-a-day'),
);

/** `MM-DD`, of a day that every year has. */
export const dayOfYearShape = type('string').narrow(
  (text, context) => isDay(`2001-${text}`) || refuse(context, 'not-a-day'),
);

/** `HH:MM` on the phone's own clock. */
export const timeShape = type('string').narrow(
  (text, context) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text) || refuse(context, 'not-a-time'),
);

/** A moment as `Date.toISOString` writes it. Clocks can be wrong, so it never orders changes. */
export const instantShape = type('string.date.iso').atMostLength(40);

export const monthNumbers = Array.from({ length: 12 }, (_, index) => index + 1);

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(...calendarParts(text));
}

export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** Local midnight. `new Date(day)` would be UTC midnight, which is the day before in the west. */
export function startOf(day: Day): Date {
  return new Date(...calendarParts(day));
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function addDays(day: Day, days: number): Day {
  return dayOf(addDaysToDate(startOf(day), days));
}

export function addMonths(day: Day, months: number): Day {
  return dayOf(addMonthsToDate(startOf(day), months));
}

export function addYears(day: Day, years: number): Day {
  return dayOf(addYearsToDate(startOf(day), years));
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(startOf(to), startOf(from));
}

export function compareDays(one: Day, other: Day): number {
  return Number(one > other) - Number(one < other);
}

export function latestDay(days: Day[]): Day | null {
  return days.reduce<Day | null>((latest, day) => (latest && latest > day ? latest : day), null);
}

function calendarParts(day: Day): [year: number, monthIndex: number, dayOfMonth: number] {
  return [yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))];
}

/** `01/06/2027`, as official papers write it. */
export function spanishDate(day: Day): string {
  return day.split('-').reverse().join('/');
}
