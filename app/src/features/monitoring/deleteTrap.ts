import type { Trap } from '@notebook/domain/monitoring/trap';

import { changeFarm, type LocalData } from '../../database/localData';
import { readTrapCounts } from '../../database/queries/traps';
import { deleteRow } from '../../database/saveRow';

export function deleteTrap(local: LocalData, trap: Trap): void {
  changeFarm(local, trap.farmId, () => {
    for (const count of readTrapCounts(local.db, trap.id)) deleteRow(local, 'trap_counts', count);
    deleteRow(local, 'traps', trap);
  });
}
