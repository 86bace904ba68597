import type { AuthorisedUse } from '@notebook/domain/catalogue/release';

import { leastWater } from '../text/amounts';
import {
  type Conditions,
  type Figure,
  figuresIn,
  figuresThatHold,
  statedFigures,
} from '../text/figures';
import { highestOfAll, lowestOfAll, numberPattern, readNumber } from '../text/numbers';
import { sentencesOf } from '../text/sentences';

type Volume = Pick<AuthorisedUse, 'volumeMinLHa' | 'volumeMaxLHa'>;

const litres = String.raw` ?(?:l|lt|litros)\.?(?<water> (?:de )?(?:caldo|agua))? ?(?:/|por) ?(?:ha|hectarea)\b`;
/** Hundreds that end a sentence about water can only be litres a hectare. */
const unitLeftOut = String.raw`(?<=\d[05]0)(?: ?l| litros)?\.*$`;
const litresPerHectare = new RegExp(
  String.raw`(?:(?<from>${numberPattern})(?: ?l/ha)? ?(?:-|a|y|hasta) ?)?(?<to>${numberPattern})(?:${litres}|${unitLeftOut})`,
  'g',
);
const water = /\b(caldo|volumen|vol|agua)\b/;
const waterBefore = new RegExp(String.raw`${water.source}(?!.*\bdosi)\D*$`);
const waterAfter = /^\.? de (caldo|agua|volumen)/;
const doseBefore = /\bdosis( \w+){0,2}:? $/;
/** A volume that is one case among others, or that only explains a dose. */
const anExample =
  /\b(si|cuando)\b[^,]*$|\b(se puede|ultimos|normalmente|pudiendo|bajo volumen|ultrabajo|referenciada|para (un )?(caldos?|volumen(es)?)|es decir|mezclado con)\b/;
const ceiling = /(\b(max\w*|hasta|superar|sobrepasar|exceder|inferior)\b[a-z :.]{0,30}|[≤<] ?)$/;
const floor = /(\b(min|minimo|al menos|superior)\b[a-z :.]{0,20}|[≥>] ?)$/;
const ownClause = /, \w+ un volumen\D*$/;
const sprayer = /carretilla|lanza|mochila|pistola/;

/** Of several volumes (by sprayer, by season) the range that spans them all. */
export function readSprayVolume(
  column: string,
  conditions: Conditions,
): { volume: Volume; quote?: string } {
  const inColumn = volumesIn({ ...conditions, use: sentencesOf(column), product: [] }, isRule);
  if (inColumn.length > 0) return { volume: spanning(inColumn) };

  const forCrop = volumesIn(conditions, isStatedVolume);
  const stated = forCrop.length > 0 ? forCrop : volumeForAllCrops(conditions);
  const quote = [...new Set(stated.map((figure) => figure.quote))].join(' ');
  return { volume: spanning(stated), quote };
}

/** A volume for one sprayer under glass adds to the general one, and does not replace it. */
function volumesIn(conditions: Conditions, isMeant: (figure: Figure) => boolean): Figure[] {
  const closest = statedFigures(conditions, litresPerHectare, isMeant);
  const isBySprayer = closest.some(({ sentence }) => sprayer.test(sentence));
  return isBySprayer ? figuresThatHold(conditions, litresPerHectare, isMeant) : closest;
}

/** "On wheat from 3 leaves and on maize from 2, with 200-400 l/ha" is not for maize alone. */
function volumeForAllCrops({ product }: Conditions): Figure[] {
  const volumes = figuresIn(product, litresPerHectare).filter(isStatedVolume);
  return volumes.length === 1
    ? volumes.filter(({ before, setting }) => setting === null && ownClause.test(before))
    : [];
}

function isStatedVolume(figure: Figure): boolean {
  return isWater(figure) && isRule(figure);
}

function isRule({ before, groups }: Figure): boolean {
  return !anExample.test(before) && readNumber(groups.to ?? '') > 0;
}

function isWater({ groups, before, after }: Figure): boolean {
  if (groups.water || waterAfter.test(after)) return true;
  if (doseBefore.test(before)) return false;
  return (readNumber(groups.to ?? '') >= leastWater ? water : waterBefore).test(before);
}

function spanning(figures: Figure[]): Volume {
  const ranges = figures.map(rangeOf);
  return {
    volumeMinLHa: lowestOfAll(ranges.map(([least]) => least)),
    volumeMaxLHa: highestOfAll(ranges.map(([, most]) => most)),
  };
}

function rangeOf({ before, groups: { from, to = '' } }: Figure): [number | null, number | null] {
  const most = readNumber(to);
  if (from !== undefined) {
    const least = readNumber(from);
    return least <= most ? [least || null, most] : [null, null];
  }
  if (ceiling.test(before)) return [null, most];
  return [most, floor.test(before) ? null : most];
}
