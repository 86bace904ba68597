import type { PlotBody } from '../farms/plot';
import { type Cycle, cycleAfter, isStubble } from './cycles';

/** The cycle between an annual crop's yearly day and the sowing that follows it, if there is one. */
export function stubbleAfter(plot: PlotBody, cycle: Cycle): Cycle | null {
  const next = cycleAfter(plot, cycle);
  return isStubble(plot, next) ? next : null;
}
