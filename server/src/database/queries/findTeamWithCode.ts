import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { teams } from '../tables/teams';

export function findTeamWithCode(
  db: Database,
  code: string,
  now: Date,
): typeof teams.$inferSelect | null {
  const isItsCode = and(eq(teams.code, code), gt(teams.codeExpiresAt, now));
  return db.select().from(teams).where(isItsCode).get() ?? null;
}
