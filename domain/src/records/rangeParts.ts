import Big from 'big.js';

import { addDays, type Day, daysBetween } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';
import { isSamePeriod, isWithin, type Period, sharedDays } from '../values/period';
import { dayCountOf, type DayRange, periodOf, rangeOf } from './dayRange';
import { totalOfDressing } from './fertigationAmounts';
import type { RecordBody, RecordBodyOf } from './record';

type RangeBody = RecordBodyOf<'irrigation' | 'fertiliser'> & { endDate: Day };

/** Whether its amount is spread evenly over several days. */
export function isRange(record: RecordBody): record is RangeBody {
  return record.type !== 'grazing' && 'endDate' in record && record.endDate !== undefined;
}

/** The record on those of its days that are in the period, with their share. It must have some. */
export function clipRange<Whole extends RecordBody>(record: Whole, period: Period): Whole {
  const body: RecordBody = record;
  if (!isRange(body)) return record;

  const days = sharedDays(periodOf(body), period);
  if (isSamePeriod(days, periodOf(body))) return record;

  const { endDate, typedAmount, ...kept } = body;
  const share =
    body.type === 'irrigation'
      ? { m3: shareOfDays(body.m3, body, days) }
      : shareOfDressing(body, days);
  return { ...kept, ...rangeOf(days), ...share } as Whole;
}

/** Beside a total, the dose is a worked-out one, which is rounded only where it is shown. */
function shareOfDressing(body: RecordBodyOf<'fertiliser'>, days: Period): object {
  if (body.typedAmount === undefined) return { dose: shareOfDays(body.dose, body, days) };
  return {
    dose: toDecimal(new Big(body.dose).times(dayCountOf(rangeOf(days))).div(dayCountOf(body))),
    typedAmount: { value: shareOfDays(totalOfDressing(body), body, days), per: 'total' },
  };
}

/** Oldest first: a range's parts, with a new one from each of those days. Any other record is whole. */
export function cutRange<Whole extends RecordBody>(record: Whole, firstDays: Day[]): Whole[] {
  const body: RecordBody = record;
  if (!isRange(body)) return [record];

  return cutPeriod(periodOf(body), firstDays).map((days) => clipRange(record, days));
}

/** Oldest first: a period's parts, with a new one from each of those days. */
export function cutPeriod(period: Period, firstDays: Day[]): Period[] {
  const inside = firstDays.filter((day) => isWithin(period, day));
  const starts = [...new Set([period.start, ...inside])].sort();
  return starts.map((start, index) => {
    const next = starts[index + 1];
    return { start, end: next ? addDays(next, -1) : period.end };
  });
}

/** It is the running total that is rounded, so the shares add up to the amount. */
export function shareOfDays(amount: Decimal, range: DayRange, { start, end }: Period): Decimal {
  const dayCount = dayCountOf(range);
  const daily = new Big(amount).div(dayCount);
  const places = Math.max(2, 2 - daily.e);
  const ofFirst = (days: number) =>
    days === dayCount ? new Big(amount) : daily.times(days).round(places);

  const before = ofFirst(daysBetween(range.date, start));
  return toDecimal(ofFirst(daysBetween(range.date, end) + 1).minus(before));
}
