import type { CampaignBody } from '../farms/campaign';
import { type Planting, plantingOn, type Plot, type PlotBody } from '../farms/plot';
import { isHeldIn, plotUntil } from '../farms/plotStates';
import type { Signer } from '../recommendations/signature';
import { signerOf } from '../recommendations/signerOf';
import { type Envelope, plotIdsIn } from '../records/envelope';
import type { FieldRecord } from '../records/record';
import type { Treatment } from '../records/treatment';
import { groupBy } from '../values/groupBy';
import { isWithin } from '../values/period';
import type { Bookkeeping } from '../values/saved';
import type { FarmNotebook } from './farmNotebook';

/** One campaign of a farm's notebook: what a check judges, and an export holds. */
export type CampaignBook = Omit<FarmNotebook, 'records' | 'plots'> & {
  campaign: CampaignBody;
  /** The campaign's own, oldest first. */
  records: FieldRecord[];
  /** Of every campaign, oldest first. A closed one knows of none after its last day. */
  allRecords: FieldRecord[];
  /** Of every record that is not deleted, whenever it is dated. */
  liveIds: Set<string>;
  /** Those that the farm had in the campaign, and any other that its records cite. */
  plots: Plot[];
  plotsOf(record: Pick<Envelope, 'plotIds'>): Plot[];
  signerOf(treatment: Treatment): Signer | null;
};

export function campaignBookOf(notebook: FarmNotebook, campaign: CampaignBody): CampaignBook {
  const isClosed = campaign.status === 'closed';
  const plots = isClosed
    ? notebook.plots.map((plot) => plotUntil(plot, campaign.end))
    : notebook.plots;
  // By serial within a day, so that every phone lists them alike.
  const allRecords = notebook.records
    .filter(({ date }) => !isClosed || date <= campaign.end)
    .sort((one, other) =>
      one.date === other.date ? bySerial(one, other) : one.date < other.date ? -1 : 1,
    );
  const records = allRecords.filter(({ date }) => isWithin(campaign, date));

  const cited = new Set(plotIdsIn(records));
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const signatures = groupBy(notebook.signatures, ({ treatmentId }) => treatmentId);
  const recommendations = groupBy(notebook.recommendations, ({ id }): string | null => id);

  return {
    ...notebook,
    campaign,
    records,
    allRecords,
    liveIds: new Set(notebook.records.map(({ id }) => id)),
    plots: plots.filter((plot) => cited.has(plot.id) || isHeldIn(plot, campaign)),
    plotsOf: ({ plotIds }) => plotIds.flatMap((id) => plotsById.get(id) ?? []),
    signerOf: (treatment) =>
      signerOf(treatment, {
        signatures: signatures.get(treatment.id) ?? [],
        recommendations: recommendations.get(treatment.recommendationId) ?? [],
      }),
  };
}

/** In the order that the server took them. Unsent rows come last. */
export function bySerial(one: Bookkeeping, other: Bookkeeping): number {
  return (one.serial ?? Number.MAX_SAFE_INTEGER) - (other.serial ?? Number.MAX_SAFE_INTEGER);
}

/** What grew on the plot at some time in the campaign. */
export function plantingsIn(plot: PlotBody, campaign: CampaignBody): Planting[] {
  const first = plantingOn(plot, campaign.start);
  return plot.plantings.filter(
    (planting) => planting === first || isWithin(campaign, planting.from),
  );
}
