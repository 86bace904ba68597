import { type } from 'arktype';

import { pestCodeShape } from '../catalogue/release';
import { positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { envelopeShape, optionalPlotIdsShape } from './envelope';
import { efficacies, justifications } from './treatment';

export const storeTargets = ['produce', 'store', 'vehicle'] as const;

/** Sections 3.3 to 3.5 of the official notebook: treatments that are not made in a field. */
export const storeTreatmentShape = envelopeShape.merge({
  type: "'store-treatment'",
  plotIds: optionalPlotIdsShape,
  target: type.enumerated(...storeTargets),
  /** The produce; the store's kind and address; or the vehicle's kind, model and plate. */
  description: nameShape,
  /** The produce's code in SIEX's list, or the building's number in the REA. */
  targetCode: '(1 <= number.integer <= 9999999999) | null',
  /** Tonnes of produce, or m³ of a store or vehicle. */
  amountTreated: positiveDecimalShape,
  pest: nameShape,
  pestCode: pestCodeShape.or('null'),
  productName: nameShape,
  regNo: shortTextShape,
  totalProduct: positiveDecimalShape,
  totalMeasure: "'l' | 'kg'",
  applicatorId: idShape.or('null'),
  machineId: idShape.or('null'),
  justification: type.enumerated(...justifications, null),
  efficacy: type.enumerated(...efficacies, null),
});

export type StoreTreatmentBody = typeof storeTreatmentShape.infer;
export type StoreTreatment = Saved<StoreTreatmentBody>;
