import Big from 'big.js';

import { periodOf } from '../records/dayRange';
import type { Day } from '../values/day';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { overlaps, type Period, sharedDays } from '../values/period';
import { changeIn, type Movement } from './movements';
import type { StockItem } from './stock';

/** `opening + bought - used + corrected = closing`. An item's first count is a correction. */
export type Balance = Record<'opening' | 'bought' | 'used' | 'corrected' | 'closing', Decimal> & {
  /** How many uses are in none of these figures. */
  uncounted: number;
};

/** At the end of that day. */
export function balanceOn({ movements }: StockItem, day: Day): Decimal {
  return changeOver({ start: '', end: day }, movements);
}

export function balanceOver(stocked: StockItem, period: Period): Balance {
  const within = stocked.movements.filter((movement) => overlaps(period, periodOf(movement)));
  const ofKind = (wanted: Movement['kind']) => within.filter(({ kind }) => kind === wanted);
  const closing = balanceOn(stocked, period.end);
  return {
    opening: toDecimal(new Big(closing).minus(changeOver(period, within))),
    bought: changeOver(period, ofKind('purchase')),
    used: toDecimal(new Big(changeOver(period, ofKind('use'))).abs()),
    corrected: changeOver(period, ofKind('count')),
    closing,
    uncounted: ofKind('uncounted').length,
  };
}

/** A range gives the share of its days that are in the period. */
function changeOver(period: Period, movements: Movement[]): Decimal {
  return sum(
    movements.flatMap((movement) => {
      const days = periodOf(movement);
      if (!overlaps(period, days)) return [];
      const isCut = movement.kind === 'use' && (days.start < period.start || days.end > period.end);
      return isCut ? changeIn(sharedDays(period, days), movement) : movement.change;
    }),
  );
}
