import type { TrapCountBody } from '@notebook/domain/monitoring/trap';

import type { Words } from '../i18n/useWords';

/** "Gate trap: 31 catches on 10 June, with a threshold of 20." */
export function describeCatch(
  { name, count, threshold, date }: TrapCountBody & { name: string },
  { t, format }: Words,
): string {
  return t('monitoring.caught', { name, count, threshold, day: format.dayAndMonth(date) });
}
