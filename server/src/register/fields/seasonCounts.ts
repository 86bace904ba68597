import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';

import { countOf, isCountLimit, seasonWordsOf, statedCount } from '../text/counts';
import { type Conditions, statedFigures } from '../text/figures';
import { highestOf } from '../text/quoted';
import { saysCycle, saysYear } from '../text/seasons';

type SeasonCounts = Pick<AuthorisedUse, 'maxAppsPerCycle' | 'maxAppsPerYear'>;

/** A figure below the use's own count is for some stage, dose or pest alone, so it is left out. */
export function readSeasonCounts(
  column: string,
  conditions: Conditions,
  maxApps: number | null,
): SeasonCounts {
  const inColumn = foldText(column);

  function countIn(season: RegExp): number | null {
    if (season.test(inColumn)) return maxApps;

    const figures = statedFigures(
      conditions,
      statedCount,
      (figure) => isCountLimit(figure) && season.test(seasonWordsOf(figure)),
    );
    const most = highestOf(figures, countOf);
    return most && most.value >= (maxApps ?? 0) ? most.value : null;
  }
  return { maxAppsPerCycle: countIn(saysCycle), maxAppsPerYear: countIn(saysYear) };
}
