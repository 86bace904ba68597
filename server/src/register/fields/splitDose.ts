import { foldText } from '@notebook/domain/values/text';

import type { Conditions } from '../text/figures';
import { numberPattern, readNumber } from '../text/numbers';
import type { Dose } from './dose';

/** A count of applications that allows a split dose, such as `1-(3)` or `1 o 2`. */
const eitherCount = /^1 ?(- ?\(\d|o \d)|fraccion/;
const splitting =
  /fraccion(ad|ar|an|am|es)|\b(dividi|reparti)\w+ (\w+ ){0,4}(dosis|en (dos|tres|\d))|dosis (dividida|partida)|\bsplit|en dos tratamientos separados/;
/** Advice against resistance, which tells the reader not to split. */
const forbidding = /\bno se deben\b|\bevitar\b/;
const yearlyTotal = new RegExp(
  String.raw`(${numberPattern}) ?(?:l|kg)(?: ?pf)? ?/ha y (?:ano|campana)`,
);

const higherIfFewer = /\bsi (solo|unicamente) se realizan? .* la dosis/;

const once = String.raw`\b(?:1|una?) (?:unic[oa] |sol[oa] )?(?:aplicacion|tratamiento)\b|aplicacion unica`;
const several = String.raw`\b(?:[2-9]|dos|tres|cuatro) (?:aplicaciones|tratamientos)`;
const or = String.raw`.*\bo\b(?! riego).*`;
const alternatives = new RegExp(
  String.raw`(?:${once})${or}${several}|(${several})${or}(?!\1)(?:${once}|${several})`,
);

export function isSplitDose(column: string, { use, product }: Conditions, dose: Dose): boolean {
  const own = use.map(({ text }) => text).join(' ');
  const texts = [own, ...product.map(({ text }) => text).filter((text) => !forbidding.test(text))];
  const isTopDoseTheYears = readNumber(yearlyTotal.exec(own)?.[1] ?? '') === dose.doseMax;
  return (
    isTopDoseTheYears ||
    eitherCount.test(foldText(column)) ||
    texts.some((text) =>
      [splitting, alternatives, higherIfFewer].some((pattern) => pattern.test(text)),
    )
  );
}
