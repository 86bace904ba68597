import { readRows } from '../database/readRows';
import type { Database } from '../services/databases';

/** The values in which forms hold other rows' ids, under the names that bodies give them. */
const namesByTable = {
  farms: ['farmIds'],
  plots: ['plotIds', 'plotId'],
  people: ['applicatorId', 'operatorId'],
  machines: ['machineId'],
};

type ChosenTable = keyof typeof namesByTable;
export type ChosenRows = { table: ChosenTable; ids: string[] };

export function idsChosenIn(values: object, table: ChosenTable): string[] {
  return Object.entries(values)
    .filter(([name]) => namesByTable[table].includes(name))
    .flatMap(([, ids]) => ids || []);
}

/** The rows that a form's values name, apart from those that its saved row already did. */
export function rowsChosenIn(values: object, saved: object): ChosenRows[] {
  return (Object.keys(namesByTable) as ChosenTable[]).map((table) => {
    const cited = idsChosenIn(saved, table);
    return { table, ids: idsChosenIn(values, table).filter((id) => !cited.includes(id)) };
  });
}

/** Those of them that are deleted, or no longer on this phone. */
export function readGoneRows(db: Database, chosen: ChosenRows[]): ChosenRows[] {
  return chosen.flatMap(({ table, ids }) => {
    const live = readRows(db, table, ids).map(({ id }) => id);
    const gone = ids.filter((id) => !live.includes(id));
    return gone.length > 0 ? { table, ids: gone } : [];
  });
}

/** The changes that take those rows out of a form. */
export function unchoose<Values extends object>(
  values: Values,
  { table, ids }: ChosenRows,
): Partial<Values> {
  const changes = Object.entries(values)
    .filter(([name]) => namesByTable[table].includes(name))
    .map(([name, value]) => {
      if (Array.isArray(value)) return [name, value.filter((id) => !ids.includes(id))];
      return [name, ids.includes(value) ? null : value];
    });
  return Object.fromEntries(changes);
}
