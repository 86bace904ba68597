import type { SharedCount } from '@notebook/domain/catalogue/release';

import { countOf, isCountLimit, seasonWordsOf, statedCount } from '../text/counts';
import { type Conditions, type Figure, statedFigures } from '../text/figures';
import { highestOf, type Quoted } from '../text/quoted';
import { seasonIn } from '../text/seasons';
import { substancesIn } from '../text/substances';

const otherProducts = /(?:que contengan?|productos a base de) (.*)/;
const overSeveralYears = /\bcada \w+ anos/;

/** "No more than 3 applications of this or any other product that contains spinosad." */
export function readSharedCount(conditions: Conditions): Quoted<SharedCount> | null {
  const substancesOf = ({ sentence }: Figure) =>
    substancesIn(otherProducts.exec(sentence)?.[1] ?? '', conditions.substances);
  const isShared = (figure: Figure) =>
    otherProducts.test(figure.sentence) &&
    isCountLimit(figure) &&
    !overSeveralYears.test(figure.sentence) &&
    substancesOf(figure).length > 0;

  const most = highestOf(statedFigures(conditions, statedCount, isShared), countOf);
  if (most === null) return null;

  const per = seasonIn(seasonWordsOf(most));
  return { value: { substances: substancesOf(most), maxApps: most.value, per }, quote: most.quote };
}
