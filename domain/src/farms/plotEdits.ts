import { addDays, type Day, latestDay } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { pick } from '../values/pick';
import type { CampaignBody } from './campaign';
import { closedCampaignChangedBy, closedCampaignsOf, type IsCitedIn } from './closedPlots';
import { heldSinceOf, plantedOn, type PlotBody } from './plot';
import {
  changePlotFrom,
  changesBetween,
  correctChange,
  correctPlot,
  lastChangeOn,
  moveChange,
  startPlanting,
  takeBackChange,
  withPastOf,
} from './plotChanges';
import {
  cropFacts,
  factNames,
  type PlotChanges,
  type PlotFacts,
  stateOn,
  statesOf,
  withStates,
} from './plotStates';
import { completes } from './sigpac';

/** What a plot's form changed. `day` is the one whose facts it showed. */
export type DetailsEdit = {
  kind: 'details';
  day: Day;
  changes: PlotChanges;
  /** The day from which the dated facts changed. Left out where they were always so. */
  from?: Day;
  name?: string;
  firstPlantedOn?: Day | null;
};

/** Everything that a user can do to a plot that exists, short of deleting it. */
export type PlotEdit =
  | DetailsEdit
  | { kind: 'planting'; from: Day; changes: PlotChanges }
  /** Corrects the entry of its history that holds on `day`, and gives it another `start`. */
  | { kind: 'entry'; day: Day; changes: PlotChanges; start?: Day | null }
  | { kind: 'removal'; from: Day };

export type PlotRefusal =
  | { code: 'closed-campaign'; year: number }
  | { code: 'day-has-planting' }
  | { code: 'first-crop-too-late' };

/** A blank that describes another fact, and so is filled from the day that that one changes. */
const describedFacts: Partial<Record<keyof PlotFacts, keyof PlotFacts>> = {
  irrigationSystem: 'irrigated',
  sigpacAreaHa: 'sigpacRef',
  waterPointDistanceM: 'waterPoint',
};

/** The changes that may have come about on a day. A filled blank, or the crop's name, was always so. */
export function datedChangesIn(plot: PlotBody, { day, changes }: DetailsEdit): PlotChanges {
  const { facts } = stateOn(plot, day);
  const wasBlank = (name: keyof PlotFacts) =>
    name === 'sigpacRef'
      ? completes(changes.sigpacRef ?? '', facts.sigpacRef)
      : facts[name] === '' || facts[name] === null;
  const hadValue = (name: keyof PlotFacts | undefined) =>
    name !== undefined && name in changes && !wasBlank(name);
  const isDated = (name: keyof PlotFacts) =>
    name in changes &&
    !cropFacts.includes(name) &&
    (hadValue(name) || hadValue(describedFacts[name]));
  return pick(changes, factNames.filter(isDated));
}

/** The plot after an edit, and why it cannot be saved so, if it cannot. */
export function editPlot<Edited extends PlotBody>(
  before: Edited,
  edit: PlotEdit,
  campaigns: CampaignBody[],
  isCitedIn: IsCitedIn,
): { plot: Edited; refusal: PlotRefusal | null } {
  const edited = applyEdit(before, edit, closedCampaignsOf(before, campaigns, isCitedIn));
  // A crop may have been sown in a campaign that was closed before the plot was added.
  const earlier = campaigns.filter(({ end }) => end < heldSinceOf(before));
  const heldSince = afterAllClosed(earlier, heldSinceOf(edited));
  const plot = withStates({ ...edited, heldSince }, statesOf(edited));

  const closed = closedCampaignChangedBy({ before, after: plot }, campaigns, isCitedIn);
  if (closed !== null) return { plot, refusal: { code: 'closed-campaign', year: closed.year } };
  if (landsOnPlanting(before, edit)) return { plot, refusal: { code: 'day-has-planting' } };
  return { plot, refusal: isFirstCropLate(plot) ? { code: 'first-crop-too-late' } : null };
}

/**
 * A phone may have edited or added a plot while another closed a campaign, and been refused. This keeps
 * what it did to the open years. `accepted` is the plot as the server has it, if at all.
 */
export function sparingClosed<Edited extends PlotBody>(
  plot: Edited,
  accepted: PlotBody | null,
  campaigns: CampaignBody[],
  isCitedIn: IsCitedIn,
): Edited {
  const changed = closedCampaignChangedBy({ before: accepted, after: plot }, campaigns, isCitedIn);
  if (changed === null) return plot;

  const day = afterAllClosed(campaigns, changed.end);
  return accepted === null
    ? withStates({ ...plot, heldSince: day }, statesOf(plot))
    : withPastOf(plot, day, accepted, closedCampaignsOf(accepted, campaigns, isCitedIn));
}

/** That day, or the first that no closed campaign reaches. */
export function afterAllClosed(campaigns: CampaignBody[], day: Day): Day {
  const closed = campaigns.filter(({ status }) => status === 'closed');
  return latestDay([day, ...closed.map(({ end }) => addDays(end, 1))]) ?? day;
}

function applyEdit<Edited extends PlotBody>(
  plot: Edited,
  edit: PlotEdit,
  closed: Period[],
): Edited {
  switch (edit.kind) {
    case 'details':
      return editDetails(plot, edit, closed);
    case 'planting': {
      const { from, changes } = edit;
      const isOtherCrop = 'crop' in changesBetween(stateOn(plot, from).facts, changes);
      return startPlanting(plot, from, isOtherCrop ? { ...unnamed, ...changes } : changes, closed);
    }
    case 'entry': {
      const { day, changes, start } = edit;
      const corrected = correctChange(plot, day, changes, closed);
      const from = lastChangeOn(plot, day);
      if (start === undefined) return corrected;
      if (from === null) return { ...corrected, firstPlantedOn: start };
      return start === null || start === from
        ? corrected
        : moveChange(corrected, from, start, closed);
    }
    case 'removal':
      return takeBackChange(plot, edit.from, closed);
  }
}

/** What another crop does not inherit from the one before it. */
const unnamed = { otherCropName: '', variety: '', cycleDay: null };

function editDetails<Edited extends PlotBody>(
  plot: Edited,
  edit: DetailsEdit,
  closed: Period[],
): Edited {
  const { day, changes, from, name = plot.name, firstPlantedOn = plot.firstPlantedOn } = edit;
  const named = { ...plot, name, firstPlantedOn };
  if (from === undefined) return correctPlot(named, day, changes, closed);

  const dated = datedChangesIn(plot, edit);
  const others = factNames.filter((fact) => fact in changes && !(fact in dated));
  // It must reach the day that the form showed, past any change or closed campaign on the way.
  const onTheWay = [
    ...plot.plantings.slice(1).map((entry) => entry.from),
    ...closed.map(({ end }) => addDays(end, 1)),
  ].filter((next) => from < next && next <= day && !closed.some((year) => isWithin(year, next)));

  return [from, ...onTheWay].reduce(
    (changed, start) => changePlotFrom(changed, start, dated, closed),
    correctPlot(named, day, pick(changes, others), closed),
  );
}

/** A planting is moved to the day of another, which would be lost. */
function landsOnPlanting(plot: PlotBody, edit: PlotEdit): boolean {
  if (edit.kind !== 'entry' || !edit.start) return false;
  const from = lastChangeOn(plot, edit.day);
  const isSownOn = (day: Day) => plantedOn(plot, day) === day;
  return from !== null && from !== edit.start && isSownOn(from) && isSownOn(edit.start);
}

function isFirstCropLate({ firstPlantedOn, plantings: [, ...later] }: PlotBody): boolean {
  return (
    firstPlantedOn !== null &&
    later.some(({ from, continues }) => !continues && from <= firstPlantedOn)
  );
}
