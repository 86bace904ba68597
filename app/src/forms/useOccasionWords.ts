import { dayShape } from '@notebook/domain/values/day';

import { readPlotNames } from '../database/queries/farms';
import { useLiveQuery } from '../database/useLiveQuery';
import { namePlots } from '../describe/plotWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { idsChosenIn } from './chosenRows';

/** A notice's words about a draft: `heading`, over the draft's date and plots if it has any. */
export function useOccasionWords(
  heading: string,
  values: { date?: unknown },
): { title?: string; text: string } {
  const words = useWords();
  const plots = useLiveQuery(readPlotNames, idsChosenIn(values, 'plots'));
  const occasion = joinParts(
    dayShape.allows(values.date) ? words.format.day(values.date) : '',
    plots.length > 0 ? namePlots(plots, words) : '',
  );
  return occasion === '' ? { text: heading } : { title: heading, text: occasion };
}
