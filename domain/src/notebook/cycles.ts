import {
  endOfSeason,
  isAnnual,
  isBare,
  isFedAhead,
  lastDayOfLateHarvest,
  usualCycleDay,
} from '../crops/cycleDays';
import { type CampaignBody, lastDayKnownIn } from '../farms/campaign';
import { plantedOn, type Planting, plantingOn, type PlotBody } from '../farms/plot';
import { isManure } from '../records/fertiliser';
import type { FertiliserPlanBody } from '../records/fertiliserPlan';
import type { RecordBody } from '../records/record';
import { addDays, addMonths, type Day, daysBetween, yearOf } from '../values/day';
import { isWithin, type Period } from '../values/period';

/** One season's worth of a planting. A plot's cycles follow one another with no gap. */
export type Cycle = Period & {
  /** It starts with a sowing or planting, and not on its crop's day of the year. */
  isSown: boolean;
};

type Dated = Pick<RecordBody, 'type' | 'date'> &
  Pick<FertiliserPlanBody, 'plannedCrop' | 'plannedFrom'> & {
    kind?: string | null;
    materialClass?: number | null;
  };

const monthsAnAnnualIsWhole = 11;

/**
 * A crop sown this shortly before its group's day is only early, and has the whole year that follows.
 * What a greenhouse plants before May is its spring crop.
 */
const monthsSownEarly = { greenhouse: 2, elsewhere: 5 };

/** A plan is written ahead of the crop that it is for. */
const monthsPlannedAhead = { ofSowing: 3, ofNewYear: 2 };

/** How long before a sowing a dressing may be the new crop's. The margins are our own. */
const daysDressedAhead = { ofAnyKind: 30, ofBaseDressing: 60, offSeason: 365 };

/** A crop that starts nearer than this to the end of its season is a second crop, or next year's. */
const fewestMonthsOfSeason = 3;

/** Any longer, and it may have been a crop whose sowing was not entered. */
const mostMonthsOfStubble = 8;

export function cycleDayOf({
  crop,
  cover,
  cycleDay,
}: Pick<Planting, 'crop' | 'cover' | 'cycleDay'>): string {
  return cycleDay ?? usualCycleDay(crop, { isInGreenhouse: cover === 'greenhouse' });
}

/** A check asks for the cycle of every record, and a plot is never changed in place. */
const knownCycles = new WeakMap<PlotBody, Cycle[]>();

export function cycleOn(plot: PlotBody, day: Day): Cycle {
  const known = knownCycles.get(plot) ?? [];
  const cycle = known.find((other) => isWithin(other, day)) ?? workOutCycle(plot, day);
  if (!known.includes(cycle)) knownCycles.set(plot, [...known, cycle]);
  return cycle;
}

function workOutCycle(plot: PlotBody, day: Day): Cycle {
  const sowings = sowingsOf(plot);
  const starts = [...sowings, ...yearlyStartsAround(plot, day)].sort();
  // No cycle lasts three years, so there is always a start on each side.
  const start = starts.findLast((candidate) => candidate <= day) ?? day;
  const next = starts.find((candidate) => candidate > day) ?? addDays(day, 1);
  return { start, end: addDays(next, -1), isSown: sowings.includes(start) };
}

/** Oldest first: every cycle that has a day in the period. */
export function cyclesIn(plot: PlotBody, { start, end }: Period): Cycle[] {
  const cycle = cycleOn(plot, start);
  return cycle.end >= end
    ? [cycle]
    : [cycle, ...cyclesIn(plot, { start: addDays(cycle.end, 1), end })];
}

/** Oldest first: every cycle that a dressing of the period may count towards. */
export function cyclesDressedIn(plot: PlotBody, { start, end }: Period): Cycle[] {
  const { offSeason, ofBaseDressing } = daysDressedAhead;
  const reach = hasOffSeason(plot, end) ? offSeason : ofBaseDressing;
  return cyclesIn(plot, { start, end: addDays(end, reach) }).filter(
    (cycle) => daysDressed(plot, cycle).start <= end,
  );
}

/** The days on which a dressing that counts towards the cycle may be dated. */
export function daysDressed(plot: PlotBody, { start, end, isSown }: Cycle): Period {
  if (hasOffSeason(plot, addDays(start, -1)))
    return { start: addDays(start, -daysDressedAhead.offSeason), end };
  if (isSown) return { start: addDays(start, -daysDressedAhead.ofBaseDressing), end };
  const isAhead = isFedAhead(plantingOn(plot, addDays(start, -1)).crop);
  return { start: isAhead ? addDays(start, -daysDressedAhead.ofAnyKind) : start, end };
}

/** Whether it only fills the time between an annual crop's yearly day and the next sowing. */
export function isStubble(plot: PlotBody, cycle: Cycle): boolean {
  return (
    !cycle.isSown &&
    isAnnual(plantingOn(plot, cycle.start).crop) &&
    cycle.end < addMonths(cycle.start, mostMonthsOfStubble) &&
    cycleAfter(plot, cycle).isSown
  );
}

export function cycleAfter(plot: PlotBody, { end }: Cycle): Cycle {
  return cycleOn(plot, addDays(end, 1));
}

/**
 * The cycle that arable land is waiting for, on a day between two crops. Until a sowing is entered it is
 * the next yearly one, so that the old crop's totals are the same in a campaign that is closed meanwhile.
 */
export function cycleAwaited(plot: PlotBody, day: Day): Cycle | null {
  if (!hasOffSeason(plot, day)) return null;

  const cycle = cycleOn(plot, day);
  const following = cycleAfter(plot, cycle);
  const next = isStubble(plot, following) ? cycleAfter(plot, following) : following;
  const seasonEnd = endOfSeason(plantingOn(plot, day).crop);
  const isWaiting =
    seasonEnd === null ? next.isSown : isStubble(plot, cycle) || day >= endIn(cycle, seasonEnd);
  return isWaiting && isWithin(daysDressed(plot, next), day) ? next : null;
}

function hasOffSeason(plot: PlotBody, day: Day): boolean {
  const { crop } = plantingOn(plot, day);
  return isBare(crop) || endOfSeason(crop) !== null;
}

function endIn({ start }: Cycle, seasonEnd: string): Day {
  const earliest = addMonths(start, fewestMonthsOfSeason);
  const end = `${yearOf(earliest)}-${seasonEnd}`;
  return end >= earliest ? end : addMonths(end, 12);
}

/** A sown annual that nothing follows yet: it will be pulled up long before the yearly day ends it. */
export function isOpenEnded(plot: PlotBody, cycle: Cycle, today: Day): boolean {
  return (
    cycle.isSown &&
    isWithin(cycle, today) &&
    isAnnual(plantingOn(plot, cycle.start).crop) &&
    !cycleAfter(plot, cycle).isSown
  );
}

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

/**
 * Shortly before a sowing, only a top dressing is the old crop's. Earlier, a base dressing or an
 * amendment is still the new crop's, unless it is nearer to the old one's sowing. Between two arable
 * crops it always is, and so is manure. Olives are fed for the coming year as theirs ends.
 */
function cycleOfDressing(plot: PlotBody, dressing: Dated): Cycle {
  const { date, kind } = dressing;
  const { ofAnyKind, ofBaseDressing } = daysDressedAhead;
  const cycle = cycleOn(plot, date);
  if (daysBetween(date, cycle.end) < ofAnyKind && isFedAhead(plantingOn(plot, date).crop)) {
    const next = cycleAfter(plot, cycle);
    if (!next.isSown) return next;
  }
  if (kind === 'top-dressing') return cycle;

  const ahead = { start: date, end: addDays(date, ofBaseDressing) };
  const sown = cyclesIn(plot, ahead).find(({ start, isSown }) => isSown && start > date);
  if (sown !== undefined) {
    const daysAhead = daysBetween(date, sown.start);
    const isNearer = !cycle.isSown || daysAhead < daysBetween(cycle.start, date);
    if (daysAhead <= ofAnyKind || (isWorkedIn(dressing) && isNearer)) return sown;
  }
  return isGroundwork(dressing) ? (cycleAwaited(plot, date) ?? cycle) : cycle;
}

export function isWorkedIn({ kind }: Dated): boolean {
  return kind === 'base-dressing' || kind === 'amendment';
}

function isGroundwork(dressing: Dated): boolean {
  const { kind, materialClass = null } = dressing;
  return isWorkedIn(dressing) || (kind !== 'top-dressing' && isManure({ materialClass }));
}

/** Whether a cycle has its arable crop only from the year before, since no sowing starts it. */
export function isCarriedOver(plot: PlotBody, { start, isSown }: Cycle): boolean {
  return !isSown && endOfSeason(plantingOn(plot, start).crop) !== null;
}

/** Whether a record prepares arable land for a crop whose sowing is not entered. */
export function awaitsSowing(plot: PlotBody, record: Dated): boolean {
  return (
    record.type === 'fertiliser' &&
    isGroundwork(record) &&
    isCarriedOver(plot, cycleOfDressing(plot, record))
  );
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

function sowingsOf({ plantings: [, ...later], firstPlantedOn }: PlotBody): Day[] {
  const days = later.filter(({ continues }) => !continues).map(({ from }) => from);
  const isFirst = firstPlantedOn !== null && days.every((day) => firstPlantedOn < day);
  return isFirst ? [firstPlantedOn, ...days] : days;
}

function yearlyStartsAround(plot: PlotBody, day: Day): Day[] {
  const cycleDays = new Map(plot.plantings.map((entry) => [entry, cycleDayOf(entry)]));
  const years = [-3, -2, -1, 0, 1, 2, 3].map((offset) => yearOf(day) + offset);
  return [...new Set(cycleDays.values())].flatMap((cycleDay) =>
    years
      .map((year) => `${year}-${cycleDay}`)
      .filter((start) => cycleDays.get(plantingOn(plot, start)) === cycleDay)
      .map((start) => putOffForYoungAnnual(plot, start))
      .filter((start) => start !== null),
  );
}

/**
 * A start that would split a young annual is put off, or dropped if the crop was only early. Were it
 * always dropped, barley sown in March would have one cycle for two harvests.
 */
function putOffForYoungAnnual(plot: PlotBody, start: Day): Day | null {
  const sown = plantedOn(plot, start);
  const { crop, cover } = plantingOn(plot, start);
  if (sown === null || start < sown || !isAnnual(crop)) return start;

  const grown = addMonths(sown, monthsAnAnnualIsWhole);
  if (start >= grown) return start;
  const monthsEarly = monthsSownEarly[cover === 'greenhouse' ? 'greenhouse' : 'elsewhere'];
  return start > addMonths(sown, monthsEarly) && plantedOn(plot, grown) === sown ? grown : null;
}
