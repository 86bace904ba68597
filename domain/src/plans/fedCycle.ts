import type { Plot } from '../farms/plot';
import { type Cycle, cycleOn } from '../notebook/cycles';
import type { FertiliserBody } from '../records/fertiliser';
import { addDays, daysBetween } from '../values/day';

/** Our own margin. */
const mostDaysBeforeSowing = 30;

/** The cycle that answers for a dressing. Shortly before a sowing, only a top dressing is the old crop's. */
export function cycleFedBy(plot: Plot, { date, kind }: FertiliserBody): Cycle {
  const cycle = cycleOn(plot, date);
  const next = cycleOn(plot, addDays(cycle.end, 1));
  const isAheadOfSowing = next.isSown && daysBetween(date, next.start) <= mostDaysBeforeSowing;
  return isAheadOfSowing && kind !== 'top-dressing' ? next : cycle;
}
