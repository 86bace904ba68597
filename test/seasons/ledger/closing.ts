import { isDeepStrictEqual } from 'node:util';

import { closedCampaigns } from './campaigns';
import { hasDay } from './days';
import { datedFacts, lastSowing, plotsIn } from './plots';
import { withRangesCut } from './ranges';
import { recordsIn } from './records';

/** A closed campaign knows of nothing after its last day. */
export function asKnownIn(whole, campaign) {
  const { end, isClosed } = campaign;
  const ledger = withRangesCut(whole, campaign);
  if (!isClosed) return ledger;
  return {
    ...ledger,
    records: ledger.records.filter(({ day }) => day <= end),
    plots: ledger.plots.map((plot) => ({
      ...plot,
      knownUntil: end,
      sowings: plot.sowings.filter((day) => day <= end),
    })),
  };
}

/** Whether a campaign that is closed holds anything else in the second ledger. */
export function changesClosedCampaign(before, after) {
  return closedCampaigns(before).some(
    (campaign) => !isDeepStrictEqual(contentsOf(before, campaign), contentsOf(after, campaign)),
  );
}

function contentsOf(ledger, campaign) {
  const isInIt = (day) => hasDay(campaign, day);
  return {
    records: recordsIn(ledger, campaign),
    sightings: ledger.sightings.filter(isInIt),
    storeEntries: ledger.storeEntries.filter(({ day }) => isInIt(day)),
    plots: plotsIn(ledger, campaign).map((plot) => ({
      name: plot.name,
      sowings: [lastSowing(plot, campaign.start), ...plot.sowings.filter(isInIt)],
      facts: datedFacts.map((fact) => plot[fact].slice(campaign.start, campaign.end + 1)),
    })),
  };
}
