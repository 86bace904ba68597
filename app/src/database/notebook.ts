import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Database, Databases } from '../services/databases';
import type { Clock, Services } from '../services/services';
import { migrate } from './migrate';

export type Activity = {
  /** Goes up whenever the database changes, which makes live queries read again. */
  version: number;
  /** Goes up when this user saves a row, which starts a sync. */
  saves: number;
};

/** One account's database, with what a save needs. */
export type Notebook = {
  db: Database;
  userId: string;
  clock: Clock;
  randomId(): string;
  activity: StoreApi<Activity>;
};

export function openNotebook(
  {
    databases,
    clock,
    randomId,
  }: Pick<Services, 'clock' | 'randomId'> & { databases: Pick<Databases, 'open'> },
  userId: string,
): Notebook {
  const db = databases.open(notebookFileOf(userId));
  migrate(db);
  return { db, userId, clock, randomId, activity: createStore(() => ({ version: 0, saves: 0 })) };
}

function notebookFileOf(userId: string): string {
  return `notebook-${userId}.db`;
}

/** Call it after writing to the database other than through `saveRow`. */
export function announceChange({ activity }: Notebook): void {
  activity.setState(({ version }) => ({ version: version + 1 }));
}

/** The same, for a write to the outbox: it also starts a sync. */
export function announceSave({ activity }: Notebook): void {
  activity.setState(({ version, saves }) => ({ version: version + 1, saves: saves + 1 }));
}

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (notebook === null) throw new Error('No notebook is open');
  return notebook;
}
