import { addDays, type Day, isDay } from '../values/day';
import { preparedOnce } from '../values/preparedOnce';
import type { ColumnWords } from './readCells';

// prettier-ignore
const months = [
  'ene|jan', 'feb', 'mar', 'abr|apr', 'may', 'jun', 'jul', 'ago|aug', 'sep|set', 'oct', 'nov', 'dic|dec',
].map((start) => new RegExp(`^(${start})`));

const threeParts = /^(\d{1,4})(?:[/. -]| de )(\d\d?|[a-z]{3,10})(?:[/. -]| del? )(\d{1,4})(?!\d)/;
const monthFirst = /^(0?\d|1[0-2])[/.-](1[3-9]|[23]\d)[/.-]\d/;
/** A date that lost its format is a count of days from this one. */
const spreadsheetEpoch = '1899-12-30';

/** The day comes before the month, as in Spain. A year alone says no day. */
export function readDay(word: string, { words }: ColumnWords): Day | null | undefined {
  if (/^(19|20)\d\d$/.test(word)) return null;
  if (/^[34]\d{4}$/.test(word)) return addDays(spreadsheetEpoch, Number(word));

  const [, first = '', middle = '', last = ''] = threeParts.exec(word) ?? [];
  if (first.length === 4) return dayFrom(first, middle, last);
  // Where some have the month first, 04/03 could be either.
  const isInDoubt = /^\d/.test(middle) && hasMonthFirst(words);
  return isInDoubt ? undefined : dayFrom(last, middle, first);
}

export function readAnsweredDay(answer: string): Day | undefined {
  return isDay(answer) ? answer : undefined;
}

const hasMonthFirst = preparedOnce((words: Set<string>) =>
  [...words].some((word) => monthFirst.test(word)),
);

function dayFrom(year: string, month: string, dayOfMonth: string): Day | undefined {
  const century = year.length === 2 ? (Number(year) < 50 ? '20' : '19') : '';
  const number = Number(month) || months.findIndex((name) => name.test(month)) + 1;
  const twoDigits = (part: string | number) => String(part).padStart(2, '0');
  return readAnsweredDay(`${century}${year}-${twoDigits(number)}-${twoDigits(dayOfMonth)}`);
}
