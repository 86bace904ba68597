import { lastDayOfLateHarvest } from '../crops/cycleDays';
import { type CampaignBody, lastDayKnownIn } from '../farms/campaign';
import { type Planting, plantingOn, type PlotBody } from '../farms/plot';
import { addDays, addMonths, type Day, daysBetween, yearOf } from '../values/day';
import { type Cycle, cycleOn, cyclesIn } from './cycles';
import { cycleOfDressing, type Dated } from './dressedCycles';

/** A plan is written ahead of the crop that it is for. */
const monthsPlannedAhead = { ofSowing: 3, ofNewYear: 2 };

/** The cycle that a record counts towards on one of its plots. */
export function cycleOfRecord(plot: PlotBody, record: Dated): Cycle {
  const { type, date, plannedCrop, plannedFrom } = record;
  if (type === 'harvest') return cycleOfHarvest(plot, date);
  if (type === 'fertiliser') return cycleOfDressing(plot, record);
  if (type !== 'fertiliser-plan') return cycleOn(plot, date);
  return plannedCrop && plannedFrom
    ? cycleNamed(plot, { crop: plannedCrop, from: plannedFrom }, date)
    : cycleOfPlan(plot, date);
}

export function countsTowards(cycle: Cycle, plot: PlotBody, record: Dated): boolean {
  return cycleOfRecord(plot, record).start === cycle.start;
}

/**
 * The day on which to read a plot for a record: its own, or for a plan written ahead the first of the
 * crop that it is for. A closed campaign reads no day after its last, since that could still change.
 */
export function dayOfCrop(plot: PlotBody, record: Dated, campaign: CampaignBody): Day {
  return record.type === 'fertiliser-plan' ? firstDayInCycle(plot, record, campaign) : record.date;
}

function firstDayInCycle(plot: PlotBody, record: Dated, campaign: CampaignBody): Day {
  const { start } = cycleOfRecord(plot, record);
  return record.date < start && start <= lastDayKnownIn(campaign) ? start : record.date;
}

export type NamedCrop = Pick<Planting, 'crop' | 'otherCropName' | 'variety'>;

/**
 * The crop that a record is on, or that a base dressing is for. A plan that names its own keeps it,
 * though the plot does not have it yet.
 */
export function cropOfRecord(plot: PlotBody, record: Dated, campaign: CampaignBody): NamedCrop {
  const planting = plantingOn(plot, firstDayInCycle(plot, record, campaign));
  const { plannedCrop = planting.crop } = record;
  return plannedCrop === planting.crop
    ? planting
    : { crop: plannedCrop, otherCropName: '', variety: '' };
}

function cycleOfHarvest(plot: PlotBody, day: Day): Cycle {
  const cycle = cycleOn(plot, day);
  const lastLateDay = lastDayOfLateHarvest(plantingOn(plot, day).crop);
  const isLate =
    !cycle.isSown && lastLateDay !== null && day <= `${yearOf(cycle.start)}-${lastLateDay}`;
  return isLate ? cycleOn(plot, addDays(cycle.start, -1)) : cycle;
}

/** A sowing comes before the old crop's yearly day, which would give the plan to the stubble. */
function cycleOfPlan(plot: PlotBody, day: Day): Cycle {
  const cycle = cycleOn(plot, day);
  const startingWithin = (months: number) =>
    cyclesIn(plot, { start: day, end: addMonths(day, months) }).slice(1);
  const next =
    startingWithin(monthsPlannedAhead.ofSowing).find(({ isSown }) => isSown) ??
    startingWithin(monthsPlannedAhead.ofNewYear)[0];
  if (next === undefined) return cycle;

  const isNearerToNext = daysBetween(day, next.start) < daysBetween(cycle.start, day);
  return isNearerToNext || !cycle.isSown ? next : cycle;
}

/**
 * The crop's cycle that starts nearest to the planned day, since a sowing is seldom on time. Until the
 * plot has one, it is a year from that day, in which nothing else counts.
 */
function cycleNamed(
  plot: PlotBody,
  { crop, from }: { crop: string; from: Day },
  written: Day,
): Cycle {
  const ofCropFrom = (start: Day) =>
    cyclesIn(plot, { start, end: addMonths(start, monthsPlannedAhead.ofSowing) }).filter(
      (cycle) => plantingOn(plot, cycle.start).crop === crop,
    );
  const distanceOf = ({ start }: Cycle) => Math.abs(daysBetween(from, start));
  const [nearest] = ofCropFrom(from).sort((one, other) => distanceOf(one) - distanceOf(other));
  if (nearest === undefined)
    return { start: from, end: addDays(addMonths(from, 12), -1), isSown: true };
  if (nearest.isSown) return nearest;

  // A sowing that was entered after the plan shows that this cycle was only the stubble.
  return ofCropFrom(written > from ? written : from).find(({ isSown }) => isSown) ?? nearest;
}
