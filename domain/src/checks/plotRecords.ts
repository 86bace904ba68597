import Big from 'big.js';

import { areaOn, type Plot } from '../farms/plot';
import type { CampaignBook } from '../notebook/campaignBook';
import type { Occasion } from '../records/envelope';
import { isManure } from '../records/fertiliser';
import { nutrientsPerHectare } from '../records/nutrients';
import { recordsOfType } from '../records/record';
import type { Decimal } from '../values/decimal';

/** A test for plots that none of these records cites. */
export function isCitedByNone(records: Occasion[]): (plot: Plot) => boolean {
  const cited = new Set(records.flatMap(({ plotIds }) => plotIds));
  return (plot) => !cited.has(plot.id);
}

/** Kilos a hectare on each plot, from each job's rate. A job on half of its plots counts for half. */
export function kilosPerHectareByPlot<Job extends Occasion & { areaHa: Decimal }>(
  book: CampaignBook,
  jobs: Job[],
  rateOf: (job: Job) => Decimal | null,
): Map<Plot, Big> {
  const totals = new Map<Plot, Big>();
  for (const job of jobs) {
    const rate = rateOf(job);
    const plots = book.plotsOf(job);
    if (!Number(rate) || plots.length === 0) continue;

    const share = new Big(rate ?? 0).times(job.areaHa).div(areaOn(plots, job.date));
    for (const plot of plots) totals.set(plot, share.plus(totals.get(plot) ?? 0));
  }
  return totals;
}

/** Kilos of nitrogen a hectare and year: Royal Decree 47/2022, and Regulation 2018/848. */
export const mostManureNitrogen = 170;

export function manureNitrogenByPlot(book: CampaignBook): Map<Plot, Big> {
  const manures = recordsOfType(book.records, 'fertiliser').filter(isManure);
  return kilosPerHectareByPlot(book, manures, (manure) => nutrientsPerHectare(manure)?.n ?? null);
}
