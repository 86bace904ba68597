import isEqual from 'fast-deep-equal';

import type { Day } from '../values/day';
import type { Period } from '../values/period';
import { pick } from '../values/pick';
import type { PlotBody } from './plot';
import {
  cropFacts,
  factNames,
  lastingFacts,
  type PlotChanges,
  type PlotState,
  statesOf,
  withStates,
} from './plotStates';

// The steps that the edits of `plotChanges.ts` are made of.

/** A state with only the facts that it brings. */
export type Step = Omit<PlotState, 'facts'> & { facts: PlotChanges };

/** Takes the steps in order of their days. Those of one day make one state, a sowing if either is. */
export function statesAfter(first: PlotState, steps: Step[]): PlotState[] {
  const inOrder = [...steps].sort(
    (one, other) =>
      one.from.localeCompare(other.from) || Number(one.continues) - Number(other.continues),
  );
  const earlier: PlotState[] = [];
  let last = first;

  for (const step of inOrder) {
    const joinsLast = last !== first && last.from === step.from;
    if (!joinsLast) earlier.push(last);
    last = { ...(joinsLast ? last : step), facts: { ...last.facts, ...step.facts } };
  }
  return [...earlier, last];
}

export function sowOn(plot: PlotBody, day: Day): PlotState[] {
  return splitAt(statesOf(plot), day).map((state, index) =>
    index > 0 && state.from === day ? { ...state, continues: false } : state,
  );
}

/** The day's crop goes on until the next sowing, over any correction that was made to another. */
export function withOneCrop(states: PlotState[], day: Day): PlotState[] {
  const at = indexOn(states, day);
  const next = states.findIndex(({ continues }, index) => index > at && !continues);
  return states.map((state, index) =>
    index > at && (next === -1 || index < next)
      ? { ...state, facts: { ...state.facts, ...pick((states[at] ?? state).facts, cropFacts) } }
      : state,
  );
}

/**
 * Changes each fact in the day's state, and in its neighbours for as long as they agree with it.
 * A change never passes one of the `bounds`, and a fact of the crop never passes a sowing.
 */
export function spread(
  given: PlotState[],
  day: Day,
  changes: PlotChanges,
  bounds: (Day | null)[],
): PlotState[] {
  let states = bounds.filter((bound) => bound !== null).reduce(splitAt, given);
  const at = indexOn(states, day);

  for (const name of factNames.filter((fact) => fact in changes)) {
    const startsRun = states.map(
      ({ from, continues, facts }, index) =>
        index === 0 ||
        bounds.includes(from) ||
        facts[name] !== states[index - 1]?.facts[name] ||
        !(continues || lastingFacts.includes(name)),
    );
    const first = startsRun.lastIndexOf(true, at);
    const end = [...startsRun, true].indexOf(true, at + 1);
    states = states.map((state, index) =>
      first <= index && index < end
        ? { ...state, facts: { ...state.facts, [name]: changes[name] } }
        : state,
    );
  }
  return states;
}

function indexOn(states: PlotState[], day: Day): number {
  return states.findLastIndex(({ from }, index) => index === 0 || from <= day);
}

/** Makes a state start on that day, with the facts that already held. */
export function splitAt(states: PlotState[], day: Day): PlotState[] {
  const at = indexOn(states, day);
  return states.flatMap((state, index) =>
    index === at && (index === 0 || state.from !== day)
      ? [state, { ...state, from: day, continues: true }]
      : state,
  );
}

/** Drops the states that change nothing, and gives each new one a number that none has had. */
export function withTidyStates<Edited extends PlotBody>(
  plot: Edited,
  states: PlotState[],
  closed: Period[],
): Edited {
  const needed = states.filter((state, index) => {
    const previous = states[index - 1];
    // A closed campaign's SIEX file may hold its number.
    const mayLoseNumber =
      state.number === previous?.number || closed.every(({ end }) => end < state.from);
    return !(state.continues && isEqual(state.facts, previous?.facts) && mayLoseNumber);
  });

  // Of the parts of a state that was split, the one that did not change keeps its number.
  const keepers = statesOf(plot).flatMap((old) => {
    const parts = needed.filter(({ number }) => number === old.number);
    const unchanged = parts.filter(
      ({ facts, continues }, index) => isEqual(facts, old.facts) && (index === 0 || continues),
    );
    return unchanged.length > 0 ? unchanged : parts.slice(0, 1);
  });
  let lastNumber = Math.max(
    highestNumberOf([...statesOf(plot), ...states]),
    plot.retiredNumber ?? 0,
  );
  const numbered = needed.map((state) =>
    keepers.includes(state) ? state : { ...state, number: ++lastNumber },
  );
  const retiredNumber = lastNumber > highestNumberOf(numbered) ? lastNumber : null;
  return withStates({ ...plot, retiredNumber }, numbered);
}

function highestNumberOf(states: PlotState[]): number {
  return Math.max(...states.map(({ number }) => number));
}
