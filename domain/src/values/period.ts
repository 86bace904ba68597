import type { Day } from './day';

/** Both days count. */
export type Period = { start: Day; end: Day };

export function isWithin({ start, end }: Period, day: Day): boolean {
  return start <= day && day <= end;
}

export function overlaps(one: Period, other: Period): boolean {
  return one.start <= other.end && other.start <= one.end;
}
