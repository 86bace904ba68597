import Big from 'big.js';

import type { AuthorisedUse } from '../../catalogue/release';
import type { Decimal } from '../../values/decimal';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { type Block, type DoseRange, namedProduct } from '../findings';

export function doseOutOfRange(line: ChosenUse & { doseValue: Decimal }): Block | null {
  const use = copiedUseOf(line);
  if (use === null) return null;

  const range = doseRangeOf(use);
  const { doseMin, doseMax } = range;
  const isTooLow = doseMin !== null && new Big(line.doseValue).lt(doseMin);
  const isTooHigh = doseMax !== null && new Big(line.doseValue).gt(doseMax);
  if (!isTooLow && !isTooHigh) return null;

  return {
    code: 'dose-out-of-range',
    product: namedProduct(line),
    doseValue: line.doseValue,
    range,
    isTooHigh,
  };
}

/** Down to the label's own lower dose, for a split, a later pass or a mix. */
export function doseRangeOf({ lowestDose, doseMin, doseMax, unit }: AuthorisedUse): DoseRange {
  return { doseMin: lowestDose ?? doseMin, doseMax, unit };
}
