import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { foldText } from '@notebook/domain/values/text';
import Big from 'big.js';

import { type Conditions, type Figure, figuresIn, holdsIn } from '../text/figures';
import { readNumber } from '../text/numbers';
import type { Quoted } from '../text/quoted';
import { type Dose, isInUnit, statedDose } from './dose';

/** A count of applications that allows a split dose, such as `1-(3)` or `1 o 2`. */
const eitherCount = /^1 ?(- ?\(\d|o \d)|fraccion/;
const splitting =
  /fraccion(ad|ar|an|am|es)|\b(dividi|reparti)\w+ (\w+ ){0,4}(dosis|en (dos|tres|\d))|dosis (dividida|partida)|\bsplit|en dos tratamientos separados/;
/** Advice against resistance, which tells the reader not to split. */
const forbidding = /\bno se deben\b|\bevitar\b/;
const higherIfFewer = /\bsi (solo|unicamente) se realizan? .* la dosis/;

const once = String.raw`\b(?:1|una?) (?:unic[oa] |sol[oa] )?(?:aplicacion|tratamiento)\b|aplicacion unica`;
const several = String.raw`\b(?:[2-9]|dos|tres|cuatro) (?:aplicaciones|tratamientos)`;
const or = String.raw`.*\bo\b(?! riego).*`;
const alternatives = new RegExp(
  String.raw`(?:${once})${or}${several}|(${several})${or}(?!\1)(?:${once}|${several})`,
);

const mayBeDivided =
  /\b(puede\w*|podra\w*|pudiendo|posib\w+|o)\b[^.;]{0,40}(fraccion(ad|ar|am)|(dividi|reparti)\w+ (la dosis|el tratamiento))/g;
const severalInstead = new RegExp(
  String.raw`\b(?:o(?: bien| en)?|pueden (?:dar|realizar)(?:se)?|equivale a realizar) ${several}`,
  'g',
);
const onlyElsewhere = /\bno se\b|que se indiquen/;
const parts = /\b([2-9]|dos|tres|cuatro) (?:aplicaciones|tratamientos)/;

/** Into how many passes the label lets one dose be divided: two, unless it says. */
export function readDivision({ use, product, setting }: Conditions): Quoted<number> | null {
  const leave = [
    ...figuresIn(use, mayBeDivided),
    ...figuresIn(use, severalInstead),
    ...figuresIn(product, mayBeDivided),
  ].find((figure) => holdsIn(setting, figure) && !onlyElsewhere.test(figure.sentence));
  if (leave === undefined) return null;
  return { value: readNumber(parts.exec(leave.sentence)?.[1] ?? '2'), quote: leave.quote };
}

const eachPart = new RegExp(String.raw`${several} (?:a|de)(?: (?:una |la )?dosis(?: de)?)? $`);
const namedPart = /\b(primer|segund|tercer|cuart)[oa]?\b[^\d,]*$/;

/** Litres or kilos a hectare, where the label names parts that come to more than one full dose. */
export function readTotalOfParts(conditions: Conditions, dose: Dose): Quoted<number> | null {
  const division = readDivision(conditions);
  if (division === null || dose.doseMax === null || dose.unit === null) return null;
  const { basis, factor } = doseUnitFacts[dose.unit];

  const stated = figuresIn(conditions.use, statedDose).filter(
    (figure) => figure.quote === division.quote && isInUnit(figure, dose),
  );
  const each = stated.find(({ before }) => eachPart.test(before));
  const doses = each
    ? Array.from({ length: division.value }, () => each)
    : stated.filter(({ before }) => namedPart.test(before));
  if (basis !== 'area' || doses.length !== division.value) return null;

  const total = doses.reduce(
    (sum, { groups }) => sum.plus(readNumber(groups.to ?? '')),
    new Big(0),
  );
  return total.gt(dose.doseMax) ? { ...division, value: total.times(factor).toNumber() } : null;
}

export function isSplitDose(column: string, { use, product }: Conditions): boolean {
  const own = use.map(({ text }) => text).join(' ');
  const texts = [own, ...product.map(({ text }) => text).filter((text) => !forbidding.test(text))];
  return (
    eitherCount.test(foldText(column)) ||
    texts.some((text) =>
      [splitting, alternatives, higherIfFewer].some((pattern) => pattern.test(text)),
    )
  );
}

const saysOnce = new RegExp(once);
const saysSeveral = new RegExp(several);
const lastSaysSeveral = new RegExp(String.raw`${several}(?!.*(?:${once}|\bo\b))`);

/**
 * Of a split dose. A label may instead allow two full doses or four halves, or one in autumn or two
 * in spring. A concentration may be split by its water alone.
 */
export function isFullDoseOnce(column: string, conditions: Conditions, dose: Dose): boolean {
  const { doseMax, unit } = dose;
  if (doseMax === null || unit === null) return false;

  const { use, product, setting } = conditions;
  const choices = [...use, ...product.filter(({ text }) => alternatives.test(text))];
  const doses = figuresIn(choices, statedDose).filter(
    (figure) => holdsIn(setting, figure) && isInUnit(figure, dose),
  );
  const isSmaller = ({ groups }: Figure) => readNumber(groups.to ?? '') < doseMax;
  if (doses.some((figure) => !isSmaller(figure) && lastSaysSeveral.test(figure.before)))
    return false;

  const isOneOrSmaller =
    doses.some((figure) => isSmaller(figure) && saysSeveral.test(figure.sentence)) &&
    choices.some(({ text }) => saysOnce.test(text));
  const isDivided =
    eitherCount.test(foldText(column)) ||
    [...use, ...product].some(({ text }) => splitting.test(text) && !forbidding.test(text));
  return isOneOrSmaller || (isDivided && doseUnitFacts[unit].basis === 'area');
}
