import { and, eq, exists, isNull, or, type SQL } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { members } from '../tables/farmStates';
import { messages, recommendations } from '../tables/rows';

/**
 * A condition for a query that joins `members`. A team may have hundreds of farms, so a colleague
 * follows only those on which they have written or recommended.
 */
export function followsFarm(db: Database): SQL | undefined {
  const hasWritten = [messages, recommendations].map((table) =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.farmId, members.farmId), eq(table.authorId, members.userId))),
    ),
  );
  return or(isNull(members.teamId), ...hasWritten);
}
