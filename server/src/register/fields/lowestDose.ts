import Big from 'big.js';

import { isProductAmount } from '../text/amounts';
import { type Conditions, type Figure, figuresThatHold } from '../text/figures';
import { readNumber } from '../text/numbers';
import { lowestOf, type Quoted } from '../text/quoted';
import { type Dose, isInUnit, statedDose } from './dose';
import { readDivision } from './splitDose';

const lowering =
  /fraccion|repart|dividi|rebaj|reduc\w+ (la dosis|a\b)|(\d[ªºa]|segunda|tercera|otras|siguientes) aplicaci|\b([2-9]|dos|tres|cuatro) (aplicaciones|tratamientos)/;
const anotherProduct = /(mojante|adyuvante|aceite|surfactante|en mezcla con|\+)[^,;]*$/;
const ofSomethingElse = /^\.? del? (?!producto)/;

/** The label's own dose below the column's least: for a split, a later pass or a mix. */
export function readLowestDose(conditions: Conditions, dose: Dose): Quoted<number> | null {
  const { doseMin } = dose;
  if (doseMin === null) return null;

  const isLower = (figure: Figure) =>
    leastOf(figure) < doseMin &&
    lowering.test(figure.sentence) &&
    isInUnit(figure, dose) &&
    isProductAmount(figure) &&
    !anotherProduct.test(figure.before) &&
    !ofSomethingElse.test(figure.after);
  const stated = lowestOf(figuresThatHold(conditions, statedDose, isLower), leastOf);
  if (stated) return stated;

  const division = readDivision(conditions);
  if (division === null || dose.doseMax === null) return null;
  const part = new Big(dose.doseMax).div(division.value).round(3, Big.roundDown).toNumber();
  return part > 0 && part < doseMin ? { value: part, quote: division.quote } : null;
}

function leastOf({ groups }: Figure): number {
  return readNumber(groups.from ?? groups.to ?? '');
}
