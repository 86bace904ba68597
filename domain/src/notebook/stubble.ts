import { isAnnual } from '../crops/cycleDays';
import { plantingOn, type PlotBody } from '../farms/plot';
import { addDays, addMonths } from '../values/day';
import { type Cycle, cycleOn } from './cycles';

/** Any longer, and it may have been a crop whose sowing was not entered. */
const mostMonthsOfStubble = 8;

/** The cycle between an annual crop's yearly day and the sowing that follows it, if there is one. */
export function stubbleAfter(plot: PlotBody, cycle: Cycle): Cycle | null {
  const next = cycleOn(plot, addDays(cycle.end, 1));
  const isStubble =
    !next.isSown &&
    isAnnual(plantingOn(plot, next.start).crop) &&
    next.end < addMonths(next.start, mostMonthsOfStubble) &&
    cycleOn(plot, addDays(next.end, 1)).isSown;
  return isStubble ? next : null;
}
