import { eq } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { signIns } from '../tables/signIns';

/** A phone that signed out with no signal left its token behind, so the token moves. */
export function setPushToken(db: Database, signInId: string, pushToken: string | null): void {
  db.transaction(() => {
    if (pushToken !== null) forgetPushToken(db, pushToken);
    db.update(signIns).set({ pushToken }).where(eq(signIns.id, signInId)).run();
  });
}

export function forgetPushToken(db: Database, pushToken: string): void {
  db.update(signIns).set({ pushToken: null }).where(eq(signIns.pushToken, pushToken)).run();
}
