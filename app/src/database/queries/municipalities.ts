import type { MunicipalityCode } from '@notebook/domain/catalogue/fegaLists';
import { and, count, desc, eq, max, ne, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isShown } from '../shownRows';
import { plots } from '../tables/rows';

/** Where the farm's plots lie: first the one that has most of them, or else the latest saved. */
export function readFarmMunicipalities(db: Database, farmId: string): MunicipalityCode[] {
  const reference = bodyField(plots, 'sigpacRef');
  // A cast reads the digits that a text starts with.
  const province = sql<number>`cast(${reference} AS integer)`;
  const municipality = sql<number>`cast(substr(${reference}, instr(${reference}, ':') + 1) AS integer)`;

  return db
    .select({ province, municipality })
    .from(plots)
    .where(and(eq(plots.farmId, farmId), isShown('plots'), ne(reference, '')))
    .groupBy(province, municipality)
    .orderBy(desc(count()), desc(max(plots.updatedAt)))
    .all();
}

export function readUsualMunicipality(db: Database, farmId: string): MunicipalityCode | null {
  return readFarmMunicipalities(db, farmId)[0] ?? null;
}
