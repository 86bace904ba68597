import type { Trap } from '@notebook/domain/monitoring/trap';
import { slipsInDay } from '@notebook/domain/slips/slip';
import type { Day } from '@notebook/domain/values/day';

import { useLocalData } from '../../database/localData';
import { readCountOn } from '../../database/queries/traps';
import { useSlips } from '../../forms/useSlips';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { useOverlays } from '../../ui/Overlays';

export type Counted = { trap: Trap; count: number };

/** Asks about a day yet to come, and about traps already counted on it. Answers whether to save. */
export function useCountQuestions(): (date: Day, counted: Counted[]) => Promise<boolean> {
  const { t, format } = useWords();
  const { db } = useLocalData();
  const { confirm } = useOverlays();
  const confirmSlips = useSlips();
  const today = useToday();

  return async (date, counted) => {
    if (!(await confirmSlips(slipsInDay(date, today)))) return false;

    const replacements = counted.flatMap(({ trap, count }) => {
      const earlier = readCountOn(db, trap.id, date);
      if (earlier === null) return [];
      return t('monitoring.recountLine', { name: trap.name, before: earlier.count, after: count });
    });
    if (replacements.length === 0) return true;

    const reason = t('monitoring.recountText', { day: format.dayAndMonth(date) });
    return confirm({
      title: t('monitoring.recountTitle'),
      text: [reason, replacements.join('\n')].join('\n\n'),
      agreeLabel: t('monitoring.replace'),
    });
  };
}
