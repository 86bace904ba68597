import { type } from 'arktype';

import { decimalShape, signedDecimalShape } from '../values/decimal';
import { refuse } from '../values/problems';

// A worksheet holds every figure that its result turns on, so no later table can change a saved plan.

export const percentageShape = decimalShape.narrow(
  (value, context) => Number(value) <= 100 || refuse(context, 'not-a-percentage'),
);

export function figureUpTo(most: number): typeof decimalShape {
  return decimalShape.narrow(
    (value, context) => Number(value) <= most || refuse(context, 'out-of-range'),
  );
}

/** `legume` is the nought of a crop that fixes its own nitrogen, and `own` a figure that was typed. */
const sourcedShape = type({
  value: decimalShape,
  source: "'mapa' | 'murcia' | 'navigator' | 'lazio' | 'california' | 'legume' | 'own'",
});
export type Sourced = typeof sourcedShape.infer;

/** Kilos of N, P₂O₅ and K₂O for each tonne of yield. */
export const uptakeShape = type({
  crop: '0 < string <= 200',
  /** Straw or leaves stay on the field, so P₂O₅ and K₂O are only those of the harvest. */
  residuesStay: 'boolean',
  n: sourcedShape,
  p: sourcedShape,
  k: sourcedShape,
});

export const manureKinds = [
  'cattle',
  'sheep',
  'pig',
  'hen',
  'slurry',
  'pig-slurry',
  'other',
] as const;
export type ManureKind = (typeof manureKinds)[number];

/** What the uptake is multiplied by on a poor or a rich soil. */
const levelShape = type({ factor: figureUpTo(5) });

export const creditShapes = {
  soilNitrogen: type({ mineralKgHa: decimalShape, usedPercent: percentageShape }),
  humus: type({ yearlyKgHa: decimalShape, months: figureUpTo(24), wettedPercent: percentageShape }),
  /** Below zero where its straw ties nitrogen up. */
  previousCrop: type({ leftKgHa: signedDecimalShape }),
  water: type({
    m3Ha: decimalShape,
    nitrateMgL: decimalShape,
    efficiencyPercent: percentageShape,
    phosphateMgL: decimalShape,
    potashMgL: decimalShape,
  }),
  /** Its `n`, `p` and `k` are kilos in a tonne. */
  manure: type({
    kind: type.enumerated(...manureKinds),
    tonnesHa: decimalShape,
    n: decimalShape,
    p: decimalShape,
    k: decimalShape,
    firstYearPercent: percentageShape,
  }),
  phosphorusLevel: levelShape,
  potassiumLevel: levelShape,
};
export type CreditName = keyof typeof creditShapes;
export type Credits = { [Name in CreditName]: (typeof creditShapes)[Name]['infer'] };
export const creditNames = Object.keys(creditShapes) as CreditName[];

/** A credit that the user has not accepted is null. */
export const worksheetShape = type({
  uptake: uptakeShape,
  soilNitrogen: creditShapes.soilNitrogen.or('null'),
  humus: creditShapes.humus.or('null'),
  previousCrop: creditShapes.previousCrop.or('null'),
  water: creditShapes.water.or('null'),
  manure: creditShapes.manure.or('null'),
  phosphorusLevel: levelShape.or('null'),
  potassiumLevel: levelShape.or('null'),
});
export type Worksheet = typeof worksheetShape.infer;
