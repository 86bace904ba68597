import {
  narrowToCrops,
  type NotedChange,
  readNotedChanges,
} from '@notebook/catalogue/notedChanges';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';
import { useMemo } from 'react';

import { isAmong } from '../database/isAmong';
import type { UsedProduct } from '../database/tables/reviews';
import { seenChanges } from '../database/tables/seenChanges';
import { useLiveQuery } from '../database/useLiveQuery';
import type { Database } from '../services/databases';
import { useCatalogue } from './useCatalogue';

export type MyChange = NotedChange & { key: string; farmNames: string[]; isSeen: boolean };

/** The catalogue's recent changes to products that this user's farms use. */
export function useMyChanges(): { changes: MyChange[]; unseenCount: number } {
  const catalogue = useCatalogue();
  const noted = useMemo(() => (catalogue ? readNotedChanges(catalogue.db) : []), [catalogue]);
  const usesByProduct = useLiveQuery(
    readUsesOf,
    noted.map(({ regNo }) => regNo),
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

type FarmsUse = UsedProduct & { farmName: string };

function readUsesOf(db: Database, regNos: string[]): Map<string, FarmsUse[]> {
  if (regNos.length === 0) return new Map();

  const uses = db.all<FarmsUse>(sql`
    SELECT used.value ->> 'regNo' AS regNo, used.value ->> 'crop' AS crop, farms.body ->> 'name' AS farmName
    FROM farm_reviews JOIN farms ON farms.id = farm_reviews.farm_id, json_each(used_products) AS used
    WHERE ${isAmong(sql`regNo`, regNos)}`);
  return groupBy(uses, ({ regNo }) => regNo);
}

function readSeenKeys(db: Database): Set<string> {
  return new Set(
    db
      .select()
      .from(seenChanges)
      .all()
      .map(({ key }) => key),
  );
}
