import { jointUse } from '../catalogue/jointUse';
import { usesOf } from '../records/lineTargets';
import { isSameProduct, type NamedProduct } from '../records/sameProduct';
import type { Treatment } from '../records/treatment';

export type Applications = NamedProduct & {
  count: number;
  /** The limit of the catalogue's use that was applied last. Null where it is not known. */
  maxApps: number | null;
};

/** A product that is in one tank against two pests is applied once. */
export function treatmentsWith(product: NamedProduct, treatments: Treatment[]): Treatment[] {
  return treatments.filter(({ lines }) => lines.some((line) => isSameProduct(line, product)));
}

/** Each product of some treatments, which are oldest first. */
export function applicationsIn(treatments: Treatment[]): Applications[] {
  const products: Applications[] = [];
  for (const line of treatments.flatMap(({ lines }) => lines)) {
    const { regNo, productName } = line;
    const maxApps = jointUse(usesOf(line))?.maxApps ?? null;
    const known = products.find((product) => isSameProduct(product, line));
    if (known) known.maxApps = maxApps ?? known.maxApps;
    else
      products.push({
        regNo,
        productName,
        maxApps,
        count: treatmentsWith(line, treatments).length,
      });
  }
  return products;
}
