import type { RowOf, TableName } from '@notebook/domain/rows/tables';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Database } from '../services/databases';
import { useLocalData } from './localData';
import { readRow } from './readRows';

/**
 * `read(db, ...parameters)`, read again whenever the database changes. `read` is a function of a
 * module, not an inline one, and its parameters are plain values, compared by content.
 */
export function useLiveQuery<Parameters extends unknown[], Result>(
  read: (db: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const { db, activity } = useLocalData();
  const version = useStore(activity, (state) => state.version);
  const content = JSON.stringify(parameters);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- `content` stands for the parameters
  return useMemo(() => read(db, ...parameters), [db, read, content, version]);
}

/** Null for no id, and for a row that is deleted or not on this phone. */
export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): RowOf<Table> | null {
  return useLiveQuery(readRow<Table>, table, id);
}
