import { rolesThatCan } from '@notebook/domain/access/can';
import { addDays, type Day } from '@notebook/domain/values/day';
import { and, eq, gte, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { members } from '../tables/members';
import { messages } from '../tables/rows';

/** The law gives a month to write a job down, and a crop may well need none for another. */
const mostQuietDays = 60;

export type Activity = {
  lastEntryOn: Day | null;
  /** Why the notebook seems not to be kept. Never said of one that is still downloading. */
  silence: 'no-plots' | 'no-entries' | 'no-recent-entries' | null;
  isPartial: boolean;
};

/** Of the farms that the user owns or advises, from the indexes alone. */
export function readClientActivity(
  db: Database,
  userId: string,
  today: Day,
): Map<string, Activity> {
  const quietSince = addDays(today, -mostQuietDays);
  const rows = db.values<[string, Day | null, number, number]>(sql`
    SELECT id,
      (SELECT max(date) FROM records WHERE farm_id = farms.id AND deleted = 0 AND date <= ${today}),
      EXISTS (SELECT 1 FROM plots WHERE farm_id = farms.id AND deleted = 0),
      EXISTS (SELECT 1 FROM farm_syncs WHERE farm_id = farms.id AND is_partial)
    FROM farms
    WHERE deleted = 0 AND NOT EXISTS (
      SELECT 1 FROM members WHERE farm_id = farms.id AND user_id = ${userId}
        AND ${notInArray(members.role, rolesThatCan('write:farms'))})`);

  function silenceOf(lastEntryOn: Day | null, hasPlots: boolean): Activity['silence'] {
    if (!hasPlots) return 'no-plots';
    if (lastEntryOn === null) return 'no-entries';
    return lastEntryOn < quietSince ? 'no-recent-entries' : null;
  }

  return new Map(
    rows.map(([id, lastEntryOn, hasPlots, isPartial]) => [
      id,
      {
        lastEntryOn,
        silence: isPartial === 1 ? null : silenceOf(lastEntryOn, hasPlots === 1),
        isPartial: isPartial === 1,
      },
    ]),
  );
}

/** The messages that the user wrote from an instant on. */
export function readTextsWrittenSince(
  db: Database,
  userId: string,
  since: string,
): { farmId: string; text: string }[] {
  return db
    .select({ farmId: messages.farmId, text: bodyField(messages, 'text') })
    .from(messages)
    .where(
      and(
        eq(messages.authorId, userId),
        eq(messages.deleted, false),
        gte(messages.updatedAt, since),
      ),
    )
    .all();
}
