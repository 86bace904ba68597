import { shapesFingerprint } from '@notebook/domain/rows/defaults';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import type { Database } from '../../database/openDatabase';
import type { FarmState } from '../../database/queries/farmStates';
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

/** A `LogPage` as JSON. The stored entries are joined as they are, never parsed. */
export function readLogPage(db: Database, farm: FarmState, after: LogPosition): string {
  const entries: string[] = [];
  let characters = 0;
  let end = after;

  for (const stored of entriesAfter(db).iterate(farm.id, after.number)) {
    entries.push(stored.entry);
    characters += stored.entry.length;
    end = stored;
    if (characters >= charactersThatFillAPage) break;
  }

  const more = end.number < farm.lastNumber;
  return `{"cursor":"${cursorOf(end)}","more":${more},"shapes":"${shapesFingerprint}","entries":[${entries.join(',')}]}`;
}
