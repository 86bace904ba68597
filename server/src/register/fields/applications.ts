import { lowest } from '@notebook/domain/values/extremes';
import { foldText } from '@notebook/domain/values/text';

import { countOf, isCountLimit, statedCount } from '../text/counts';
import { type Conditions, type Figure, narrowerFigures, statedFigures } from '../text/figures';
import { highestOf } from '../text/quoted';

/** `3`, `max. 3`, `1-3`, `1-(3)` or `1 o 2`, but not `8 h/noche`. */
const columnCount = /^(?:max(?:imo)?\.? ?)?(?:(?<from>\d+) ?[-oa] ?\(?)?(?<to>\d+)\b(?! ?h\b| ?-)/;

const addsUp =
  /posteriormente|seguid[oa] de|recordatorio|\by otr[oa]s?\b(?! \w*(orugas|plagas))|\by una segunda/;
const atMost = /\bmax(imo)?( de)? $/;

export function readMaxApps(column: string, conditions: Conditions): number | null {
  const inColumn = readColumn(column);
  if (inColumn === null) return totalOf(statedFigures(conditions, statedCount, isCountLimit));

  const narrower = totalOf(narrowerFigures(conditions, statedCount).filter(isCountLimit));
  return lowest([inColumn, narrower ?? inColumn]);
}

function readColumn(column: string): number | null {
  const { from = '0', to = '0' } = columnCount.exec(foldText(column))?.groups ?? {};
  return Number(to) > 0 && Number(to) >= Number(from) ? Number(to) : null;
}

/**
 * The season's number of applications. The counts of a programme in steps may or may not add up, so
 * only an opening "at most 3" holds there.
 */
function totalOf(figures: Figure[]): number | null {
  const isInSteps = figures.some(({ sentence }) => addsUp.test(sentence));
  const totals = figures.filter(
    ({ before }, index) => !isInSteps || (index === 0 && atMost.test(before)),
  );
  return highestOf(totals, countOf)?.value ?? null;
}
