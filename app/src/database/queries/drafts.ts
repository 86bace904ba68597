import { mayChange } from '@notebook/domain/access/rowAccess';
import { roleAmong } from '@notebook/domain/farms/member';
import { type TableName, tableNames } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, gte, isNull, lt, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { drafts } from '../tables/drafts';
import { readMembers } from './members';

export type StoredDraft = typeof drafts.$inferSelect;

/** What a form edits, by whichever route it was reached. */
export type DraftSubject = {
  /** Tells apart the forms of one table or row: a record's type, or the day of a plot's planting. */
  part?: string;
  /** The id is known before its row is first saved, as a campaign's is. */
  mayLackRow?: boolean;
} & (
  | { table: TableName; /** Left out for a new row. */ id?: string }
  | { table: 'support_requests'; id?: undefined }
);

/** Such as "records/new/harvest". It is stored, so a change needs a migration. */
export function nameOfSubject({ table, id = 'new', part = '' }: DraftSubject): string {
  return `${table}/${id}/${part}`;
}

/** A farm's drafts, or with null those of no farm, such as a new farm's own. Oldest first. */
export function readDrafts(db: Database, farmId: string | null, today: Day): StoredDraft[] {
  const isOfFarm = farmId === null ? isNull(drafts.farmId) : eq(drafts.farmId, farmId);
  return db
    .select()
    .from(drafts)
    .where(and(isOfFarm, or(isNull(drafts.keptUntil), gte(drafts.keptUntil, today))))
    .orderBy(sql`rowid`)
    .all();
}

/** Without those that the user's role could no longer save. They stay, in case it changes back. */
export function readDraftsToOffer(
  db: Database,
  farmId: string | null,
  userId: string,
  today: Day,
): StoredDraft[] {
  const all = readDrafts(db, farmId, today);
  if (farmId === null || all.length === 0) return all;

  const editor = { userId, role: roleAmong(readMembers(db, farmId), userId) };
  const barred = tableNames.filter((table) => !mayChange(editor, table, []));
  return all.filter(({ subject }) => !barred.some((table) => subject.startsWith(`${table}/`)));
}

export function writeDraft(db: Database, draft: StoredDraft): void {
  db.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft }).run();
}

/** Any drafts that have lapsed go with it. */
export function removeDraft(db: Database, key: string, today: Day): void {
  db.delete(drafts)
    .where(or(eq(drafts.key, key), lt(drafts.keptUntil, today)))
    .run();
}

export function removeDraftsOfRow(db: Database, table: TableName, id: string): void {
  db.delete(drafts)
    .where(sql`instr(${drafts.subject}, ${nameOfSubject({ table, id })}) = 1`)
    .run();
}

export function removeDraftsOfFarm(db: Database, farmId: string): void {
  db.delete(drafts).where(eq(drafts.farmId, farmId)).run();
}
