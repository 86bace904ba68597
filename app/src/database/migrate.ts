import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import migrations from './migrations.json';
import { inTransaction } from './transaction';

/** SQLite's `user_version` counts the migrations that a database has had. */
export function migrate(db: Database): void {
  const [[applied] = [0]] = db.values<[number]>(sql`PRAGMA user_version`);
  if (applied >= migrations.length) return;

  inTransaction(db, () => {
    for (const statement of migrations.slice(applied).flat()) db.run(sql.raw(statement));
    db.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
