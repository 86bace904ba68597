import Big from 'big.js';

import { type Decimal, sum, toDecimal } from '../values/decimal';
import { type FertiliserBody, fertiliserUnitFacts, needsDensity } from './fertiliser';

/** N, P₂O₅ and K₂O. */
export type Nutrients = { n: Decimal; p: Decimal; k: Decimal };
export type Nutrient = keyof Nutrients;

export const nutrients = ['n', 'p', 'k'] as const;
export const nutrientSymbols = { n: 'N', p: 'P₂O₅', k: 'K₂O' };

export function byNutrient<Value>(valueOf: (nutrient: Nutrient) => Value): Record<Nutrient, Value> {
  return { n: valueOf('n'), p: valueOf('p'), k: valueOf('k') };
}

type Dressing = Nutrients &
  Pick<FertiliserBody, 'dose' | 'doseUnit' | 'compositionUnit' | 'density'>;

/** Pure dipotassium phosphite, 0-45-60. */
const richestPercent = 105;

/** In kilos. Null where weight and volume meet and the density is not known. */
export function nutrientsPerHectare(dressing: Dressing): Nutrients | null {
  const amount = amountInCompositionUnits(dressing);
  if (amount === null) return null;

  const kilosOf = (richness: Decimal) => toDecimal(amount.times(richness));
  return { n: kilosOf(dressing.n), p: kilosOf(dressing.p), k: kilosOf(dressing.k) };
}

/** The dose in hundreds of kilos for a composition in %, and in cubic metres for one in kg/m³. */
function amountInCompositionUnits(dressing: Dressing): Big | null {
  const density = needsDensity(dressing) ? dressing.density : '1';
  if (density === null) return null;

  const dose = new Big(dressing.dose).times(fertiliserUnitFacts[dressing.doseUnit].kilosOrLitres);
  return dressing.compositionUnit === '%'
    ? dose.times(density).div(100)
    : dose.div(density).div(1000);
}

/**
 * The sum of N, P₂O₅ and K₂O where it is more than any product holds, or else null. The oxides weigh
 * more than what they stand for, so the purest phosphites and phosphates come to about 100 %.
 */
export function impossibleRichness({ n, p, k, compositionUnit }: Dressing): Decimal | null {
  const total = sum([n, p, k]);
  return compositionUnit === '%' && Number(total) > richestPercent ? total : null;
}

const richness = String.raw`(\d{1,2}(?:[.,]\d{1,2})?)`;
const gradePattern = new RegExp(
  String.raw`(?<!\d[.,]?)${richness} *([-–/:. ]) *${richness} *\2 *${richness}(?!\d)`,
);

/** The three percentages in a name such as "Complejo 15-15-15", "8.24.8" or "NPK 13,5/0/46". */
export function readGrade(name: string): Nutrients | null {
  const [, n, , p, k] = gradePattern.exec(name) ?? [];
  if (n === undefined || p === undefined || k === undefined) return null;

  const read = (figure: string) => toDecimal(figure.replace(',', '.'));
  return { n: read(n), p: read(p), k: read(k) };
}
