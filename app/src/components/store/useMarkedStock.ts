import { readRegistrations } from '@notebook/catalogue/readCatalogue';
import type { Day } from '@notebook/domain/values/day';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { remembered } from '@notebook/domain/values/remembered';
import { useMemo } from 'react';

import { useUser } from '../../api/signedIn';
import type { OpenCatalogue } from '../../catalogue/catalogueFiles';
import { useCatalogue } from '../../catalogue/useCatalogue';
import { type LocalData, useLocalData } from '../../database/localData';
import { type MarkedStock, readMarkedStock } from '../../database/queries/markedStock';
import { readFarmIdsDenying } from '../../database/queries/members';
import { readSeenKeys } from '../../database/queries/seenChanges';
import { readStoreNames } from '../../database/queries/stores';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useSlicedQueries } from '../../forms/useSlicedQueries';
import { useToday } from '../../services/useToday';
import { useByContent } from '../../ui/useByContent';

/** It is news again when its marks change, as on the day that it runs out. */
export type StoreChange = MarkedStock & { farmName: string; seenKey: string; isSeen: boolean };

/** Shared by every screen, so that a store is read again only after its own farm changes. */
const queriesOf = preparedOnce(({ db, changes }: LocalData) =>
  remembered((catalogue: OpenCatalogue | null) => {
    const registrationsOf = remembered((regNo: string) =>
      catalogue ? readRegistrations(catalogue.db, [regNo]) : {},
    );
    return remembered((today: Day) =>
      remembered((farmId: string) =>
        changes.remember(farmId, () => readMarkedStock(db, farmId, registrationsOf, today)),
      ),
    );
  }),
);

/**
 * What the stores of this user's farms hold that is withdrawn, expired or about to expire. Null until
 * they are read, a few at a time: the balances of a cooperative's stores would hold the screen up.
 */
export function useMarkedStock(): StoreChange[] | null {
  const queryOf = queriesOf(useLocalData())(useCatalogue())(useToday());
  const names = useLiveQuery(readStoreNames);
  const visited = useLiveQuery(readFarmIdsDenying, useUser().id, 'get-alerts');
  const seen = useLiveQuery(readSeenKeys);
  const farmIds = useByContent([...names.keys()].filter((id) => !visited.includes(id)));
  const queries = useMemo(() => farmIds.map((farmId) => queryOf(farmId)), [farmIds, queryOf]);
  const { results } = useSlicedQueries(queries);
  if (results === null) return null;

  return results.flat().map((stocked) => {
    const marks = stocked.marks.flatMap(({ kind, lastDay, isPast }) => [kind, lastDay, isPast]);
    const seenKey = JSON.stringify([stocked.farmId, stocked.key, ...marks]);
    const farmName = names.get(stocked.farmId) ?? '';
    return { ...stocked, farmName, seenKey, isSeen: seen.has(seenKey) };
  });
}
