import { plantingOn, type Plot } from '../../farms/plot';
import { statesInUse } from '../../farms/plotStates';
import type { CampaignBook } from '../../notebook/campaignBook';
import { type Cycle, cyclesIn, cyclesOfRecords } from '../../notebook/cycles';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

/** Each irrigated crop that the campaign harvests needs water. Until a harvest, any of its cycles' will do. */
export function waterRecorded({ plots, ledger, campaign }: CampaignBook): Gap[] {
  function lacksWater(plot: Plot): boolean {
    const isDry = (cycle: Cycle) =>
      recordsOfType(ledger.recordsOfCycle(plot, cycle), 'irrigation').length === 0;
    const harvested = recordsOfType(ledger.recordsIn(plot, campaign), 'harvest').filter(
      ({ date }) => plantingOn(plot, date).irrigated,
    );
    return cyclesOfRecords(plot, harvested).some(isDry) || cyclesIn(plot, campaign).every(isDry);
  }

  const irrigated = plots.filter((plot) =>
    statesInUse(plot, campaign).some(({ facts }) => facts.irrigated),
  );
  return findGaps('plot', irrigated, { irrigation: lacksWater });
}
