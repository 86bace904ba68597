/** Building a query costs far more than running it, so busy paths prepare theirs once. */
export function preparedOnce<Database extends object, Statements>(
  prepare: (db: Database) => Statements,
): (db: Database) => Statements {
  const byDatabase = new WeakMap<Database, Statements>();

  return (db) => {
    const statements = byDatabase.get(db) ?? prepare(db);
    byDatabase.set(db, statements);
    return statements;
  };
}
