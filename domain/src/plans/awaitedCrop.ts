import { plantingOn, type Plot } from '../farms/plot';
import { startPlanting } from '../farms/plotChanges';
import { daysDressed, isWorkedIn } from '../notebook/dressedCycles';
import { countsTowards, cycleOfRecord } from '../notebook/recordCycles';
import type { Ledger } from '../notebook/ledger';
import type { FertiliserBody } from '../records/fertiliser';
import type { FertiliserPlan } from '../records/fertiliserPlan';
import { type FieldRecord, recordsOfType } from '../records/record';
import { addDays, addMonths, type Day } from '../values/day';
import { planInForce } from './planInForce';

const mostMonthsSownLate = 3;

/** The latest plan of a crop that is not entered yet, if the dressing would be that crop's once it is. */
export function planAwaitingSowing(
  plans: FertiliserPlan[],
  plot: Plot,
  dressing: FertiliserBody,
): FertiliserPlan | null {
  const cycle = cycleOfRecord(plot, dressing);
  if (cycle.isSown && dressing.date < cycle.start) return null;

  function awaits(plan: FertiliserPlan): boolean {
    const { plannedCrop: crop = null, plannedFrom = null } = plan;
    if (crop === null || plannedFrom === null) return false;
    const sownOn = sowingAfter(dressing, plannedFrom);
    if (sownOn === null) return false;
    if (plantingOn(plot, cycleOfRecord(plot, plan).start).crop === crop) return false;

    const sown = startPlanting(plot, sownOn, { crop }, []);
    return cycleOfRecord(sown, dressing).start === sownOn;
  }
  return plans.findLast(awaits) ?? null;
}

/** The planned day, or the morrow of a base dressing that shows the sowing to be late. */
function sowingAfter(dressing: FertiliserBody, plannedFrom: Day): Day | null {
  if (dressing.date < plannedFrom) return plannedFrom;
  const isLate = isWorkedIn(dressing) && dressing.date < addMonths(plannedFrom, mostMonthsSownLate);
  return isLate ? addDays(dressing.date, 1) : null;
}

/** What a plan's crop has been given on a plot, with what waits for it and counts for no other plan. */
export function dressingsOfPlan(ledger: Ledger, plot: Plot, plan: FertiliserPlan): FieldRecord[] {
  const cycle = cycleOfRecord(plot, plan);
  const plans = ledger.plansOf(plot);
  const waitsForIt = (dressing: FertiliserBody) =>
    planAwaitingSowing([plan], plot, dressing) !== null &&
    planInForce(plans, plot, cycleOfRecord(plot, dressing)) === null;

  return recordsOfType(ledger.recordsIn(plot, daysDressed(plot, cycle)), 'fertiliser').filter(
    (dressing) => countsTowards(cycle, plot, dressing) || waitsForIt(dressing),
  );
}
