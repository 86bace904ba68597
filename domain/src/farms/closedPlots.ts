import isEqual from 'fast-deep-equal';

import type { Period } from '../values/period';
import type { CampaignBody } from './campaign';
import { plantedOn, type PlotBody } from './plot';
import { isHeldIn, plotUntil, statesIn } from './plotStates';

/** Whether a live record of the period cites the plot. */
export type IsCitedIn = (period: Period) => boolean;

/** The closed campaigns whose notebook has the plot. */
export function closedCampaignsOf<Closed extends CampaignBody>(
  plot: PlotBody,
  campaigns: Closed[],
  isCitedIn: IsCitedIn,
): Closed[] {
  return campaigns.filter(
    (campaign) => campaign.status === 'closed' && (isHeldIn(plot, campaign) || isCitedIn(campaign)),
  );
}

/** Whether the first crop's sowing can be dated: none of the plot's closed campaigns may show it. */
export function isFirstSowingOpen({ firstPlantedOn }: PlotBody, closed: Period[]): boolean {
  return closed.every(({ end }) => firstPlantedOn !== null && end < firstPlantedOn);
}

/** A closed campaign whose notebook the edit would change. Null stands for no plot, or a deleted one. */
export function closedCampaignChangedBy<Closed extends CampaignBody>(
  edit: { before: PlotBody | null; after: PlotBody | null },
  campaigns: Closed[],
  isCitedIn: IsCitedIn,
): Closed | null {
  /** All that a campaign shows of a plot, except for its name, which may be corrected. */
  function shownIn(campaign: Closed, plot: PlotBody | null): object[] {
    if (plot === null || closedCampaignsOf(plot, [campaign], isCitedIn).length === 0) return [];
    return statesIn(plot, campaign).map(({ from, number, facts }) => ({
      from,
      number,
      facts,
      plantedOn: plantedOn(plotUntil(plot, campaign.end), from),
    }));
  }

  return (
    campaigns.find(
      (campaign) => !isEqual(shownIn(campaign, edit.before), shownIn(campaign, edit.after)),
    ) ?? null
  );
}
