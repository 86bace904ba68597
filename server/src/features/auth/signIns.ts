import { randomUUID } from 'node:crypto';
import type { User } from '@notebook/domain/api/account';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { addDays } from 'date-fns/addDays';
import { and, eq, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { signIns } from '../../database/tables/signIns';
import { users } from '../../database/tables/users';
import type { Services } from '../../services';
import { issueToken } from './tokens';

const lifetimeDays = 180;

const userBySignIn = preparedOnce((db: Database) =>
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
  const expiresAt = addDays(services.clock.now(), lifetimeDays);
  services.db.insert(signIns).values({ id, userId, expiresAt }).run();
  return issueToken(services, id, expiresAt);
}

/** Gives a fresh token. The old one works until it expires, since a reply can be lost. */
export function renewSignIn(services: Services, signInId: string): Promise<string> {
  const expiresAt = addDays(services.clock.now(), lifetimeDays);
  services.db.update(signIns).set({ expiresAt }).where(eq(signIns.id, signInId)).run();
  return issueToken(services, signInId, expiresAt);
}

export function forgetExpiredSignIns({ db, clock }: Services): void {
  db.delete(signIns).where(lte(signIns.expiresAt, clock.now())).run();
}

export function endSignIn(db: Database, signInId: string): void {
  db.delete(signIns).where(eq(signIns.id, signInId)).run();
}

export function endOtherSignIns(db: Database, userId: string, keptSignInId: string): void {
  db.delete(signIns)
    .where(and(eq(signIns.userId, userId), ne(signIns.id, keptSignInId)))
    .run();
}
