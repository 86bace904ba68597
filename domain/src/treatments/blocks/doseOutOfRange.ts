import Big from 'big.js';

import type { Decimal } from '../../values/decimal';
import { copiedUseOf, type ChosenUse } from '../copiedUse';
import { namedProduct, type Block } from '../findings';

export function doseOutOfRange(line: ChosenUse & { doseValue: Decimal }): Block | null {
  const use = copiedUseOf(line);
  if (use === null) return null;

  const { doseMin, doseMax, unit } = use;
  const isTooLow = doseMin !== null && new Big(line.doseValue).lt(doseMin);
  const isTooHigh = doseMax !== null && new Big(line.doseValue).gt(doseMax);
  if (!isTooLow && !isTooHigh) return null;

  const range = { doseMin, doseMax, unit };
  return {
    code: 'dose-out-of-range',
    product: namedProduct(line),
    doseValue: line.doseValue,
    range,
    isTooHigh,
  };
}
