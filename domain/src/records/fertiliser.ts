import { type } from 'arktype';

import { findFertiliserMaterial } from '../codes/fertiliserMaterials';
import { dayShape } from '../values/day';
import { decimalShape, positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { isValidRange } from './dayRange';
import { envelopeShape } from './envelope';
import { typedAmountShape } from './fertigationAmounts';

export const fertiliserKinds = ['base-dressing', 'top-dressing', 'amendment'] as const;
export const fertiliserUnits = ['kg/ha', 'l/ha', 't/ha', 'm3/ha'] as const;
export const fertiliserUnitFacts = {
  'kg/ha': { isByWeight: true, kilosOrLitres: 1 },
  'l/ha': { isByWeight: false, kilosOrLitres: 1 },
  't/ha': { isByWeight: true, kilosOrLitres: 1000 },
  'm3/ha': { isByWeight: false, kilosOrLitres: 1000 },
};
export const compositionUnits = ['%', 'kg/m3'] as const;
export const fertiliserMethods = [
  'broadcast',
  'broadcast-and-buried',
  'placed',
  'placed-and-buried',
  'sprinkler-fertigation',
  'drip-fertigation',
  'foliar',
] as const;

export const nitrogenForms = [
  'organicNitrogen',
  'ureicNitrogen',
  'nitricNitrogen',
  'ammoniacalNitrogen',
] as const;

/** The fields that break N and P₂O₅ down, as the law asks. */
export const nutrientForms = [...nitrogenForms, 'solublePhosphorus'] as const;

const fieldsShape = envelopeShape.merge({
  type: "'fertiliser'",
  /** The last of several days, all of which `dose` is for. */
  'endDate?': dayShape,
  product: nameShape,
  /** The code of SIEX's list of fertiliser materials. */
  materialClass: '(0 <= number.integer <= 99) | null',
  /** The product's code in FEGA's list of fertilisers, where it was picked from that. */
  'brandCode?': '0 <= number.integer <= 99999',
  kind: type.enumerated(...fertiliserKinds, null),
  dose: positiveDecimalShape,
  doseUnit: type.enumerated(...fertiliserUnits),
  /** What `dose` was worked out from. */
  'typedAmount?': typedAmountShape,
  /** N, P₂O₅ and K₂O, in `compositionUnit` like the forms of each below. */
  n: decimalShape,
  p: decimalShape,
  k: decimalShape,
  compositionUnit: type.enumerated(...compositionUnits),
  /** Kilos a litre. Needed when one of dose and composition is by weight, the other by volume. */
  density: positiveDecimalShape.or('null'),
  organicNitrogen: decimalShape.or('null'),
  ureicNitrogen: decimalShape.or('null'),
  nitricNitrogen: decimalShape.or('null'),
  ammoniacalNitrogen: decimalShape.or('null'),
  solublePhosphorus: decimalShape.or('null'),
  method: type.enumerated(...fertiliserMethods),
  /** The water that carried a fertigation, unless an irrigation of the same job has it. */
  waterM3Ha: positiveDecimalShape.or('null'),
  areaHa: positiveDecimalShape,
  supplier: shortTextShape,
  /** The supplier's REGA, NIF or NIMA. */
  supplierCode: shortTextShape,
  deliveryNote: shortTextShape,
  operatorId: idShape.or('null'),
  machineId: idShape.or('null'),
  /** The contractor's REGFER number. */
  contractorNumber: shortTextShape,
});

export type FertiliserBody = typeof fieldsShape.infer;
export type Fertiliser = Saved<FertiliserBody>;

/** A product, without where or how much of it was applied. */
export const fertiliserProductShape = fieldsShape.pick(
  'product',
  'brandCode',
  'materialClass',
  'doseUnit',
  'n',
  'p',
  'k',
  'compositionUnit',
  'density',
  ...nutrientForms,
  'supplier',
  'supplierCode',
);

export const fertiliserShape = fieldsShape.narrow(isValidRange).narrow(isValidComposition);

/** For a shape's `narrow`. */
export function isValidComposition(
  product: typeof fertiliserProductShape.infer,
  context: Parameters<typeof refuse>[0],
): boolean {
  const overHundred = (['n', 'p', 'k', ...nutrientForms] as const).find(
    (name) => product.compositionUnit === '%' && Number(product[name]) > 100,
  );
  if (overHundred !== undefined) return refuse(context, 'not-a-percentage', overHundred);
  return (
    product.density !== null || !needsDensity(product) || refuse(context, 'required', 'density')
  );
}

export function isFertigation(method: FertiliserBody['method'] | null): boolean {
  return method === 'drip-fertigation' || method === 'sprinkler-fertigation';
}

export function needsDensity(units: Pick<FertiliserBody, 'doseUnit' | 'compositionUnit'>): boolean {
  return fertiliserUnitFacts[units.doseUnit].isByWeight !== (units.compositionUnit === '%');
}

export function hasNitrogen({ n }: Pick<FertiliserBody, 'n'>): boolean {
  return Number(n) > 0;
}

export function hasMineralNitrogen(body: FertiliserBody): boolean {
  return findFertiliserMaterial(body.materialClass)?.origin === 'mineral' && hasNitrogen(body);
}

export function isManure({ materialClass }: Pick<FertiliserBody, 'materialClass'>): boolean {
  return findFertiliserMaterial(materialClass)?.origin === 'manure';
}
