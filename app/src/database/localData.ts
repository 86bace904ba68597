import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Database, Databases } from '../services/databases';
import type { Clock, Services } from '../services/services';
import { fillStoredBodies } from './fillStoredBodies';
import { migrate } from './migrate';

export type Activity = {
  /** Goes up whenever the database changes, which makes live queries read again. */
  version: number;
  /** Goes up when this user saves a row, which starts a sync. */
  saves: number;
};

/** One account's database, with what a save needs. */
export type LocalData = {
  db: Database;
  userId: string;
  clock: Clock;
  randomId(): string;
  activity: StoreApi<Activity>;
};

export function openLocalData(
  {
    databases,
    clock,
    randomId,
  }: Pick<Services, 'clock' | 'randomId'> & { databases: Pick<Databases, 'open'> },
  userId: string,
): LocalData {
  const db = databases.open(databaseFileOf(userId));
  migrate(db);
  fillStoredBodies(db);
  return { db, userId, clock, randomId, activity: createStore(() => ({ version: 0, saves: 0 })) };
}

function databaseFileOf(userId: string): string {
  return `notebook-${userId}.db`;
}

/** Call it after writing to the database other than through `saveRow`. */
export function announceChange({ activity }: LocalData): void {
  activity.setState(({ version }) => ({ version: version + 1 }));
}

/** The same, for a write to the outbox: it also starts a sync. */
export function announceSave({ activity }: LocalData): void {
  activity.setState(({ version, saves }) => ({ version: version + 1, saves: saves + 1 }));
}

export const LocalDataContext = createContext<LocalData | null>(null);

export function useLocalData(): LocalData {
  const local = use(LocalDataContext);
  if (local === null) throw new Error('useLocalData needs a Session around it');
  return local;
}
