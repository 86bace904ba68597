import type { User } from '@notebook/domain/api/account';
import { and, eq, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/openDatabase';
import { preparedOnce } from '../../database/preparedOnce';
import { signIns } from '../../database/tables/signIns';
import { users } from '../../database/tables/users';
import type { Services } from '../../services';
import { issueToken } from './tokens';

const userBySignIn = preparedOnce((db) =>
  db
    .select({ user: users })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare(),
);

export function userOfSignIn(db: Database, signInId: string): User | null {
  return userBySignIn(db).get({ signInId })?.user ?? null;
}

/** Gives the new sign-in's token. */
export function startSignIn(services: Services, userId: string): Promise<string> {
  const id = randomUUID();
  services.db.insert(signIns).values({ id, userId }).run();
  return issueToken(services, id);
}

export function endSignIn(db: Database, signInId: string): void {
  db.delete(signIns).where(eq(signIns.id, signInId)).run();
}

export function endOtherSignIns(db: Database, userId: string, keptSignInId: string): void {
  db.delete(signIns)
    .where(and(eq(signIns.userId, userId), ne(signIns.id, keptSignInId)))
    .run();
}

/** A phone that signed out with no signal left its token behind, so the token moves. */
export function setPushToken(db: Database, signInId: string, pushToken: string | null): void {
  db.transaction(() => {
    if (pushToken !== null) {
      db.update(signIns).set({ pushToken: null }).where(eq(signIns.pushToken, pushToken)).run();
    }
    db.update(signIns).set({ pushToken }).where(eq(signIns.id, signInId)).run();
  });
}
