import { eq } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { signIns } from '../tables/signIns';

/**
 * Gives a phone's push token to this sign-in and takes it from any other. A sign-out made offline
 * never reaches the server, so an older sign-in may still hold the token.
 */
export function setPushToken(db: Database, signInId: string, pushToken: string | null): void {
  db.transaction(() => {
    if (pushToken !== null) forgetPushToken(db, pushToken);
    db.update(signIns).set({ pushToken }).where(eq(signIns.id, signInId)).run();
  });
}

export function forgetPushToken(db: Database, pushToken: string): void {
  db.update(signIns).set({ pushToken: null }).where(eq(signIns.pushToken, pushToken)).run();
}
