import { highest, lowest } from '@notebook/domain/values/extremes';

import { amountOf, amountPerHectare, isProductAmount } from '../text/amounts';
import {
  type Conditions,
  type Figure,
  figuresIn,
  preferring,
  statedFigures,
} from '../text/figures';
import { readNumber } from '../text/numbers';
import { type Dose, isInUnit, statedDose } from './dose';

/**
 * Litres or kilos in one application. Of several caps (by sprayer, by stage) the lowest is the safe
 * one, except where the lower ones are the parts of a split dose, or go with a weaker spray.
 */
export function readMaxPerHa(
  conditions: Conditions,
  dose: Dose,
  splitDose: boolean,
): number | null {
  const stated = statedFigures(conditions, amountPerHectare, isProductAmount);
  const caps = preferring(stated, (cap) => !isOfWeakerSpray(cap, conditions, dose)).map(amountOf);
  return splitDose ? highest(caps) : lowest(caps);
}

/** As in "after flowering 0.04-0.08 %, up to 0.8 kg/ha", where the row's own dose starts at 0.12 %. */
function isOfWeakerSpray(cap: Figure, { use }: Conditions, dose: Dose): boolean {
  const strength = figuresIn(use, statedDose).findLast(
    (figure) =>
      figure.sentence === cap.sentence &&
      figure.before.length < cap.before.length &&
      isInUnit(figure, dose),
  );
  return strength !== undefined && readNumber(strength.groups.to ?? '') < (dose.doseMin ?? 0);
}
