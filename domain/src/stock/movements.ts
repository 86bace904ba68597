import Big from 'big.js';

import { type DayRange, periodOf, rangeOf } from '../records/dayRange';
import { jobKeyOf } from '../records/job';
import { cutPeriod, isRange, shareOfDays } from '../records/rangeParts';
import type { FieldRecord } from '../records/record';
import { addDays, compareDays, type Day } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';
import { isWithin, type Period, sharedDays } from '../values/period';
import type { Purchase, PurchaseLine } from './purchase';
import type { Shelf } from './shelves';
import type { StockCount } from './stockCount';
import { amountIn, type Use } from './uses';

/** `whole` is what all the record's days took, in the item's measure. */
type Used = { kind: 'use'; record: FieldRecord; whole: Decimal };

/** What comes in or goes out. An `uncounted` use has no amount, or one that does not convert. */
type Flow = DayRange & { change: Decimal } & (
    | { kind: 'purchase'; purchase: Purchase; line: PurchaseLine }
    | Used
    | { kind: 'uncounted'; record: FieldRecord; use: Use }
  );

type Counted = DayRange & { kind: 'count'; count: StockCount; change: Decimal };

/**
 * A line of an item's ledger. `change` is negative for a use, and for a count is what it corrected.
 * A range of days that a count falls in has a line on each side of it.
 */
export type Movement = (Flow | Counted) & { balance: Decimal };

/** Oldest first. A range stands at its last day, after what was bought during it. */
export function movementsOf(shelf: Shelf): Movement[] {
  const flows = [
    ...shelf.bought.map(({ purchase, line }): Flow => {
      return { kind: 'purchase', date: purchase.date, change: line.amount, purchase, line };
    }),
    ...shelf.uses.flatMap(({ record, use }) => flowsOfUse(shelf, record, use)),
  ].sort((one, other) => compareDays(periodOf(one).end, periodOf(other).end));
  const counts = inOrder(shelf.counts, flows);

  // The flows before each count, and then those after the last.
  const spells = [...counts, null].map((count) => ({ count, flows: [] as Flow[] }));
  for (const flow of flows)
    spells[counts.findLastIndex((count) => !isInside(count, flow)) + 1]?.flows.push(flow);

  const movements: Movement[] = [];
  let balance = new Big(0);
  for (const { count, flows } of spells) {
    for (const flow of flows) {
      // A use that the first count had seen came before the store began.
      if (movements.length === 0 && flow.kind !== 'purchase') continue;
      balance = balance.plus(flow.change);
      movements.push({ ...flow, balance: toDecimal(balance) });
    }
    if (count === null) break;
    const change = toDecimal(balance.neg().plus(count.amount));
    balance = new Big(count.amount);
    movements.push({ kind: 'count', date: count.date, count, change, balance: toDecimal(balance) });
  }
  return movements;
}

/** What a use changed on those of its days. */
export function changeIn(days: Period, { record, whole }: Omit<Used, 'kind'>): Decimal {
  return toDecimal(new Big(isRange(record) ? shareOfDays(whole, record, days) : whole).neg());
}

function flowsOfUse({ item, firstDay, counts }: Shelf, record: FieldRecord, use: Use): Flow[] {
  const whole = amountIn(item.measure, use);
  return spellsOf(record, firstDay, counts).map((days) =>
    whole === null
      ? { kind: 'uncounted', ...rangeOf(days), change: '0', record, use }
      : { kind: 'use', ...rangeOf(days), change: changeIn(days, { record, whole }), record, whole },
  );
}

/** A record's days from the item's first, cut at each count. */
function spellsOf(record: FieldRecord, firstDay: Day, counts: StockCount[]): Period[] {
  if (!isRange(record)) return [{ start: record.date, end: record.date }];

  const days = sharedDays(periodOf(record), { start: firstDay, end: record.endDate });
  const cuts = counts
    .filter(({ date }) => isWithin(days, date))
    .map(({ date, seenIds }) => (seenIds.includes(jobKeyOf(record)) ? addDays(date, 1) : date));
  return cutPeriod(days, cuts);
}

function sourceIdOf(flow: Flow): string {
  return flow.kind === 'purchase' ? flow.purchase.id : jobKeyOf(flow.record);
}

/** Whether the counted amount already allows for it. */
function isInside({ date, seenIds }: StockCount, flow: Flow): boolean {
  return flow.date === date ? seenIds.includes(sourceIdOf(flow)) : flow.date < date;
}

/** Of one day's counts, the one that had seen more is the later, whichever reached the server first. */
function inOrder(counts: StockCount[], flows: Flow[]): StockCount[] {
  const ownIds = new Set([...counts.map(({ id }) => id), ...flows.map(sourceIdOf)]);
  const seenBy = ({ seenIds }: StockCount) => seenIds.filter((id) => ownIds.has(id)).length;
  return [...counts].sort(
    (one, other) => compareDays(one.date, other.date) || seenBy(one) - seenBy(other),
  );
}
