import { eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { derivations } from './tables/derivations';
import { inTransaction } from './transaction';

/** Runs `derive` unless this version of it has already run on the database. */
export function deriveOnce(
  db: Database,
  derivation: { name: string; version: string },
  derive: (lastVersion: string | undefined) => void,
): void {
  const [last] = db.select().from(derivations).where(eq(derivations.name, derivation.name)).all();
  if (last?.version === derivation.version) return;

  inTransaction(db, () => {
    derive(last?.version);
    db.insert(derivations)
      .values(derivation)
      .onConflictDoUpdate({ target: derivations.name, set: derivation })
      .run();
  });
}
