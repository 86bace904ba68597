import type { RowOf, TableName } from '@notebook/domain/rows/tables';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Database } from '../services/databases';
import { useByContent } from '../ui/useByContent';
import { useLocalData } from './localData';
import { readRow } from './readRows';

/**
 * `read(db, ...parameters)`, read again when a table that it read changes. `read` is a function of a
 * module, not an inline one, and its parameters are plain values, compared by content.
 */
export function useLiveQuery<Parameters extends unknown[], Result>(
  read: (db: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  return useQueryWithin(null, read, parameters);
}

/** The same for a query of one farm, which changes to other farms leave alone. */
export function useFarmQuery<
  FarmId extends string | null | undefined,
  Parameters extends unknown[],
  Result,
>(
  read: (db: Database, farmId: FarmId, ...parameters: Parameters) => Result,
  farmId: FarmId,
  ...parameters: Parameters
): Result {
  return useQueryWithin(farmId ?? null, read, [farmId, ...parameters]);
}

/** Null for no id, and for a row that is deleted or not on this phone. */
export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): RowOf<Table> | null {
  return useLiveQuery(readRow<Table>, table, id);
}

function useQueryWithin<Parameters extends unknown[], Result>(
  farmId: string | null,
  read: (db: Database, ...parameters: Parameters) => Result,
  parameters: Parameters,
): Result {
  const { db, changes } = useLocalData();
  const screen = use(NavigationContext);
  const held = useByContent(parameters);
  const query = useMemo(
    () =>
      whileInSight(
        screen,
        changes.remember(farmId, () => read(db, ...held)),
      ),
    [screen, changes, farmId, read, db, held],
  );
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [changes.subscribe(check), screen?.addListener('focus', check)];
      return () => stops.forEach((stop) => stop?.());
    },
    [changes, screen],
  );
  return useSyncExternalStore(subscribe, query);
}

/** A covered screen keeps what it last read. What is outside every screen is always in sight. */
function whileInSight<Result>(
  screen: { isFocused(): boolean } | undefined,
  read: () => Result,
): () => Result {
  let last: { result: Result } | null = null;
  return () => {
    if (last === null || screen === undefined || screen.isFocused()) last = { result: read() };
    return last.result;
  };
}
