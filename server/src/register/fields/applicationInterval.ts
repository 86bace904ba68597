import { highest } from '@notebook/domain/values/extremes';
import { foldText } from '@notebook/domain/values/text';

import { type Conditions, type Figure, narrowerFigures, statedFigures } from '../text/figures';
import { periodPattern, toDays } from '../text/periods';

const firstNumber = /\d+/;
const columnUnit = /hora|semana|mes|ano/;

const afterItsName =
  /(intervalos?|espaciad[oa]s|separad[oa]s|distanciad[oa]s|cadencia|repetir|repitiendo)\b[^\d,;]{0,50}$|\bcada $/;
/** The first figure of "8 days in greenhouses and 10 in the open air". */
const earlierInList =
  /(\d[\d -]* dias (en|al|para) [^\d]*(,| y) )+$|\d+ dias \D*(libre|invernadero),? y de $/;
const beforeItsName = /^ (de intervalo|entre (aplicaciones|tratamientos|ell[oa]s))/;
const aboutSomethingElse =
  /sembrar|rotacion|sucesivo|cultivos? siguientes?|(con|de) (azufre|aceites?)|reentrada/;

/** The least that must pass between two applications: the start of a range such as `7-14`. */
export function readMinIntervalDays(
  column: string,
  conditions: Conditions,
  isRepeated: boolean,
): number | null {
  const text = foldText(column);
  const count = firstNumber.exec(text)?.[0];
  if (count === undefined) {
    if (!isRepeated) return null;
    return highest(statedFigures(conditions, periodPattern, isInterval).map(leastDays));
  }

  const narrower = narrowerFigures(conditions, periodPattern).filter(isInterval);
  return highest(narrower.map(leastDays)) ?? toDays(count, columnUnit.exec(text)?.[0]);
}

function isInterval({ sentence, before, after }: Figure): boolean {
  if (aboutSomethingElse.test(sentence)) return false;
  return afterItsName.test(before.replace(earlierInList, '')) || beforeItsName.test(after);
}

function leastDays({ groups }: Figure): number {
  return toDays(groups.from ?? groups.to ?? '', groups.unit);
}
