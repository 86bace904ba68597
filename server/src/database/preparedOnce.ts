import type { Database } from './openDatabase';

/** Building a query costs far more than running it, so busy paths prepare theirs once. */
export function preparedOnce<Statements>(
  prepare: (db: Database) => Statements,
): (db: Database) => Statements {
  const byDatabase = new WeakMap<Database, Statements>();

  return (db) => {
    const known = byDatabase.get(db);
    if (known !== undefined) return known;

    const statements = prepare(db);
    byDatabase.set(db, statements);
    return statements;
  };
}
