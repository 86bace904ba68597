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
  const occasion = useOccasion(values);
  return occasion === '' ? { text: heading } : { title: heading, text: occasion };
}

/** "1 jun 2027 · El Llano" */
export function useOccasion(values: { date?: unknown }): string {
  const words = useWords();
  const plots = useLiveQuery(readPlotNames, idsChosenIn(values, 'plots'));
  return joinParts(
    dayShape.allows(values.date) ? words.format.day(values.date) : '',
    plots.length > 0 ? namePlots(plots, words) : '',
  );
}
