import Big from 'big.js';

import { type Conditions, type Figure, statedFigures } from '../text/figures';
import { highest, lowest, rangePattern, readNumber } from '../text/numbers';

const amountPerHectare = new RegExp(
  String.raw`${rangePattern} ?(?<unit>kg|kilos?|l|lt|litros?|gr?|gramos|ml|cc)\.?(?: ?(?:de |del )?(?:producto|formulado|comercial|pf|pc))* ?(?:/+|por) ?(?:ha|hectarea)\b`,
  'g',
);
const thousandths = /^(g|ml|cc)/;

const season = String.raw`(?:ano|campana|ciclo|temporada|estacion|cultivo)\b`;
const perSeason = new RegExp(
  String.raw`^\.?(?: de producto)? ?(?:/|y|por|al|y por|en (?:toda )?la|en el) ?${season}|^ (?:anual|en total)`,
);
const seasonTotal = new RegExp(
  String.raw`\b(?:anual|acumulad[oa]|(?:dosis|cantidad|total|maxim[oa]) (?:de producto )?(?:por|al) ${season})[^\d,;]*$`,
);
const ofSomethingElse =
  /^\.? (de |del )?(caldo|agua|volumen|materia activa|sustancia|s\.?a\b|cobre|cu\b|herbicida|insecticida)/;
const afterWater =
  /\b(caldo|volumen|vol|agua|cobre)\b(?!.*\b(dosis|superar|sobrepasar|exceder|gasto)\b)[^\d]*$/;

/** No product is sprayed at this many litres a hectare, so such a figure is water. */
const leastWater = 100;

/**
 * Litres or kilos in one application. Of several caps (by sprayer, by stage) the lowest is the safe
 * one, except where the lower ones are the parts of a split dose.
 */
export function readMaxPerHa(conditions: Conditions, splitDose: boolean): number | null {
  const caps = statedFigures(conditions, amountPerHectare, isProductAmount).map(amountOf);
  return splitDose ? highest(caps) : lowest(caps);
}

/**
 * Whether a figure is an amount of product in one application, and not water, copper or a season's
 * total.
 */
export function isProductAmount(figure: Figure): boolean {
  const { before, after, groups } = figure;
  if (perSeason.test(after) || seasonTotal.test(before) || ofSomethingElse.test(after))
    return false;
  if (afterWater.test(before)) return false;

  const amount = amountOf(figure);
  return amount > 0 && !(groups.unit?.startsWith('l') && amount >= leastWater);
}

function amountOf({ groups: { to = '', unit = '' } }: Figure): number {
  const amount = readNumber(to);
  if (Number.isNaN(amount)) return 0;
  return thousandths.test(unit) ? new Big(amount).div(1000).toNumber() : amount;
}
