import { statesOf, withStates } from '../farms/plotStates';
import type { Bodies, TableName } from './tables';

// One phone may delete a row while another cites it, and both changes are accepted.

const asArchived: { [Table in TableName]?: (body: Bodies[Table]) => Bodies[Table] } = {
  // On all its days, so that only a record can bring it into a campaign.
  plots: (plot) =>
    withStates(
      plot,
      statesOf(plot).map((state) => ({ ...state, facts: { ...state.facts, archived: true } })),
    ),
  people: (person) => person,
  machines: (machine) => machine,
  traps: (trap) => ({ ...trap, archived: true }),
};

/** Whether a deleted row of the table still shows, for as long as a live row cites it. */
export function isKeptWhileCited(table: TableName): boolean {
  return table in asArchived;
}

/** What a version leaves of its row. A deletion leaves null, or the row archived where others may cite it. */
export function bodyLeftBy<Table extends TableName>(
  table: Table,
  version: { body: object; deleted: boolean },
): Bodies[Table] | null {
  // It passed its table's shape when it was saved.
  const body = version.body as Bodies[Table];
  return version.deleted ? (asArchived[table]?.(body) ?? null) : body;
}
