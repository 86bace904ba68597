import { type } from 'arktype';

import { lineageOf } from '../crops/crops';
import { taxIdShape } from '../farms/identifiers';
import { positiveDecimalShape } from '../values/decimal';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';

export const harvestDeclarations = [
  'for-seed',
  'for-planting',
  'left-unharvested',
  'left-on-ground',
] as const;

/** Oil, sucrose and moisture are % by weight, alcohol is potential % by volume, and the others degrees. */
export const qualityFigures = ['oil', 'baume', 'alcohol', 'brix', 'sucrose', 'moisture'] as const;
export type QualityFigure = (typeof qualityFigures)[number];
export type Quality = QualityFigure | 'grade';

const figureShape = positiveDecimalShape.narrow(
  (value, context) => Number(value) <= 100 || refuse(context, 'out-of-range'),
);

/** One ticket of a mill, winery or store. */
export const harvestShape = envelopeShape.merge({
  type: "'harvest'",
  kg: positiveDecimalShape,
  lot: shortTextShape,
  buyer: shortTextShape,
  buyerTaxId: taxIdShape,
  buyerAddress: shortTextShape,
  /** The buyer's number in the register of food businesses, RGSEAA. */
  buyerRegisterNumber: shortTextShape,
  /** The ticket's number. */
  deliveryNote: shortTextShape,
  'oil?': figureShape,
  'baume?': figureShape,
  'alcohol?': figureShape,
  'brix?': figureShape,
  'sucrose?': figureShape,
  'moisture?': figureShape,
  'grade?': nameShape,
  /** Forage that was mown, which SIEX tells apart from a harvest. */
  mown: 'boolean',
  declarations: type
    .enumerated(...harvestDeclarations)
    .array()
    .atMostLength(harvestDeclarations.length),
});

export type HarvestBody = typeof harvestShape.infer;
export type Harvest = Saved<HarvestBody>;

/** By crop or group. The first that fits is used. */
const usualQualities: [crops: string[], Quality[]][] = [
  [['table-olive', 'potatoes'], ['grade']],
  [['olive'], ['oil']],
  [
    ['table-grape', 'citrus', 'stone-fruit', 'pome-fruit', 'melon', 'watermelon', 'tomato'],
    ['brix', 'grade'],
  ],
  [['vine'], ['baume', 'alcohol']],
  [['sugar-beet'], ['sucrose']],
  [['oilseeds'], ['oil', 'moisture']],
  [
    ['arable-crops', 'grassland', 'tree-nuts'],
    ['moisture', 'grade'],
  ],
];

/** What a buyer's ticket says of this crop. */
export function qualitiesOf(crop: string): Quality[] {
  const lineage = lineageOf(crop);
  return usualQualities.find(([ids]) => ids.some((id) => lineage.includes(id)))?.[1] ?? ['grade'];
}
