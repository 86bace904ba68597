// In the ledger a day is a number, counted from 1 January 2023.

const dayLength = 86_400_000;
const dayZero = Date.UTC(2023, 0, 1);

/** More than any history reaches. */
export const daysKept = 8 * 365;

const dateOf = (day) => new Date(dayZero + day * dayLength);

/** January is month 1. */
export const dayAt = (year, month, date) => (Date.UTC(year, month - 1, date) - dayZero) / dayLength;

export const calendarYearOf = (day) => dateOf(day).getUTCFullYear();

export const isoDay = (day) => dateOf(day).toISOString().slice(0, 10);

export const printedDay = (day) => isoDay(day).split('-').reverse().join('/');

export const hasDay = ({ start, end }, day) => start <= day && day <= end;

/** The same date, or the last of a month that is too short to have it. */
export function monthsAfter(day, months) {
  const date = dateOf(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + 1 + months];
  return Math.min(dayAt(year, month, date.getUTCDate()), dayAt(year, month + 1, 0));
}
