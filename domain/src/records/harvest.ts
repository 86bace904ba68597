import { type } from 'arktype';

import { taxIdShape } from '../farms/identifiers';
import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';

export const harvestDeclarations = [
  'for-seed',
  'for-planting',
  'left-unharvested',
  'left-on-ground',
] as const;

export const harvestShape = envelopeShape.merge({
  type: "'harvest'",
  kg: positiveDecimalShape,
  lot: shortTextShape,
  buyer: shortTextShape,
  buyerTaxId: taxIdShape,
  buyerAddress: shortTextShape,
  /** The buyer's number in the register of food businesses, RGSEAA. */
  buyerRegisterNumber: shortTextShape,
  deliveryNote: shortTextShape,
  /** Forage that was mown, which SIEX tells apart from a harvest. */
  mown: 'boolean',
  declarations: type
    .enumerated(...harvestDeclarations)
    .array()
    .atMostLength(harvestDeclarations.length),
});

export type HarvestBody = typeof harvestShape.infer;
export type Harvest = Saved<HarvestBody>;
