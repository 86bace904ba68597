import isEqual from 'fast-deep-equal';

import { addDays, type Day } from '../values/day';
import type { Period } from '../values/period';
import { pick } from '../values/pick';
import {
  heldSinceOf,
  type Land,
  landShape,
  numberOfEntry,
  type Planting,
  plantingOn,
  plantingShape,
  type PlotBody,
  type PlotEntry,
} from './plot';

/** All that can change about a plot from one day to the next. */
export type PlotFacts = Omit<Planting, 'from'> & Land;
export type PlotChanges = Partial<PlotFacts>;

/** What a new plot has until someone says otherwise. */
export const defaultFacts = {
  otherCropName: '',
  variety: '',
  irrigated: false,
  irrigationSystem: null,
  cover: 'open-air',
  cycleDay: null,
  cadastralRef: '',
  sigpacRef: '',
  landUse: null,
  sigpacAreaHa: null,
  nitrateZone: false,
  protectedZone: 'no',
  waterPoint: 'none',
  waterPointDistanceM: null,
  archived: false,
} as const;

/** A plot as it stands from one day until its next state. */
export type PlotState = { from: Day; continues: boolean; number: number; facts: PlotFacts };

const landFields = landShape.props.map(({ key }) => key);
const plantingFields = plantingShape.omit('from').props.map(({ key }) => key);

export const factNames: (keyof PlotFacts)[] = [...plantingFields, ...landFields];

/** The facts that stay with the land when its crop changes. */
export const lastingFacts: (keyof PlotFacts)[] = [...landFields, 'areaHa', 'organic'];

/** The facts that say which crop it is. Only a planting changes them: anything else corrects them. */
export const cropFacts: (keyof PlotFacts)[] = ['crop', 'otherCropName', 'variety', 'cycleDay'];

export function statesOf(plot: PlotBody): PlotState[] {
  return plot.plantings.map((entry) => stateOf(plot, entry));
}

export function stateOn(plot: PlotBody, day: Day): PlotState {
  return stateOf(plot, plantingOn(plot, day));
}

/** Those that hold at some time in the period. The first is given as starting with it. */
export function statesIn(plot: PlotBody, { start, end }: Period): PlotState[] {
  const later = statesOf(plot).filter(
    ({ from }, index) => index > 0 && start < from && from <= end,
  );
  return [{ ...stateOn(plot, start), from: start }, ...later];
}

/** Those in which the farm had the plot. For one that only a record brings into the period, all of them. */
export function statesInUse(plot: PlotBody, period: Period): PlotState[] {
  const states = statesIn(plot, period);
  const inUse = states.filter(({ facts }) => !facts.archived);
  return inUse.length > 0 ? inUse : states;
}

/** Whether the farm had the plot in use at some time in the period. */
export function isHeldIn(plot: PlotBody, period: Period): boolean {
  return (
    heldSinceOf(plot) <= period.end && statesIn(plot, period).some(({ facts }) => !facts.archived)
  );
}

export function newPlot(name: string, facts: PlotFacts, heldSince: Day): PlotBody {
  const land = landIn(facts);
  const first = entryOf({ from: heldSince, continues: false, number: 0, facts }, 0, land);
  return {
    ...land,
    name,
    heldSince: null,
    firstPlantedOn: null,
    retiredNumber: null,
    plantings: [first],
  };
}

/** The plot with another history. The states are in order, and there is at least one. */
export function withStates<Changed extends PlotBody>(plot: Changed, states: PlotState[]): Changed {
  const land = landIn(states.at(-1)?.facts ?? plot);
  const [first = plot.plantings[0], ...later] = states.map((state, index) =>
    entryOf(state, index, land),
  );

  // The shape wants the days in order, and the first entry's says nothing that `heldSince` cannot.
  const heldSince = heldSinceOf(plot);
  const from = later[0] && later[0].from <= heldSince ? addDays(later[0].from, -1) : heldSince;
  return {
    ...plot,
    ...land,
    heldSince: from === heldSince ? null : heldSince,
    plantings: [{ ...first, from }, ...later],
  };
}

/** The plot as it was known on a day, without what came later. */
export function plotUntil<Known extends PlotBody>(plot: Known, day: Day): Known {
  const states = statesOf(plot).filter(({ from }, index) => index === 0 || from <= day);
  const isSownLater = plot.firstPlantedOn !== null && plot.firstPlantedOn > day;
  const known = isSownLater ? { ...plot, firstPlantedOn: null } : plot;
  return states.length === plot.plantings.length ? known : withStates(known, states);
}

function stateOf(plot: PlotBody, entry: PlotEntry): PlotState {
  const { from, continues, land, number, ...planting } = entry;
  return {
    from,
    continues,
    number: numberOfEntry(plot, entry),
    facts: { ...planting, ...landIn(land ?? plot) },
  };
}

function entryOf(
  { from, continues, number, facts }: PlotState,
  index: number,
  latestLand: Land,
): PlotEntry {
  const land = landIn(facts);
  return {
    ...pick(facts, plantingFields),
    from,
    continues,
    land: isEqual(land, latestLand) ? null : land,
    number: number === index ? null : number,
  };
}

function landIn(source: Land): Land {
  return pick(source, landFields);
}
