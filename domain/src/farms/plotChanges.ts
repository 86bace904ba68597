import { addDays, type Day, latestDay } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { pick } from '../values/pick';
import { heldSinceOf, type PlotBody } from './plot';
import {
  cropFacts,
  factNames,
  type PlotChanges,
  type PlotFacts,
  type PlotState,
  stateOn,
  statesOf,
} from './plotStates';
import {
  sowOn,
  splitAt,
  spread,
  statesAfter,
  type Step,
  withOneCrop,
  withTidyStates,
} from './reshapeStates';

// Every edit of a plot's history. `closed` is always the closed campaigns whose notebook has the plot.

/** The facts in which the second differs from the first. */
export function changesBetween(before: PlotFacts, after: PlotChanges): PlotChanges {
  return pick(
    after,
    factNames.filter((name) => name in after && before[name] !== after[name]),
  );
}

/** "It was always so": the day's facts are put right for as long as they held, up to a closed campaign. */
export function correctPlot<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  changes: PlotChanges,
  closed: Period[],
): Edited {
  return withTidyStates(plot, spread(statesOf(plot), day, changes, boundsOf(closed, day)), closed);
}

/** The same for the planting or dated change that holds on the day, leaving what came before it. */
export function correctChange<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  changes: PlotChanges,
  closed: Period[],
): Edited {
  const bounds = [...boundsOf(closed, day), lastChangeOn(plot, day)];
  return withTidyStates(plot, spread(statesOf(plot), day, changes, bounds), closed);
}

/** "From this day it is so": a change that starts no cycle, and holds until the fact next changes. */
export function changePlotFrom<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  changes: PlotChanges,
  closed: Period[],
): Edited {
  const bounds = [day, nextClosedDay(closed, day)];
  return withTidyStates(plot, spread(statesOf(plot), day, changes, bounds), closed);
}

/** A sowing or planting, which starts a cycle. It takes the place of any other of that day. */
export function startPlanting<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  changes: PlotChanges,
  closed: Period[],
): Edited {
  const { firstPlantedOn } = plot;
  const isFirst = firstPlantedOn !== null && day <= firstPlantedOn;
  if (isFirst && closed.some(({ end }) => end < day)) {
    // A closed campaign shows the first entry, so that stays and only its sowing moves out.
    const undated = { ...plot, firstPlantedOn: null };
    const parted = withTidyStates(undated, sowOn(plot, firstPlantedOn), closed);
    return startPlanting(parted, day, changes, closed);
  }

  // Before the first crop's known sowing, it is that crop which needs an entry of its own.
  const sown =
    day === firstPlantedOn ? statesOf(plot) : sowOn(plot, isFirst ? firstPlantedOn : day);
  const states = withOneCrop(spread(sown, day, changes, isFirst ? [] : [day]), day);
  const dated = isFirst ? { ...plot, firstPlantedOn: day } : plot;
  return withTidyStates(heldBy(dated, day), states, closed);
}

/** Takes back the planting or the dated change that starts on a day. What came before it goes on. */
export function takeBackChange<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  closed: Period[],
): Edited {
  const states = statesOf(plot).map((state, index) =>
    index > 0 && state.from === day ? { ...state, continues: true } : state,
  );
  const { facts } = stateOn(plot, addDays(day, -1));
  const undone = spread(states, day, facts, [day]);
  const wasSown = lastChangeOn(plot, day) === day && !stateOn(plot, day).continues;
  return withTidyStates(plot, wasSown ? withOneCrop(undone, day) : undone, closed);
}

/** Gives another day to the planting or the dated change that starts on one. The others keep theirs. */
export function moveChange<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  newDay: Day,
  closed: Period[],
): Edited {
  const isPlanting = !stateOn(plot, day).continues;
  const passed = day < newDay ? { start: day, end: newDay } : { start: newDay, end: day };

  const steps = statesOf(plot)
    .slice(1)
    .map((state): Step => {
      const { from, continues, facts } = state;
      const before = stateOn(plot, addDays(from, -1)).facts;
      const crop = pick(facts, cropFacts);
      // A change that has come under another planting says nothing about that crop.
      const ignored = isPlanting && isWithin(passed, from) ? crop : {};
      const changes = {
        ...changesBetween({ ...before, ...ignored }, facts),
        ...(!continues && crop),
      };
      return { ...state, from: from === day ? newDay : from, facts: changes };
    });

  const states = statesAfter(stateOn(plot, plot.plantings[0].from), steps);
  return withTidyStates(isPlanting ? heldBy(plot, newDay) : plot, states, closed);
}

/** The plot as it is from a day on, and before that as another version of it has it. */
export function withPastOf<Edited extends PlotBody>(
  plot: Edited,
  day: Day,
  past: PlotBody,
  closed: Period[],
): Edited {
  const isPast = ({ from }: PlotState, index: number) => index === 0 || from < day;
  const states = [
    ...statesOf(past).filter(isPast),
    ...splitAt(statesOf(plot), day).filter((state, index) => !isPast(state, index)),
  ];
  const retiredNumber = Math.max(plot.retiredNumber ?? 0, past.retiredNumber ?? 0);
  return withTidyStates({ ...plot, ...past, name: plot.name, retiredNumber }, states, closed);
}

/** When the planting or dated change that holds on a day began. Null for the plot's first state. */
export function lastChangeOn({ plantings: [, ...later] }: PlotBody, day: Day): Day | null {
  return later.findLast(({ from }) => from <= day)?.from ?? null;
}

/** A farm that sowed a plot on a day had it by then. */
function heldBy<Held extends PlotBody>(plot: Held, day: Day): Held {
  return day < heldSinceOf(plot) ? { ...plot, heldSince: day } : plot;
}

/** Where the open days around a day start, and where they are over. */
function boundsOf(closed: Period[], day: Day): (Day | null)[] {
  const lastClosedDay = latestDay(closed.map(({ end }) => end).filter((end) => end < day));
  return [lastClosedDay && addDays(lastClosedDay, 1), nextClosedDay(closed, day)];
}

function nextClosedDay(closed: Period[], day: Day): Day | null {
  return (
    closed
      .map(({ start }) => start)
      .filter((start) => start > day)
      .sort()[0] ?? null
  );
}
