import { heldSinceOf, plantedOn, plantingOn, type Plot } from '../farms/plot';
import { changesBetween } from '../farms/plotChanges';
import type { PlotEdit } from '../farms/plotEdits';
import { type PlotChanges, stateOn } from '../farms/plotStates';
import { type Occasion, plotsOf } from '../records/envelope';
import { addDays, type Day } from '../values/day';
import { groupBy } from '../values/groupBy';
import { isWithin, type Period } from '../values/period';

// No link is stored between a sowing and its planting: they go together by their days.

/** What a sowing's form says. `crop` is empty unless it is to start one. */
export type SowingChoices = Occasion & { crop: string; variety: string; movesPlanting: boolean };

export type AroundSowing = {
  plots: Plot[];
  /** Those of `daysAroundSowing`. */
  harvests: Occasion[];
  /** The sowing as it was, where this is an edit. */
  edited: (Occasion & { variety?: string }) | null;
};

/** A planting may be dated from the land's preparation, or have been planned for a little later. */
export function daysAroundSowing(day: Day): Period {
  return { start: addDays(day, -90), end: addDays(day, 30) };
}

/** The start of a planting that the plot already has for this sowing. A harvest in between makes it another crop's. */
export function startFor(
  plot: Plot,
  { date, crop }: Pick<SowingChoices, 'date' | 'crop'>,
  harvests: Occasion[],
): Day | null {
  const around = daysAroundSowing(date);
  const pickingDays = harvests
    .filter(({ plotIds }) => plotIds.includes(plot.id))
    .map((harvest) => harvest.date);
  const isParted = (start: Day) =>
    pickingDays.some((day) => (start < day && day <= date) || (date < day && day <= start));

  const starts = [plantedOn(plot, date), nextPlantedAfter(plot, date)]
    .filter((start) => start !== null)
    .filter((start) => isWithin(around, start) && !isParted(start));
  return starts.find((start) => crop === '' || plantingOn(plot, start).crop === crop) ?? null;
}

function nextPlantedAfter(plot: Plot, day: Day): Day | null {
  const starts = plot.plantings.map(({ from }) => plantedOn(plot, from));
  return starts.find((start) => start !== null && start > day) ?? null;
}

/** Whether it is the sowing of the crop that the plot was added with, which has no day yet. */
function datesFirstCrop(plot: Plot, { date, crop }: SowingChoices, harvests: Occasion[]): boolean {
  const isUndated = plot.firstPlantedOn === null && plantedOn(plot, date) === null;
  const isNewToFarm = heldSinceOf(plot) >= daysAroundSowing(date).start;
  const wasPicked = harvests.some(
    (harvest) => harvest.plotIds.includes(plot.id) && harvest.date <= date,
  );
  return isUndated && isNewToFarm && !wasPicked && plantingOn(plot, date).crop === crop;
}

/** The plots whose planting began with the sowing, now that its day or variety is being changed. */
export function plotsThatMayFollow(
  { date, variety }: SowingChoices,
  { plots, edited }: AroundSowing,
): Plot[] {
  if (edited === null) return [];

  const isChanged = date !== edited.date || (variety !== '' && variety !== edited.variety);
  return plotsOf(edited, plots).filter(
    (plot) => isChanged && plantedOn(plot, edited.date) === edited.date,
  );
}

/** What saving a sowing does to its plots. Those that get the same edit are together. */
export function plantingEditsOf(
  sowing: SowingChoices,
  around: AroundSowing,
): { plotIds: string[]; edit: PlotEdit }[] {
  const { date, crop, variety } = sowing;
  const following = sowing.movesPlanting ? plotsThatMayFollow(sowing, around) : [];

  function editOf(plot: Plot): PlotEdit | null {
    if (around.edited && following.includes(plot))
      return correction(plot, around.edited.date, date, sowing);
    if (crop === '') return null;

    const start = startFor(plot, sowing, around.harvests);
    if (start !== null) return correction(plot, start, start < date ? start : date, sowing);
    if (datesFirstCrop(plot, sowing, around.harvests)) {
      const changes = changesBy(sowing, plot, date);
      return { kind: 'details', day: date, changes, firstPlantedOn: date };
    }
    return { kind: 'planting', from: date, changes: { crop, otherCropName: '', variety } };
  }

  const edits = around.plots.map((plot) => ({ id: plot.id, edit: editOf(plot) }));
  return [...groupBy(edits, ({ edit }) => JSON.stringify(edit)).values()].flatMap((alike) =>
    alike[0]?.edit ? { plotIds: alike.map(({ id }) => id), edit: alike[0].edit } : [],
  );
}

/** Gives the planting of `start` the sowing's crop and variety, where it names them. */
function correction(plot: Plot, start: Day, newStart: Day, sowing: SowingChoices): PlotEdit | null {
  // One that stays may have begun in a closed campaign, which must keep it as it was.
  const day = start === newStart ? sowing.date : start;
  const changes = changesBy(sowing, plot, day);

  if (start === newStart)
    return Object.keys(changes).length > 0 ? { kind: 'entry', day, changes } : null;
  return start === plot.firstPlantedOn
    ? { kind: 'details', day, changes, firstPlantedOn: newStart }
    : { kind: 'entry', day, changes, start: newStart };
}

function changesBy({ crop, variety }: SowingChoices, plot: Plot, day: Day): PlotChanges {
  const { facts } = stateOn(plot, day);
  const isOtherCrop = crop !== '' && crop !== facts.crop;
  return changesBetween(
    facts,
    isOtherCrop ? { crop, otherCropName: '', variety } : { variety: variety || facts.variety },
  );
}
