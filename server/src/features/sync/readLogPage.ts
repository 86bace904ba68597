import { can } from '@notebook/domain/access/can';
import { isOfConversation } from '@notebook/domain/access/rowAccess';
import { shapesFingerprint } from '@notebook/domain/rows/defaults';
import type { TableName } from '@notebook/domain/rows/tables';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import type { Database } from '../../database/openDatabase';
import type { Access } from '../../http/access';
import { cursorOf, type LogPosition } from './cursors';

/** A phone saves a page in one transaction, during which its screen waits. */
export const mostEntriesPerPage = 500;
const charactersThatFillAPage = 1_000_000;

type Wanted = { farmId: string; after: number; withTables: 0 | 1 };
type StoredEntry = LogPosition & { entry: string; tableName: TableName | null };

// Plain SQL, because Drizzle cannot stop reading a result halfway.
const entriesAfter = preparedOnce((db: Database) =>
  db.$client.prepare<Wanted, StoredEntry>(
    `SELECT number, token, entry, iif(:withTables, entry ->> 'table', NULL) AS tableName
     FROM log WHERE farm_id = :farmId AND number > :after
     ORDER BY number LIMIT ${mostEntriesPerPage}`,
  ),
);

/** A `LogPage` as JSON. The stored entries are joined as they are, and looked into only for a guest. */
export function readLogPage(
  db: Database,
  { farm, role }: Pick<Access, 'farm' | 'role'>,
  after: LogPosition,
  { startsOver = false, inAnyOrder = false } = {},
): string {
  const withTables = can(role, 'read-messages') ? 0 : 1;
  const entries: string[] = [];
  let characters = 0;
  let end = after;

  for (const stored of entriesAfter(db).iterate({
    farmId: farm.id,
    after: after.number,
    withTables,
  })) {
    if (stored.tableName === null || !isOfConversation(stored.tableName))
      entries.push(stored.entry);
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
