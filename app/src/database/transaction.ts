import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';

/**
 * All of `work` or none of it. Savepoints let one such call hold others. `work` must not be async:
 * a write after an `await` would fall outside.
 */
export function inTransaction<Result>(db: Database, work: () => Result): Result {
  db.run(sql`SAVEPOINT work`);
  try {
    const result = work();
    db.run(sql`RELEASE work`);
    return result;
  } catch (error) {
    db.run(sql`ROLLBACK TO work`);
    db.run(sql`RELEASE work`);
    throw error;
  }
}
