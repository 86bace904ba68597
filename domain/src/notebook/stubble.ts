import type { PlotBody } from '../farms/plot';
import type { RecordBody } from '../records/record';
import { addDays, type Day } from '../values/day';
import { type Cycle, cycleAfter, cycleOn, isCarriedOver, isStubble } from './cycles';
import { awaitsSowing } from './dressedCycles';
import { cycleOfRecord } from './recordCycles';

/** The cycle between an annual crop's yearly day and the sowing that follows it, if there is one. */
export function stubbleAfter(plot: PlotBody, cycle: Cycle): Cycle | null {
  const next = cycleAfter(plot, cycle);
  return isStubble(plot, next) ? next : null;
}

/**
 * Whether a cycle is what the last crop left, as far as is known on a day. Where no sowing is ever
 * entered, one that has begun is taken for the same crop again.
 */
export function isLeftByLastCrop(plot: PlotBody, cycle: Cycle, day: Day): boolean {
  return (
    isCarriedOver(plot, cycle) &&
    (day < cycle.start || cycleOn(plot, addDays(cycle.start, -1)).isSown)
  );
}

/** Whether a dressing lies on stubble, with no sowing entered yet to tell whose it is. */
export function waitsOnStubble(plot: PlotBody, record: RecordBody): boolean {
  return (
    awaitsSowing(plot, record) && isLeftByLastCrop(plot, cycleOfRecord(plot, record), record.date)
  );
}
