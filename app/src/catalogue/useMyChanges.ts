import {
  narrowToCrops,
  type NotedChange,
  readNotedChanges,
} from '@notebook/catalogue/notedChanges';
import { useMemo } from 'react';

import { useUser } from '../api/signedIn';
import { readFarmIdsDenying } from '../database/queries/members';
import { readProductUses } from '../database/queries/productUses';
import { readSeenKeys } from '../database/queries/seenChanges';
import { useLiveQuery } from '../database/useLiveQuery';
import { useToday } from '../services/useToday';
import { useCatalogue } from './useCatalogue';

export type MyChange = NotedChange & { key: string; farmNames: string[]; isSeen: boolean };

/** The catalogue's recent changes to products that this user's farms use. */
export function useMyChanges(): { changes: MyChange[]; unseenCount: number } {
  const catalogue = useCatalogue();
  const noted = useMemo(() => (catalogue ? readNotedChanges(catalogue.db) : []), [catalogue]);
  const visited = useLiveQuery(readFarmIdsDenying, useUser().id, 'get-alerts');
  const usesByProduct = useLiveQuery(
    readProductUses,
    noted.map(({ regNo }) => regNo),
    useToday(),
    visited,
  );
  const seen = useLiveQuery(readSeenKeys);

  const changes = noted.flatMap((change) => {
    const uses = usesByProduct.get(change.regNo) ?? [];
    const mine =
      uses.length > 0 &&
      narrowToCrops(
        change,
        uses.map(({ crop }) => crop),
      );
    const key = `${change.version} ${change.regNo}`;
    return mine
      ? {
          ...mine,
          key,
          isSeen: seen.has(key),
          farmNames: [...new Set(uses.map(({ farmName }) => farmName))],
        }
      : [];
  });
  return { changes, unseenCount: changes.filter(({ isSeen }) => !isSeen).length };
}
