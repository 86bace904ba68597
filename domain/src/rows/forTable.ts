import type { Day } from '../values/day';
import type { Bodies, TableName } from './tables';

/** One function for each table, so that the compiler asks for a new table's. */
export type ByTable<Result, Rest extends unknown[]> = {
  [Table in TableName]: (body: Bodies[Table], ...rest: Rest) => Result;
};

/** A body from the log or the outbox, which hold those of every table. */
export type TableBody = { table: TableName; body: object };

/** Calls the function for a stored body's table. The body passed its shape when it was saved. */
export function forTable<Table extends TableName, Result, Rest extends unknown[]>(
  functions: ByTable<Result, Rest>,
  { table, body }: { table: Table; body: object },
  ...rest: Rest
): Result {
  return functions[table](body as Bodies[Table], ...rest);
}

/** A body's day and its record type, for the tables whose bodies have them. */
export function dateAndTypeOf(body: object): { date: Day | null; type: string | null } {
  return {
    date: 'date' in body ? String(body.date) : null,
    type: 'type' in body ? String(body.type) : null,
  };
}
