import isEqual from 'fast-deep-equal';

import type { Item } from '../stock/item';
import { addYears, type Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import type { Quantity } from './bounds';

/**
 * What looks like a slip of the finger. A form asks about it, and saves if the user insists. It breaks
 * no rule, so the answer is not kept among a record's confirmations.
 */
export type Slip =
  | { code: 'future-day' | 'distant-day'; day: Day }
  | { code: 'absurd-figure'; quantity: Quantity; value: Decimal; unit: string }
  | { code: 'other-day-count'; copied: number; count: number }
  | { code: 'plot-out-of-scale'; areaHa: Decimal; largestHa: Decimal }
  | { code: 'plot-name-taken'; name: string }
  | { code: 'stock-out-of-scale'; item: Item; amount: Decimal; areaHa: Decimal };

/** For the day of anything that has happened, however long ago: a purchase, an inspection. */
export function slipsInPastDay(day: Day, today: Day): Slip[] {
  return day > today ? [{ code: 'future-day', day }] : [];
}

/** For the day of what is entered soon after it happens: a job, an incident, a count. */
export function slipsInDay(day: Day, today: Day): Slip[] {
  // A past day that is given the wrong year always lands this far back.
  return day <= addYears(today, -1) ? [{ code: 'distant-day', day }] : slipsInPastDay(day, today);
}

/** An edit is not asked again about what it left as it was. */
export function slipsAdded(before: Slip[], after: Slip[]): Slip[] {
  return after.filter((slip) => !before.some((old) => isEqual(old, slip)));
}
