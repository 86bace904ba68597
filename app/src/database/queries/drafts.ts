import { eq, isNull } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { drafts } from '../tables/drafts';

export type StoredDraft = typeof drafts.$inferSelect;

export function readDraft(db: Database, key: string): StoredDraft | null {
  return db.select().from(drafts).where(eq(drafts.key, key)).all()[0] ?? null;
}

/** A farm's drafts, or with null those of no farm, such as a new farm's own. */
export function readDrafts(db: Database, farmId: string | null): StoredDraft[] {
  return db
    .select()
    .from(drafts)
    .where(farmId === null ? isNull(drafts.farmId) : eq(drafts.farmId, farmId))
    .all();
}

export function writeDraft(db: Database, draft: StoredDraft): void {
  db.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft }).run();
}

export function removeDraft(db: Database, key: string): void {
  db.delete(drafts).where(eq(drafts.key, key)).run();
}
