import type { Plot } from '../farms/plot';
import { isSameProduct, type NamedProduct } from '../records/sameProduct';
import type { Treatment } from '../records/treatment';
import { isWithin } from '../values/period';
import type { Surroundings } from './surroundings';

export function treatmentsWith(product: NamedProduct, treatments: Treatment[]): Treatment[] {
  return treatments.filter(({ lines }) => lines.some((line) => isSameProduct(line, product)));
}

/** How often each of a job's plots has had the product in the job's campaign. */
export function applicationsByPlot(
  product: NamedProduct,
  { plots, campaign, treatments }: Surroundings,
): { plot: Plot; count: number }[] {
  const ofCampaign = treatments.filter(({ date }) => isWithin(campaign, date));
  const applications = treatmentsWith(product, ofCampaign);

  return plots.map((plot) => ({
    plot,
    count: applications.filter(({ plotIds }) => plotIds.includes(plot.id)).length,
  }));
}
