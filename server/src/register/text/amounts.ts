import Big from 'big.js';

import type { Figure } from './figures';
import { rangePattern, readNumber } from './numbers';
import { seasonPattern } from './seasons';

/** `2 l/ha` or `1-2 kg de producto por hectarea`, in the groups `from`, `to`, `unit` and `product`. */
export const amountPerHectare = new RegExp(
  String.raw`${rangePattern} ?(?<unit>kg?|kilos?|l|lt|litros?|gr?|gramos|ml|cc)\.?(?<product>(?: ?(?:de |del )?(?:producto|formulado|comercial|pf|pc))*) ?(?:/+|por|(?<=pf)) ?(?:ha|hectarea)\b`,
  'g',
);
const thousandths = /^(g|ml|cc)/;

const seasonAfter = new RegExp(
  String.raw`^\.?(?: de producto)? ?(?:/|y|por|al|y por|en (?:toda )?la|en el|en un|) ?${seasonPattern}|^ (?:anual|en total)`,
);
const seasonBefore = new RegExp(
  String.raw`\b(?:anual\b|acumulad[oa]|(?:dosis|cantidad|total|maxim[oa]|limita) (?:de producto )?(?:por|al) ${seasonPattern})(?=[^\d,;]*$)|maximos/ano`,
);
const ofSomethingElse =
  /^\.? (de |del )?(caldo|agua|volumen|materia activa|sustancia|s\.?a\b|cobre|cu\b|herbicida|insecticida)/;
const afterWater =
  /\b(caldo|volumen|vol|agua|cobre)\b(?!.*\b(dosis|superar|sobrepasar|exceder|gasto)\b)[^\d]*$/;

/** No product is sprayed at this many litres a hectare, so such a figure is water. */
export const leastWater = 100;

/** The words that make an amount a season's total, such as "y año". */
export function wordsOfTotal({ before, after }: Figure): string | null {
  return (seasonAfter.exec(after) ?? seasonBefore.exec(before))?.[0] ?? null;
}

/**
 * Whether a figure is an amount of product in one application, and not water, copper or a season's
 * total.
 */
export function isProductAmount(figure: Figure): boolean {
  const { before, after, groups } = figure;
  if (wordsOfTotal(figure) !== null) return false;
  if (ofSomethingElse.test(after) || afterWater.test(before)) return false;

  const amount = amountOf(figure);
  return amount > 0 && !(groups.unit?.startsWith('l') && amount >= leastWater);
}

/** Litres or kilos: the top of a range. */
export function amountOf({ groups: { to = '', unit = '' } }: Figure): number {
  const amount = readNumber(to);
  if (Number.isNaN(amount)) return 0;
  return thousandths.test(unit) ? new Big(amount).div(1000).toNumber() : amount;
}
