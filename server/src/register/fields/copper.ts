import { namesCopper } from '@notebook/domain/records/copper';

import { amountOf } from '../text/amounts';
import { type Conditions, type Figure, statedFigures } from '../text/figures';
import { numberPattern } from '../text/numbers';
import { highestOf, type Quoted } from '../text/quoted';

const amountOfMetal = new RegExp(
  String.raw`(?<to>${numberPattern}) ?(?<unit>kg?|g|l)(?:(?: de | |/)(?<metal>cu|cobre|s\.a)\b|/ha\b)`,
  'g',
);
const yearAfter = /^[^\d,;]{0,40}\bano\b/;
const yearBefore = /\banual\b/;
const aboutCopper = /\b(cobre|cu)\b(?!.*(producto|\($))/;

/** Kilos of the metal on a hectare in a year. */
export function readMaxCopperPerYear(conditions: Conditions): Quoted<number> | null {
  const isAllCopper = () => conditions.substances.every(namesCopper);

  function isYearlyCopper({ groups, before, after }: Figure): boolean {
    if (!yearAfter.test(after) && !yearBefore.test(before)) return false;
    if (groups.metal) return groups.metal !== 's.a' || isAllCopper();
    return /^ y ano de (cu|cobre)\b/.test(after) || aboutCopper.test(before);
  }
  return highestOf(statedFigures(conditions, amountOfMetal, isYearlyCopper), amountOf);
}
