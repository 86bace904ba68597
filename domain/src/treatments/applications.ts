import { isInCampaign } from '../farms/campaign';
import type { Plot } from '../farms/plot';
import type { ProductLine } from '../records/productLine';
import type { Treatment } from '../records/treatment';
import { foldText } from '../values/text';
import type { Surroundings } from './surroundings';

export type NamedProduct = Pick<ProductLine, 'regNo' | 'productName'>;

/** A number typed from a label may read `25.509`, and an emergency product may have only a name. */
function isSameProduct(one: NamedProduct, other: NamedProduct): boolean {
  if (one.regNo === '' || other.regNo === '') {
    return foldText(one.productName) === foldText(other.productName);
  }
  return bareNumber(one.regNo) === bareNumber(other.regNo);
}

export function treatmentsWith(product: NamedProduct, treatments: Treatment[]): Treatment[] {
  return treatments.filter(({ lines }) => lines.some((line) => isSameProduct(line, product)));
}

/** How often each of a job's plots has had the product in the job's campaign. */
export function applicationsByPlot(
  product: NamedProduct,
  { plots, campaign, treatments }: Surroundings,
): { plot: Plot; count: number }[] {
  const ofCampaign = treatments.filter(({ date }) => isInCampaign(campaign, date));
  const applications = treatmentsWith(product, ofCampaign);

  return plots.map((plot) => ({
    plot,
    count: applications.filter(({ plotIds }) => plotIds.includes(plot.id)).length,
  }));
}

function bareNumber(regNo: string): string {
  return regNo.replace(/[\s.-]/g, '').toUpperCase();
}
