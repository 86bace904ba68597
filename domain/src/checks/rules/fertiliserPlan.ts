import type { Plot } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import type { Cycle } from '../../notebook/cycles';
import { cyclesDressedIn } from '../../notebook/dressedCycles';
import { cycleOfRecord } from '../../notebook/recordCycles';
import { planAwaitingSowing } from '../../plans/awaitedCrop';
import { planDutyIn } from '../../plans/planDuty';
import { planInForce } from '../../plans/planInForce';
import { recordsOfType } from '../../records/record';
import { isWithin, sharedDays } from '../../values/period';
import { findGaps, type Gap, type Missing } from '../findings';

/** Each crop cycle that was fertilised in the campaign needs a plan, whichever campaign holds that. */
export function fertiliserPlan(book: CampaignBook): Gap[] {
  const { plots, ledger, campaign } = book;
  const isDue = planDutyIn(book);

  function lacksPlan(plot: Plot, cycle: Cycle): Missing {
    const records = ledger.recordsOfCycle(plot, cycle);
    const plans = ledger.plansOf(plot);
    const dressing = recordsOfType(records, 'fertiliser').find(
      (one) =>
        isWithin(campaign, one.date) &&
        isDue(plot, one.date) &&
        planAwaitingSowing(plans, plot, one) === null,
    );
    if (dressing === undefined || planInForce(plans, plot, cycle) !== null) return false;

    if (dressing.date < cycle.start)
      return { days: { start: dressing.date, end: dressing.date }, sownOn: cycle.start };

    // A dressing ahead of a sowing that is not entered yet follows the plan written for that crop.
    const untilDressing = { start: cycle.start, end: dressing.date };
    const isPlannedAhead = plans.some(
      (plan) => isWithin(untilDressing, plan.date) && cycleOfRecord(plot, plan).start > cycle.start,
    );
    return !isPlannedAhead && { days: sharedDays(untilDressing, campaign) };
  }

  return findGaps('plot', plots, {
    fertiliserPlan: (plot) =>
      cyclesDressedIn(plot, campaign)
        .map((cycle) => lacksPlan(plot, cycle))
        .find(Boolean) ?? false,
  });
}
