import type { ClientTable } from '@notebook/domain/client-lists/clientTables';
import { type ClientSplit, splitClients } from '@notebook/domain/client-lists/splitClients';
import { useDeferredValue, useMemo } from 'react';

/**
 * Null at first. The rows are split in a later render than the one that found the tables, since the two
 * together would hold the screen too long on the longest lists.
 */
export function useClientSplit(
  tables: ClientTable[],
  answers?: Record<string, string>,
): ClientSplit | null {
  const found = useDeferredValue<ClientTable[] | null>(tables, null);
  return useMemo(() => found && splitClients(found, answers), [found, answers]);
}
