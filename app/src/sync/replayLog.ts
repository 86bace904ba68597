import { ownerAmong } from '@notebook/domain/farms/member';

import { moveLogToOutbox } from '../database/log';
import { writeFarmSync } from '../database/queries/farmSyncs';
import { readMembers } from '../database/queries/members';
import { assignFarmCreation } from '../database/writeOutbox';
import type { Database } from '../services/databases';

/** The server was restored, so nothing in the log counts as sent until it is pulled again. */
export function replayLog(db: Database, farmId: string): void {
  moveLogToOutbox(db, farmId);
  writeFarmSync(db, farmId, { cursor: null });

  // Whoever sends a missing farm's first change owns the farm, and it may have been handed over.
  const owner = ownerAmong(readMembers(db, farmId));
  if (owner) assignFarmCreation(db, farmId, owner.userId);
}
