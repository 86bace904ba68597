import { type Member, type Role, roleAmong } from '@notebook/domain/farms/member';
import { remembered } from '@notebook/domain/values/remembered';
import { sql } from 'drizzle-orm';
import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Database, Databases } from '../services/databases';
import type { Clock, Services } from '../services/services';
import { ChangeTracker } from './ChangeTracker';
import { fillStoredBodies } from './fillStoredBodies';
import { migrate } from './migrate';
import { readMembers } from './queries/members';
import { inTransaction } from './transaction';
import { updateAnswers } from './writeAnswers';
import { updateCitations } from './writeCitations';

/** One account's database, with what a save needs. */
export type LocalData = {
  db: Database;
  userId: string;
  clock: Clock;
  randomId(): string;
  changes: ChangeTracker;
  /** Every save and many parts of a screen ask, so they share one read until the members change. */
  membersOf(farmId: string): Member[];
  roleOn(farmId: string): Role | null;
  /** Counts this user's writes to the outbox, each of which starts a sync. */
  saves: StoreApi<number>;
};

export function openLocalData(
  {
    databases,
    clock,
    randomId,
  }: Pick<Services, 'clock' | 'randomId'> & { databases: Pick<Databases, 'open'> },
  userId: string,
): LocalData {
  const changes = new ChangeTracker();
  const db = databases.open(databaseFileOf(userId), changes);
  db.values(sql`PRAGMA secure_delete = ON`);
  migrate(db);
  fillStoredBodies(db);
  updateCitations(db);
  updateAnswers(db);

  const queryOfMembers = remembered((farmId: string) =>
    changes.remember(farmId, () => readMembers(db, farmId)),
  );
  const membersOf = (farmId: string) => queryOfMembers(farmId)();
  const roleOn = (farmId: string) => roleAmong(membersOf(farmId), userId);
  return { db, userId, clock, randomId, changes, membersOf, roleOn, saves: createStore(() => 0) };
}

function databaseFileOf(userId: string): string {
  return `notebook-${userId}.db`;
}

/** A transaction that writes to one farm only, so that other farms' live queries need not read again. */
export function changeFarm({ db, changes }: LocalData, farmId: string, work: () => void): void {
  changes.within({ farmId }, () => inTransaction(db, work));
}

export function announceSave({ saves }: LocalData): void {
  saves.setState((count) => count + 1);
}

export const LocalDataContext = createContext<LocalData | null>(null);

export function useLocalData(): LocalData {
  const local = use(LocalDataContext);
  if (local === null) throw new Error('useLocalData needs a Session around it');
  return local;
}
