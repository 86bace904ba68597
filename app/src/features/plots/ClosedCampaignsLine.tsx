import type { Campaign } from '@notebook/domain/farms/campaign';
import { addDays, type Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

/** Says where a correction of that day's facts will stop. `closed` are the campaigns that have the plot. */
export function ClosedCampaignsLine({ closed, day }: { closed: Campaign[]; day: Day }): ReactNode {
  const { t, format } = useWords();
  const before = closed.findLast(({ end }) => end < day);
  const after = closed.find(({ start }) => start > day);
  const lines = [
    before &&
      t('plotHistory.stopsBefore', { year: before.year, day: format.day(addDays(before.end, 1)) }),
    after && t('plotHistory.stopsAfter', { year: after.year, day: format.day(after.start) }),
  ].filter((line) => line !== undefined);

  return lines.length > 0 && <Notice icon="lock-outline" text={lines.join(' ')} />;
}
