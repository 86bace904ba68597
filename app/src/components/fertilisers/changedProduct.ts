import type { Composition } from '@notebook/domain/records/commonFertilisers';
import { nitrogenForms } from '@notebook/domain/records/fertiliser';
import { pick } from '@notebook/domain/values/pick';

import type { ValuesOf } from '../../forms/values';
import { noComposition } from './searchFertilisers';

/** A nutrient's forms are true only beside the total that they came with, and a brand's code beside its class. */
export function changedProduct<Product extends ValuesOf<Composition>>(
  product: Product,
  changes: Partial<Product>,
): Product {
  const typed = { ...product, ...changes };
  const changed = {
    ...typed,
    ...(typed.n !== product.n && pick(noComposition, nitrogenForms)),
    ...(typed.p !== product.p && { solublePhosphorus: null }),
  };
  if (typed.materialClass !== product.materialClass) delete changed.brandCode;
  return changed;
}
