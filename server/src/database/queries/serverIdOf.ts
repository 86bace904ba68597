import type { Database } from '../openDatabase';
import { serverIdentity } from '../tables/serverIdentity';

export function serverIdOf(db: Database): string {
  const identity = db.select().from(serverIdentity).get();
  if (identity === undefined) throw new Error('The database has no server id.');
  return identity.id;
}
