import { readFarmsWrittenTo } from '../../database/queries/messages';
import type { Database } from '../../services/databases';

type Broadcast = {
  farmIds: string[];
  text: string;
  isAlert: boolean;
  /** Kept in the draft before the first copy is saved, so that a kill halfway can tell who has it. */
  sending: { sentAt: string; text: string } | null;
};

export const blankBroadcast: Broadcast = { farmIds: [], text: '', isAlert: true, sending: null };

/** Unticks the farms that an unfinished sending reached. */
export function whatIsLeft(db: Database, broadcast: Broadcast): Broadcast {
  if (broadcast.sending === null) return broadcast;
  const reached = new Set(readFarmsWrittenTo(db, broadcast.sending));
  return {
    ...broadcast,
    farmIds: broadcast.farmIds.filter((id) => !reached.has(id)),
    sending: null,
  };
}
