import type { Grazing } from '@notebook/domain/records/grazing';
import type { Day } from '@notebook/domain/values/day';

import type { LocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';

/** Records the day that the animals left. Null says that they are still there. */
export function endGrazing(local: LocalData, grazing: Grazing, endDate: Day | null): void {
  updateRow(local, 'records', grazing, { endDate });
}
