import type { Farm } from '@notebook/domain/farms/farm';
import type { Machine } from '@notebook/domain/farms/machine';
import type { Member } from '@notebook/domain/farms/member';
import type { Person } from '@notebook/domain/farms/person';
import { landOn, type Plot } from '@notebook/domain/farms/plot';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { Recipe } from '@notebook/domain/records/recipe';
import type { RowOf } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isAmong } from '../isAmong';
import { readFarmRows, readRow, readRows, selectRows } from '../readRows';
import { isShown } from '../shownRows';
import { members } from '../tables/members';
import { farms, plots, rowTables } from '../tables/rows';
import { readRecommendations } from './advice';
import { readCalendar } from './campaigns';
import { readMembers } from './members';

export function readFarms(db: Database): Farm[] {
  return selectRows(db, 'farms').sort(byName);
}

/** Archived ones too. */
export function readPlots(db: Database, farmId: string): Plot[] {
  return readFarmRows(db, 'plots', farmId).sort(byName);
}

export function readCitedPlots(db: Database, citing: { plotIds: string[] }[]): Plot[] {
  return readRows(db, 'plots', plotIdsIn(citing)).sort(byName);
}

/** Those that are not archived on the day. One that was added later is among them, for work entered late. */
export function readActivePlots(db: Database, farmId: string, day: Day): Plot[] {
  return readPlots(db, farmId).filter((plot) => !landOn(plot, day).archived);
}

export function readPeople(db: Database, farmId: string): Person[] {
  return readFarmRows(db, 'people', farmId).sort(byName);
}

export function readRecipes(db: Database, farmId: string): Recipe[] {
  return readFarmRows(db, 'recipes', farmId).sort(byName);
}

export function readMachines(db: Database, farmId: string): Machine[] {
  return readFarmRows(db, 'machines', farmId).sort(byName);
}

/** Which of the people or machines that show were deleted, and stay only because a record names them. */
export function readArchivedIds(
  db: Database,
  farmId: string,
  table: 'people' | 'machines',
): string[] {
  const where = and(eq(rowTables[table].farmId, farmId), isShown(table));
  return selectRows(db, table, { where, deleted: true }).map(({ id }) => id);
}

/** For a farm's first treatment, which has no earlier one to go by. Null unless it has just one. */
export function readOnlyId(
  db: Database,
  farmId: string,
  table: 'people' | 'machines',
): string | null {
  const where = eq(rowTables[table].farmId, farmId);
  const [only, other] = selectRows(db, table, { where, deleted: false, limit: 2 });
  return only && !other ? only.id : null;
}

/** For a notebook, which shows only those that its records cite. Even a withdrawn record needs its names. */
export function readEvenDeleted<Table extends 'plots' | 'people' | 'machines'>(
  db: Database,
  table: Table,
  farmId: string,
): RowOf<Table>[] {
  return readFarmRows(db, table, farmId, { deleted: 'either' }).sort(byName);
}

/** Every record that the farm has, so it is for checks and exports and never for a screen's reads. */
export function readFarmNotebook(db: Database, farmId: string): FarmNotebook | null {
  const farm = readRow(db, 'farms', farmId);
  if (farm === null) return null;

  return {
    farm,
    members: readMembers(db, farmId),
    calendar: readCalendar(db, farmId),
    plots: readEvenDeleted(db, 'plots', farmId),
    people: readEvenDeleted(db, 'people', farmId),
    machines: readEvenDeleted(db, 'machines', farmId),
    records: readFarmRows(db, 'records', farmId),
    recommendations: readRecommendations(db, farmId),
    signatures: readFarmRows(db, 'signatures', farmId),
  };
}

export function hasAnyPlot(db: Database, farmId: string): boolean {
  const first = { where: eq(plots.farmId, farmId), limit: 1 };
  // A live one settles it without the citations, which every record's save changes.
  return (
    selectRows(db, 'plots', { ...first, deleted: false }).length > 0 ||
    selectRows(db, 'plots', first).length > 0
  );
}

type FarmHeading = Pick<Farm, 'id' | 'name' | 'holderName' | 'town'> & {
  role: Member['role'] | null;
};

/** Every farm's name, with the user's role in it. A farm that is yet to be sent has no roles. */
export function readFarmHeadings(db: Database, userId: string): FarmHeading[] {
  return db
    .select({
      id: farms.id,
      name: bodyField(farms, 'name'),
      holderName: bodyField(farms, 'holderName'),
      town: bodyField(farms, 'town'),
      role: members.role,
    })
    .from(farms)
    .leftJoin(members, and(eq(members.farmId, farms.id), eq(members.userId, userId)))
    .where(eq(farms.deleted, false))
    .values()
    .map(
      ([id, name, holderName, town, role]) => ({ id, name, holderName, town, role }) as FarmHeading,
    )
    .sort(byName);
}

export type PlotLabel = Pick<Plot, 'id' | 'name'> & { plantings: Plot['plantings'] | null };

/** Parsing every plot's crops would slow a long list, so it is done only for those that need them. */
export function readPlotNames(
  db: Database,
  plotIds: string[],
  needCrops: string[] = [],
): PlotLabel[] {
  const plantings = sql`iif(${isAmong(plots.id, needCrops)}, ${bodyField(plots, 'plantings')}, NULL)`;
  return db
    .select({
      id: plots.id,
      name: bodyField(plots, 'name'),
      plantings: plantings.mapWith(JSON.parse),
    })
    .from(plots)
    .where(isAmong(plots.id, plotIds))
    .all()
    .sort(byName);
}
