import { endOfSeason, isBare, isFedAhead } from '../crops/cycleDays';
import { plantingOn, type PlotBody } from '../farms/plot';
import { isManure } from '../records/fertiliser';
import type { FertiliserPlanBody } from '../records/fertiliserPlan';
import type { RecordBody } from '../records/record';
import { addDays, addMonths, type Day, daysBetween, yearOf } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { type Cycle, cycleAfter, cycleOn, cyclesIn, isCarriedOver, isStubble } from './cycles';

export type Dated = Pick<RecordBody, 'type' | 'date'> &
  Pick<FertiliserPlanBody, 'plannedCrop' | 'plannedFrom'> & {
    kind?: string | null;
    materialClass?: number | null;
  };

/** How long before a sowing a dressing may be the new crop's. The margins are our own. */
const daysDressedAhead = { ofAnyKind: 30, ofBaseDressing: 60, offSeason: 365 };

/** A crop that starts nearer than this to the end of its season is a second crop, or next year's. */
const fewestMonthsOfSeason = 3;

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

/**
 * Shortly before a sowing, only a top dressing is the old crop's. Earlier, a base dressing or an
 * amendment is still the new crop's, unless it is nearer to the old one's sowing. Between two arable
 * crops it always is, and so is manure. Olives are fed for the coming year as theirs ends.
 */
export function cycleOfDressing(plot: PlotBody, dressing: Dated): Cycle {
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

/** Whether a record prepares arable land for a crop whose sowing is not entered. */
export function awaitsSowing(plot: PlotBody, record: Dated): boolean {
  return (
    record.type === 'fertiliser' &&
    isGroundwork(record) &&
    isCarriedOver(plot, cycleOfDressing(plot, record))
  );
}
