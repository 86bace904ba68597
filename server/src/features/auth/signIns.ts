import type { User } from '@notebook/domain/api/account';
import type { Revocation } from '@notebook/domain/api/errors';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { addDays } from 'date-fns/addDays';
import { and, eq, lte, ne, type SQL, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/openDatabase';
import { revokedSignIns, signIns } from '../../database/tables/signIns';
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
  db.delete(revokedSignIns).where(lte(revokedSignIns.expiresAt, clock.now())).run();
}

export function endSignIn(db: Database, signInId: string): void {
  db.delete(signIns).where(eq(signIns.id, signInId)).run();
}

export function revokeOtherSignIns(db: Database, userId: string, keptSignInId: string): void {
  revoke(db, and(eq(signIns.userId, userId), ne(signIns.id, keptSignInId)), 'signed-out-elsewhere');
}

/** A phone that has yet to hear that it was signed out hears of the deletion instead. */
export function revokeForDeletion(db: Database, userId: string): void {
  const revocation = 'account-deleted';
  db.update(revokedSignIns).set({ revocation }).where(eq(revokedSignIns.userId, userId)).run();
  revoke(db, eq(signIns.userId, userId), revocation);
}

export function revocationOf(db: Database, signInId: string): Revocation | null {
  const revoked = db.select().from(revokedSignIns).where(eq(revokedSignIns.id, signInId)).get();
  return revoked?.revocation ?? null;
}

function revoke(db: Database, which: SQL | undefined, revocation: Revocation): void {
  db.transaction(() => {
    for (const { id, userId, expiresAt } of db.delete(signIns).where(which).returning().all())
      db.insert(revokedSignIns).values({ id, userId, revocation, expiresAt }).run();
  });
}
