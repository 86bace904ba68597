import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { wasPurged } from '../../database/queries/farmStates';
import { log } from '../../database/tables/log';
import { ApiError } from '../../http/errors';

export type LogPosition = { number: number; token: string };

const startOfLog: LogPosition = { number: 0, token: '' };

const positionByNumber = preparedOnce((db: Database) =>
  db
    .select({ number: log.number, token: log.token })
    .from(log)
    .where(
      and(eq(log.farmId, sql.placeholder('farmId')), eq(log.number, sql.placeholder('number'))),
    )
    .prepare(),
);

export function cursorOf({ number, token }: LogPosition): string {
  return `${number}.${token}`;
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
  if (position !== undefined && cursorOf(position) === cursor) return position;

  throw new ApiError(wasPurged(db, farmId) ? 'farm-deleted' : 'cursor-unknown');
}
