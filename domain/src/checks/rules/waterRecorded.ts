import { plantingOn, type Plot } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { type Cycle, cyclesIn } from '../../notebook/cycles';
import { cycleOfRecord } from '../../notebook/recordCycles';
import { recordsOfType } from '../../records/record';
import { overlaps, sharedDays } from '../../values/period';
import { findGaps, type Gap, type Missing } from '../findings';
import { onDaysWhen } from '../plotDays';

/** Each irrigated crop that the campaign harvests needs water. Until a harvest, any of its cycles' will do. */
export function waterRecorded({ plots, ledger, campaign }: CampaignBook): Gap[] {
  const whileIrrigated = onDaysWhen(campaign, ({ irrigated }) => irrigated);

  function lacksWater(plot: Plot): Missing {
    const isDry = (cycle: Cycle) => ledger.wateringsOfCycle(plot, cycle).length === 0;
    const harvest = recordsOfType(ledger.recordsIn(plot, campaign), 'harvest').find(
      (one) => plantingOn(plot, one.date).irrigated && isDry(cycleOfRecord(plot, one)),
    );
    if (harvest === undefined) return cyclesIn(plot, campaign).every(isDry) && whileIrrigated(plot);

    const cycle = cycleOfRecord(plot, harvest);
    const growing = sharedDays(cycle, { start: cycle.start, end: harvest.date });
    // Olives that are picked late may have grown wholly in the campaign before.
    return { days: overlaps(growing, campaign) ? sharedDays(growing, campaign) : growing };
  }

  return findGaps('plot', plots.filter(whileIrrigated), { irrigation: lacksWater });
}
