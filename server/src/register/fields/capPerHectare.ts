import { amountOf, amountPerHectare, isProductAmount } from '../text/amounts';
import { type Conditions, statedFigures } from '../text/figures';
import { highest, lowest } from '../text/numbers';

/**
 * Litres or kilos in one application. Of several caps (by sprayer, by stage) the lowest is the safe
 * one, except where the lower ones are the parts of a split dose.
 */
export function readMaxPerHa(conditions: Conditions, splitDose: boolean): number | null {
  const caps = statedFigures(conditions, amountPerHectare, isProductAmount).map(amountOf);
  return splitDose ? highest(caps) : lowest(caps);
}
