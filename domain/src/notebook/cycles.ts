import { endOfSeason, isAnnual, usualCycleDay } from '../crops/cycleDays';
import { plantedOn, type Planting, plantingOn, type PlotBody } from '../farms/plot';
import { addDays, addMonths, type Day, yearOf } from '../values/day';
import { isWithin, type Period } from '../values/period';

/** One season's worth of a planting. A plot's cycles follow one another with no gap. */
export type Cycle = Period & {
  /** It starts with a sowing or planting, and not on its crop's day of the year. */
  isSown: boolean;
};

const monthsAnAnnualIsWhole = 11;

/**
 * A crop sown this shortly before its group's day is only early, and has the whole year that follows.
 * What a greenhouse plants before May is its spring crop.
 */
const monthsSownEarly = { greenhouse: 2, elsewhere: 5 };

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

/** A sown annual that nothing follows yet: it will be pulled up long before the yearly day ends it. */
export function isOpenEnded(plot: PlotBody, cycle: Cycle, today: Day): boolean {
  return (
    cycle.isSown &&
    isWithin(cycle, today) &&
    isAnnual(plantingOn(plot, cycle.start).crop) &&
    !cycleAfter(plot, cycle).isSown
  );
}

/** Whether a cycle has its arable crop only from the year before, since no sowing starts it. */
export function isCarriedOver(plot: PlotBody, { start, isSown }: Cycle): boolean {
  return !isSown && endOfSeason(plantingOn(plot, start).crop) !== null;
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
