import { type } from 'arktype';

import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';
import { efficacies } from './treatment';

export const seedTreatmentPlaces = [
  'on-farm',
  'seed-centre',
  'bought-in-spain',
  'bought-abroad',
] as const;

/** Section 3.2 of the official notebook. Its `date` is the day of sowing. */
export const treatedSeedShape = envelopeShape.merge({
  type: "'treated-seed'",
  areaHa: positiveDecimalShape,
  seedKg: positiveDecimalShape,
  treatedAt: type.enumerated(...seedTreatmentPlaces),
  productName: nameShape,
  regNo: shortTextShape,
  substance: shortTextShape,
  /** Known for seed that was treated to order, and not for seed that was bought treated. */
  totalProduct: positiveDecimalShape.or('null'),
  totalMeasure: "'l' | 'kg'",
  lot: shortTextShape,
  efficacy: type.enumerated(...efficacies, null),
});

export type TreatedSeedBody = typeof treatedSeedShape.infer;
export type TreatedSeed = Saved<TreatedSeedBody>;

export function isTreatedToOrder(treatedAt: TreatedSeedBody['treatedAt'] | null): boolean {
  return treatedAt === 'on-farm' || treatedAt === 'seed-centre';
}
