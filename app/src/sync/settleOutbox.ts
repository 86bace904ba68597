import type { LogEntry } from '@notebook/domain/api/sync';
import { readMarkerShape } from '@notebook/domain/messages/message';

import type { LocalData } from '../database/localData';
import { readSentVersions } from '../database/log';
import { readOutbox } from '../database/queries/outbox';
import { rebuildRow } from '../database/rebuildRow';
import type { OutboxChange } from '../database/tables/outbox';
import { removeChange, updateChange } from '../database/writeOutbox';
import type { Database } from '../services/databases';
import { saysTheSame } from './saysTheSame';

/** After a pull: settles what needs no decision, and marks what is left of other people's. */
export function settleOutbox({ db, userId }: LocalData, farmId: string): void {
  for (const change of readOutbox(db, farmId)) {
    if (change.editorId !== userId) markUnclaimed(db, change);
    else if (change.obstacle?.kind === 'conflict')
      settleIfHarmless(db, change, change.obstacle.current);
  }
}

function markUnclaimed(db: Database, change: OutboxChange): void {
  if (change.obstacle !== null) return;

  if (change.table === 'read_markers') removeChange(db, change);
  else updateChange(db, change, { obstacle: { kind: 'unclaimed' } });
  rebuildRow(db, change);
}

function settleIfHarmless(db: Database, change: OutboxChange, current: LogEntry | null): void {
  // A change gives way only to a version that this phone holds, and could replay after a restore.
  const isHeld = current?.revision === readSentVersions(db, change).at(-1)?.revision;
  if (!isHeld) return;

  if (current !== null && isCoveredBy(change, current)) {
    removeChange(db, change, current.revision);
  } else if (change.table === 'read_markers') {
    updateChange(db, change, { baseRevision: current?.revision ?? null, obstacle: null });
  }
  rebuildRow(db, change);
}

/** Of one user's two phones, the one that has read further is right. */
function isCoveredBy(change: OutboxChange, current: LogEntry): boolean {
  if (change.table !== 'read_markers') return saysTheSame(change, current);
  return (
    readMarkerShape.assert(change.body).upToSerial <=
    readMarkerShape.assert(current.body).upToSerial
  );
}
