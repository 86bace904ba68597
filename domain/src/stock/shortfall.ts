import Big from 'big.js';

import { jobKeyOf } from '../records/job';
import type { FieldRecord } from '../records/record';
import type { Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import type { Item } from './item';
import { fromLastCount, itemUsedBy, leftWithout, type Stock, type StockItem } from './stock';
import { amountIn, type Use } from './uses';

/** `saved` are the job's own records, where it is being edited. */
export type PlannedJob = { date: Day; saved: FieldRecord[] };

/** In the item's measure. */
export type Shortfall = { item: Item; needed: Decimal; left: Decimal };

/** Null where there is enough, and where the store cannot tell. */
export function shortfallOf(stock: Stock, use: Use, job: PlannedJob): Shortfall | null {
  const stocked = itemUsedBy(stock, use);
  if (stocked === undefined || !takesFromWhatIsLeft(stocked, job)) return null;

  const needed = amountIn(stocked.item.measure, use);
  const left = leftWithout(
    stocked,
    job.saved.map(({ id }) => id),
  );
  // Sharing a pass among its crops leaves a remainder in the last places.
  if (needed === null || new Big(needed).minus(left).round(6).lte(0)) return null;
  return { item: stocked.item, needed, left };
}

/** A job from before the item's first day, or inside its last count, takes nothing. */
function takesFromWhatIsLeft(stocked: StockItem, { date, saved }: PlannedJob): boolean {
  const [start] = fromLastCount(stocked).movements;
  if (start === undefined || date > start.date) return true;
  const seenIds = start.kind === 'count' ? start.count.seenIds : [];
  return date === start.date && !saved.some((record) => seenIds.includes(jobKeyOf(record)));
}
