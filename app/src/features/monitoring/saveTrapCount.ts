import type { Trap } from '@notebook/domain/monitoring/trap';
import type { Day } from '@notebook/domain/values/day';

import type { LocalData } from '../../database/localData';
import { readCountOn } from '../../database/queries/traps';
import { saveRow } from '../../database/saveRow';

/** A second count of a trap on one day corrects the first. */
export function saveTrapCount(
  local: LocalData,
  { id: trapId, farmId, threshold }: Trap,
  { date, count }: { date: Day; count: number },
): void {
  const sameDay = readCountOn(local.db, trapId, date);
  saveRow(local, 'trap_counts', {
    farmId,
    id: sameDay?.id,
    baseRevision: sameDay?.revision,
    body: { trapId, date, count, threshold },
  });
}
