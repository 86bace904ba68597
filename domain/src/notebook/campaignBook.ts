import { type CampaignBody, lastDayKnownIn, membersAt, ownerIdIn } from '../farms/campaign';
import type { Plot } from '../farms/plot';
import { isHeldIn } from '../farms/plotStates';
import type { Signer } from '../recommendations/signature';
import { signerOf } from '../recommendations/signerOf';
import { type Envelope, plotIdsIn } from '../records/envelope';
import type { FieldRecord } from '../records/record';
import { partsIn, type RecordPart } from '../records/recordParts';
import type { Treatment } from '../records/treatment';
import { compareDays } from '../values/day';
import { groupBy } from '../values/groupBy';
import type { Bookkeeping } from '../values/saved';
import type { FarmNotebook } from './farmNotebook';
import { onItsCrop } from './followPlots';
import { type Ledger, ledgerOf, plotAsKnownIn, plotFinder } from './ledger';

/** One campaign of a farm's notebook: what a check judges, and an export holds. */
export type CampaignBook = Omit<FarmNotebook, 'records' | 'plots'> & {
  campaign: CampaignBody;
  /** The campaign's own, oldest first, with its part of each stay or range of days that touches it. */
  records: RecordPart[];
  /** Of every campaign, oldest first. A closed one knows of none after its last day. */
  allRecords: FieldRecord[];
  /** Those that the farm had in the campaign, and any other that its records cite. */
  plots: Plot[];
  plotsOf(record: Pick<Envelope, 'plotIds'>): Plot[];
  /** Of all its records, since a crop cycle reaches across campaigns. */
  ledger: Ledger;
  signerOf(treatment: Treatment): Signer | null;
  /** Only a partial notebook has it: see `partialBookOf`. */
  partial?: { name: string; covers(plot: Plot, record: FieldRecord): boolean };
};

export function campaignBookOf(notebook: FarmNotebook, campaign: CampaignBody): CampaignBook {
  const plots = notebook.plots.map((plot) => plotAsKnownIn(campaign, plot));
  const plotsOf = plotFinder(plots);
  // By serial within a day, so that every phone lists them alike.
  const allRecords = notebook.records
    .filter(({ date }) => date <= lastDayKnownIn(campaign))
    .map((record) => onItsCrop(record, plotsOf(record)))
    .sort((one, other) => compareDays(one.date, other.date) || bySerial(one, other));
  const records = partsIn(campaign, allRecords);

  const cited = new Set(plotIdsIn(records));
  const ledger = ledgerOf(plots, allRecords, campaign);
  const signatures = groupBy(notebook.signatures, ({ treatmentId }) => treatmentId);
  const recommendations = groupBy(notebook.recommendations, ({ id }): string | null => id);
  const ownerId = ownerIdIn(campaign, notebook.members);

  return {
    ...notebook,
    ...farmAsKnownIn(campaign, notebook),
    campaign,
    records,
    allRecords,
    plots: plots.filter((plot) => cited.has(plot.id) || isHeldIn(plot, campaign)),
    plotsOf,
    ledger,
    signerOf: (treatment) =>
      signerOf(
        treatment,
        {
          signatures: signatures.get(treatment.id) ?? [],
          recommendations: recommendations.get(treatment.recommendationId) ?? [],
        },
        ownerId,
      ),
  };
}

/** A closed campaign keeps the schemes and advisors that it was closed with, and knows no later advice. */
function farmAsKnownIn(
  campaign: CampaignBody,
  { farm, members, signatures, recommendations }: FarmNotebook,
): Pick<FarmNotebook, 'farm' | 'members' | 'signatures' | 'recommendations'> {
  const kept = campaign.status === 'closed' ? campaign.closedWith : null;
  const lastDay = lastDayKnownIn(campaign);
  return {
    farm: kept ? { ...farm, schemes: kept.schemes } : farm,
    members: kept ? membersAt(kept, members) : members,
    signatures: signatures.filter(({ date }) => date <= lastDay),
    recommendations: recommendations.filter(({ from }) => from <= lastDay),
  };
}

/** In the order that the server took them. Unsent rows come last. */
export function bySerial(one: Bookkeeping, other: Bookkeeping): number {
  return (one.serial ?? Number.MAX_SAFE_INTEGER) - (other.serial ?? Number.MAX_SAFE_INTEGER);
}
