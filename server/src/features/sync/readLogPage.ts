import { can } from '@notebook/domain/access/can';
import { isOfConversation } from '@notebook/domain/access/rowAccess';
import { shapesFingerprint } from '@notebook/domain/rows/defaults';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import type { Database } from '../../database/openDatabase';
import type { Access } from '../../http/access';
import { cursorOf, type LogPosition } from './cursors';

/** A phone saves a page in one transaction, during which its screen waits. */
export const mostEntriesPerPage = 500;
const charactersThatFillAPage = 1_000_000;

// Plain SQL, because Drizzle cannot stop reading a result halfway.
const entriesAfter = preparedOnce((db: Database) =>
  db.$client.prepare<[farmId: string, number: number], LogPosition & { entry: string }>(
    `SELECT number, token, entry FROM log WHERE farm_id = ? AND number > ?
     ORDER BY number LIMIT ${mostEntriesPerPage}`,
  ),
);

/** A `LogPage` as JSON. The stored entries are joined as they are, and parsed only for a guest. */
export function readLogPage(
  db: Database,
  { farm, role }: Pick<Access, 'farm' | 'role'>,
  after: LogPosition,
  { startsOver = false, inAnyOrder = false } = {},
): string {
  const getsAll = can(role, 'read-messages');
  const entries: string[] = [];
  let characters = 0;
  let end = after;

  for (const stored of entriesAfter(db).iterate(farm.id, after.number)) {
    if (getsAll || !isOfConversation(JSON.parse(stored.entry).table)) entries.push(stored.entry);
    characters += stored.entry.length;
    end = stored;
    if (characters >= charactersThatFillAPage) break;
  }

  // Entries of like length are alike, and gzip finds only what repeats within 32 kB.
  if (inAnyOrder) entries.sort((one, other) => one.length - other.length);

  const more = end.number < farm.lastNumber;
  const restart = startsOver ? '"startsOver":true,' : '';
  return `{"cursor":"${cursorOf(end, role)}","more":${more},${restart}"shapes":"${shapesFingerprint}","entries":[${entries.join(',')}]}`;
}
