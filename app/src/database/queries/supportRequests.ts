import type { SupportRequest } from '@notebook/domain/api/support';
import { desc, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { supportRequests } from '../tables/supportRequests';

/** Newest first. */
export function readSupportRequests(db: Database): (typeof supportRequests.$inferSelect)[] {
  return db.select().from(supportRequests).orderBy(desc(supportRequests.position)).all();
}

export function addSupportRequest(db: Database, request: SupportRequest, writtenAt: string): void {
  db.insert(supportRequests).values({ request, writtenAt, isSent: false }).run();
}

export function markSupportRequestSent(db: Database, position: number): void {
  db.update(supportRequests)
    .set({ isSent: true })
    .where(eq(supportRequests.position, position))
    .run();
}
