import type { Plot } from '../farms/plot';
import { periodOf } from '../records/dayRange';
import { cutRange, isRange } from '../records/rangeParts';
import type { FieldRecord, RecordBody } from '../records/record';
import { compareDays } from '../values/day';
import { cyclesIn } from './cycles';

/** A range is cut wherever one of its plots changes or starts a cycle. Any other record is whole. */
export function stretchesOf<Whole extends RecordBody>(record: Whole, plots: Plot[]): Whole[] {
  const body: RecordBody = record;
  if (!isRange(body)) return [record];

  const firstDays = plots.flatMap((plot) => [
    ...plot.plantings.slice(1).map(({ from }) => from),
    ...cyclesIn(plot, periodOf(body)).map(({ start }) => start),
  ]);
  return cutRange(record, firstDays);
}

/** The same for many records, in order of date. Those of one day keep their order. */
export function inStretches<Whole extends RecordBody>(
  records: Whole[],
  plotsOf: (record: Whole) => Plot[],
): Whole[] {
  return records
    .flatMap((record): Whole[] =>
      isRange(record) ? stretchesOf(record, plotsOf(record)) : [record],
    )
    .sort((one, other) => compareDays(one.date, other.date));
}

/** Tells the stretches of one record apart. */
export function stretchKeyOf({ id, date }: FieldRecord): string {
  return `${id} ${date}`;
}
