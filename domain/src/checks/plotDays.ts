import type { Plot } from '../farms/plot';
import { type PlotFacts, statesIn, statesInUse } from '../farms/plotStates';
import { addDays } from '../values/day';
import type { Period } from '../values/period';
import type { Missing } from './findings';

/** A test of a plot, which answers with the first of the campaign's days on which its facts were so. */
export function onDaysWhen(
  campaign: Period,
  isSo: (facts: PlotFacts) => boolean,
): (plot: Plot) => Missing {
  return (plot) => {
    const start = statesInUse(plot, campaign).find(({ facts }) => isSo(facts))?.from;
    if (start === undefined) return false;

    const next = statesIn(plot, campaign).find(({ from }) => from > start);
    return { days: { start, end: next ? addDays(next.from, -1) : campaign.end } };
  };
}
