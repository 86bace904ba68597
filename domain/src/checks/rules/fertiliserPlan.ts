import { areaOn, type Plot } from '../../farms/plot';
import { statesInUse } from '../../farms/plotStates';
import type { CampaignBook } from '../../notebook/campaignBook';
import { type Cycle, cyclesIn } from '../../notebook/cycles';
import { recordsOfType } from '../../records/record';
import { isWithin, sharedDays } from '../../values/period';
import { findGaps, type Gap, type Missing } from '../findings';

// Royal Decree 1051/2022, article 4.
const dutyFrom = '2026-09-01';
const mostExemptDryHectares = 10;

/** Each crop cycle that was fertilised in the campaign needs a plan, whichever campaign holds that. */
export function fertiliserPlan(book: CampaignBook): Gap[] {
  const { plots, ledger, campaign } = book;
  if (isExempt(book)) return [];

  function lacksPlan(plot: Plot, cycle: Cycle): Missing {
    const records = ledger.recordsOfCycle(plot, cycle);
    const dressing = recordsOfType(records, 'fertiliser').find(
      ({ date }) => date >= dutyFrom && isWithin(campaign, date),
    );
    if (dressing === undefined) return false;

    // A dressing ahead of a sowing follows the plan that is already written for the next crop.
    const untilDressing = { start: cycle.start, end: dressing.date };
    const plans = recordsOfType(
      [...records, ...ledger.recordsIn(plot, untilDressing)],
      'fertiliser-plan',
    );
    return plans.length === 0 && { days: sharedDays(untilDressing, campaign) };
  }

  return findGaps('plot', plots, {
    fertiliserPlan: (plot) =>
      cyclesIn(plot, campaign)
        .map((cycle) => lacksPlan(plot, cycle))
        .find(Boolean) ?? false,
  });
}

function isExempt({ plots, campaign }: CampaignBook): boolean {
  const states = plots.flatMap((plot) => statesInUse(plot, campaign));
  const isDry = states.every(({ facts }) => !facts.irrigated);
  return isDry && Number(areaOn(plots, campaign.end)) <= mostExemptDryHectares;
}
