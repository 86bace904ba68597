import { isTokenRefusal } from '@notebook/domain/api/errors';
import { mostErrors, type NotedError, notedErrorsShape } from '@notebook/domain/api/support';
import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '../api/client';
import type { Services } from '../services/services';
import type { Preferences } from '../services/storage';
import { ClosedCampaignError } from './ClosedCampaignError';
import { createRoom, type Room } from './room';
import { safeFactsOf } from './safeFactsOf';

/** A `place` names the job that failed. It goes to support, so it is never made of user's text. */
export type ErrorLog = {
  /** Newest first. */
  noted: StoreApi<NotedError[]>;
  room: Room;
  note(place: string, error: unknown): void;
  /** For work that nobody waits for, where a throw would close the app. Answers if it worked. */
  attempt(place: string, work: () => void): boolean;
  /** The same, and tried again once there is room, unless a later write has taken its `key`. */
  writeOrWait(place: string, key: string, write: () => void): void;
  /** Also drops the writes that wait for room. */
  erase(): void;
};

type Phone = Pick<Services, 'appVersion' | 'clock' | 'disk' | 'preferences'>;

const storageKey = 'last-errors';

/** Kept in the phone's preferences, so that it works with nobody signed in and no database open. */
export function createErrorLog({ appVersion, clock, disk, preferences }: Phone): ErrorLog {
  const noted = createStore(() => readStored(preferences));
  const room = createRoom(disk);

  function note(place: string, error: unknown): void {
    if (isEveryday(error)) return;

    const facts = { ...safeFactsOf(error), place, appVersion };
    if (room.judge(error)) facts.code = 'phone-full';

    const earlier = noted.getState();
    const repeated = earlier.find((other) => identityOf(other) === identityOf(facts));
    const latest = { ...facts, at: clock.now().toISOString(), count: (repeated?.count ?? 0) + 1 };
    keep([latest, ...earlier.filter((other) => other !== repeated)].slice(0, mostErrors));
  }

  function keep(errors: NotedError[]): void {
    noted.setState(errors, true);
    try {
      preferences.setItem(storageKey, JSON.stringify(errors));
    } catch (error) {
      if (room.judge(error)) room.waiting.set(storageKey, () => keep(noted.getState()));
    }
  }

  function attempt(place: string, work: () => void): boolean {
    try {
      work();
      return true;
    } catch (error) {
      note(place, error);
      return false;
    }
  }

  function writeOrWait(place: string, key: string, write: () => void): void {
    if (attempt(place, write)) room.waiting.delete(key);
    else room.waiting.set(key, () => writeOrWait(place, key, write));
  }

  function erase(): void {
    room.waiting.clear();
    keep([]);
  }

  return { noted, room, note, attempt, writeOrWait, erase };
}

/** No signal, an ended sign-in and a closed campaign are states that the app shows, not faults. */
function isEveryday(error: unknown): boolean {
  if (error instanceof ClosedCampaignError) return true;
  return error instanceof ApiError && (error.code === 'offline' || isTokenRefusal(error.code));
}

function identityOf(error: Omit<NotedError, 'at' | 'count'>): string {
  const { appVersion, place, kind, code, request, frames } = error;
  return JSON.stringify([appVersion, place, kind, code, request, frames]);
}

function readStored(preferences: Preferences): NotedError[] {
  try {
    return notedErrorsShape.assert(JSON.parse(preferences.getItem(storageKey) ?? '[]'));
  } catch {
    return [];
  }
}
