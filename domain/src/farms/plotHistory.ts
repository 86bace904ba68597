import isEqual from 'fast-deep-equal';

import { addDays, type Day, daysBetween } from '../values/day';
import { type Calendar, isClosedOn } from './calendar';
import type { PlotBody } from './plot';
import { type PlotFacts, stateOn } from './plotStates';

/** A planting or a dated change, as the user sees it. */
export type HistoryEntry = {
  /** Null for a first crop whose sowing is not known. */
  start: Day | null;
  isPlanting: boolean;
  facts: PlotFacts;
  /** The facts until then. Null for the plot's first crop. */
  before: PlotFacts | null;
  /** Its day in the plot's body, and so a day on which it holds. */
  from: Day;
};

/** Oldest first. */
export function historyOfPlot(plot: PlotBody): HistoryEntry[] {
  return plot.plantings.flatMap(({ from }) => {
    const entry = entryOn(plot, from);
    return entry.from === from ? entry : [];
  });
}

/** The entry that holds on a day. A state that is kept only for its SIEX number is none. */
export function entryOn(plot: PlotBody, day: Day): HistoryEntry {
  const { from, continues, facts } = stateOn(plot, day);
  if (from === plot.plantings[0].from)
    return { start: plot.firstPlantedOn, isPlanting: true, facts, before: null, from };

  const eve = addDays(from, -1);
  const before = stateOn(plot, eve).facts;
  if (continues && isEqual(facts, before)) return entryOn(plot, eve);
  return { start: from, isPlanting: !continues, facts, before, from };
}

/** The open day nearest to today on which an entry holds. Null where closed campaigns have them all. */
export function openDayOf(
  plot: PlotBody,
  { from }: HistoryEntry,
  calendar: Calendar,
  today: Day,
): Day | null {
  const next = historyOfPlot(plot).find((entry) => entry.from > from)?.from;
  const holds = (day: Day) => from <= day && (next === undefined || day < next);
  const edges = calendar.campaigns.flatMap(({ start, end }) => [
    addDays(start, -1),
    addDays(end, 1),
  ]);
  const distanceOf = (day: Day) => Math.abs(daysBetween(today, day));

  const [nearest = null] = [today, from, next ? addDays(next, -1) : from, ...edges]
    .filter((day) => holds(day) && !isClosedOn(calendar, day))
    .sort((one, other) => distanceOf(one) - distanceOf(other));
  return nearest;
}
