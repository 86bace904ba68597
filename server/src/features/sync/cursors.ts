import { can } from '@notebook/domain/access/can';
import type { Role } from '@notebook/domain/farms/member';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { wasPurged } from '../../database/queries/farmStates';
import { log } from '../../database/tables/log';
import { ApiError } from '../../http/errors';

export type LogPosition = { number: number; token: string };

export const startOfLog: LogPosition = { number: 0, token: '' };

const positionByNumber = preparedOnce((db: Database) =>
  db
    .select({ number: log.number, token: log.token })
    .from(log)
    .where(
      and(eq(log.farmId, sql.placeholder('farmId')), eq(log.number, sql.placeholder('number'))),
    )
    .prepare(),
);

/** Ends the cursor of a copy that lacks the conversation, and so must not be carried on with it. */
const withoutConversation = '.g';

export function cursorOf({ number, token }: LogPosition, role: Role): string {
  return `${number}.${token}${can(role, 'read-messages') ? '' : withoutConversation}`;
}

/** Whether the log before this cursor was sent without entries that the role may read. */
export function hasSkippedEntries(cursor: string | null, role: Role): boolean {
  return cursor !== null && cursor.endsWith(withoutConversation) && can(role, 'read-messages');
}

/**
 * Call it before checking access. A restore can lose an advisor's link together with their work,
 * and on `no-access` their phone would drop the only copy.
 */
export function requireKnownCursor(
  db: Database,
  farmId: string,
  cursor: string | null,
): LogPosition {
  if (cursor === null) return startOfLog;

  const position = positionByNumber(db).get({ farmId, number: Number.parseInt(cursor, 10) });
  if (position !== undefined && position.token === cursor.split('.')[1]) return position;

  throw new ApiError(wasPurged(db, farmId) ? 'farm-deleted' : 'cursor-unknown');
}
