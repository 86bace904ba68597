import { plantingOn } from '../../farms/plot';
import { statesInUse } from '../../farms/plotStates';
import type { CampaignBook } from '../../notebook/campaignBook';
import type { Occasion } from '../../records/envelope';
import { findGaps, type Gap } from '../findings';

/** The organic rules go by the plot, so with none marked they would pass anything. */
export function organicPlots({ farm, plots, campaign }: CampaignBook): Gap[] {
  const states = plots.flatMap((plot) => statesInUse(plot, campaign));
  return findGaps('farm', [farm], {
    organicPlot: () => states.length > 0 && !states.some(({ facts }) => facts.organic),
  });
}

export function isOnOrganicPlot(book: CampaignBook, record: Occasion): boolean {
  return book.plotsOf(record).some((plot) => plantingOn(plot, record.date).organic);
}
