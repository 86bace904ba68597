import Big from 'big.js';

import { addDays, type Day, daysBetween } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';
import type { TrapCountBody } from './trap';

/** Traps are read every week or two, so an older count no longer says what is flying now. */
const daysACountHolds = 21;

/** A longer pause is a winter, which would squeeze the present flight into a chart's corner. */
const longestPauseDays = 90;

/** A count, with the one that last emptied the trap. */
export type Reading<Count = TrapCountBody> = { count: Count; previous: Count | null };

export function isOverThreshold({ count, threshold }: TrapCountBody): boolean {
  return count > threshold;
}

export function oldestCurrentDay(today: Day): Day {
  return addDays(today, -daysACountHolds);
}

export function readingsOf<Count>(newestFirst: Count[]): Reading<Count>[] {
  return newestFirst.map((count, index) => ({ count, previous: newestFirst[index + 1] ?? null }));
}

/** The latest season up to today, oldest first. It goes back only as far as one threshold judges it. */
export function chartedCounts(newestFirst: TrapCountBody[], today: Day): TrapCountBody[] {
  const made = newestFirst.filter(({ date }) => date <= today);
  const first = readingsOf(made).findIndex(
    (reading) =>
      reading.previous?.threshold !== reading.count.threshold ||
      daysCatching(reading) > longestPauseDays,
  );
  return made.slice(0, first + 1).reverse();
}

/**
 * All the catches over all the days that the traps hung. A trap's first count of a season is left
 * out, since nothing says how long it had been catching.
 */
export function catchesPerTrapAndDay(readings: Reading[]): Decimal | null {
  const timed = readings.filter(
    (reading) => daysCatching(reading) > 0 && daysCatching(reading) <= longestPauseDays,
  );
  if (timed.length === 0) return null;

  const catches = timed.reduce((total, { count }) => total + count.count, 0);
  const trapDays = timed.reduce((total, reading) => total + daysCatching(reading), 0);
  return toDecimal(new Big(catches).div(trapDays));
}

function daysCatching({ count, previous }: Reading): number {
  return previous === null ? 0 : daysBetween(previous.date, count.date);
}
