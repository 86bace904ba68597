import { useUser } from '../api/signedIn';
import {
  type MarkedStock,
  readMarkedStock,
  readStoredNumbers,
} from '../database/queries/markedStock';
import { readSeenKeys } from '../database/queries/seenChanges';
import { useLiveQuery } from '../database/useLiveQuery';
import { useToday } from '../services/useToday';
import { useRegistrations } from './useRegistrations';

/** It is news again when its marks change, as on the day that it runs out. */
export type StoreChange = MarkedStock & { seenKey: string; isSeen: boolean };

/** What the stores of this user's farms hold that is withdrawn, expired or about to expire. */
export function useMarkedStock(): StoreChange[] {
  const registrations = useRegistrations(useLiveQuery(readStoredNumbers));
  const marked = useLiveQuery(readMarkedStock, useUser().id, registrations, useToday());
  const seen = useLiveQuery(readSeenKeys);

  return marked.map((stocked) => {
    const marks = stocked.marks.flatMap(({ kind, lastDay, isPast }) => [kind, lastDay, isPast]);
    const seenKey = JSON.stringify([stocked.farmId, stocked.key, ...marks]);
    return { ...stocked, seenKey, isSeen: seen.has(seenKey) };
  });
}
