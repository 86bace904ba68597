import type { Day } from './day';

/** Both days count. */
export type Period = { start: Day; end: Day };

export function isWithin({ start, end }: Period, day: Day): boolean {
  return start <= day && day <= end;
}

/** Of two periods that overlap. */
export function sharedDays(one: Period, other: Period): Period {
  return {
    start: one.start > other.start ? one.start : other.start,
    end: one.end < other.end ? one.end : other.end,
  };
}

export function overlaps(one: Period, other: Period): boolean {
  return one.start <= other.end && other.start <= one.end;
}

export function isSamePeriod(one: Period, other: Period): boolean {
  return one.start === other.start && one.end === other.end;
}
