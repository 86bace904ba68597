import { createHash } from 'node:crypto';
import type { Profile, User } from '@notebook/domain/api/account';
import { eq } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { users } from '../tables/users';

/** The profile is only for a new account: one that exists keeps its own. */
export function findOrCreateUser(db: Database, email: string, profile: Partial<Profile>): User {
  const existing = db.select().from(users).where(eq(users.email, email)).get();
  if (existing !== undefined) return existing;

  return db
    .insert(users)
    .values({ language: 'es', ...profile, id: userIdOf(email), email })
    .returning()
    .get();
}

export function findUser(db: Database, userId: string): User | null {
  return db.select().from(users).where(eq(users.id, userId)).get() ?? null;
}

export function updateProfile(db: Database, userId: string, edits: Partial<Profile>): User {
  // SQL cannot set nothing, and an edit may be empty.
  const columns = { ...edits, id: userId };
  return db.update(users).set(columns).where(eq(users.id, userId)).returning().get();
}

export function userIdOf(email: string): string {
  return createHash('sha256').update(email).digest('hex').slice(0, 32);
}
