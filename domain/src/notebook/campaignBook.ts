import { type CampaignBody, isInCampaign } from '../farms/campaign';
import { type Planting, plantingOn, type Plot, type PlotBody } from '../farms/plot';
import type { Signer } from '../recommendations/signature';
import { signerOf } from '../recommendations/signerOf';
import type { Envelope } from '../records/envelope';
import type { FieldRecord } from '../records/record';
import type { Treatment } from '../records/treatment';
import { groupBy } from '../values/groupBy';
import type { Bookkeeping } from '../values/saved';
import type { FarmNotebook } from './farmNotebook';

/** One campaign of a farm's notebook: what a check judges, and an export holds. */
export type CampaignBook = Omit<FarmNotebook, 'records' | 'plots'> & {
  campaign: CampaignBody;
  /** The campaign's own, oldest first. */
  records: FieldRecord[];
  /** Of every campaign, oldest first. */
  allRecords: FieldRecord[];
  /** Those in use, and any archived one that the campaign's records cite. */
  plots: Plot[];
  plotsOf(record: Pick<Envelope, 'plotIds'>): Plot[];
  signerOf(treatment: Treatment): Signer | null;
};

export function campaignBookOf(notebook: FarmNotebook, campaign: CampaignBody): CampaignBook {
  // By serial within a day, so that every phone lists them alike.
  const allRecords = [...notebook.records].sort((one, other) =>
    one.date === other.date ? bySerial(one, other) : one.date < other.date ? -1 : 1,
  );
  const records = allRecords.filter(({ date }) => isInCampaign(campaign, date));
  const cited = new Set(records.flatMap(({ plotIds }) => plotIds));
  const isInUse = (plot: Plot) => !plot.archived && plot.plantings[0].from <= campaign.end;

  const plotsById = new Map(notebook.plots.map((plot) => [plot.id, plot]));
  const signatures = groupBy(notebook.signatures, ({ treatmentId }) => treatmentId);
  const recommendations = groupBy(notebook.recommendations, ({ id }): string | null => id);

  return {
    ...notebook,
    campaign,
    records,
    allRecords,
    plots: notebook.plots.filter((plot) => cited.has(plot.id) || isInUse(plot)),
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
    (planting) => planting === first || isInCampaign(campaign, planting.from),
  );
}
