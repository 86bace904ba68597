import { isTokenRefusal } from '@notebook/domain/api/errors';

import { ApiError } from '../api/client';
import type { SyncContext } from './context';
import { pullFirstPages } from './pullFarm';
import { type DueFarm, syncFarm } from './syncFarm';

/** A few at once, so that a slow link's round trips overlap. */
const turnsAtOnce = 3;
/** More would be quicker, but the screen waits while a turn's pages are stored. */
const newFarmsPerTurn = 2;

/** Answers with what went wrong. A fault in one farm does not hold up the others. */
export async function syncEach(
  context: SyncContext,
  queue: DueFarm[],
  onSynced: (farmId: string) => void,
): Promise<unknown[]> {
  const failures: unknown[] = [];
  const canGoOn = () => !failures.some(isOfEveryFarm);

  async function startTogether(farms: DueFarm[]): Promise<DueFarm[]> {
    try {
      const cursors = await pullFirstPages(
        context,
        farms.map(({ farmId }) => farmId),
      );
      return farms.map((farm) => ({ ...farm, cursor: cursors.get(farm.farmId) ?? null }));
    } catch (error) {
      // Any other fault is met again when its farm is synced alone.
      if (isOfEveryFarm(error)) failures.push(error);
      return farms;
    }
  }

  async function syncOne(farm: DueFarm): Promise<void> {
    try {
      await syncFarm(context, farm);
      onSynced(farm.farmId);
    } catch (error) {
      failures.push(error);
    }
  }

  async function takeTurn(): Promise<void> {
    const farms = takeNext(queue, context.status.getState().farmOnScreen);
    for (const farm of farms.length > 1 ? await startTogether(farms) : farms) {
      if (canGoOn()) await syncOne(farm);
    }
  }

  async function takeTurns(): Promise<void> {
    while (queue.length > 0 && canGoOn()) await takeTurn();
  }

  // The user is looking at an empty farm, so it has the link and the database to itself.
  const { farmOnScreen } = context.status.getState();
  if (queue.some((farm) => farm.farmId === farmOnScreen && isNew(farm))) await takeTurn();

  await Promise.all(Array.from({ length: turnsAtOnce }, takeTurns));
  return failures;
}

/** The farm on screen goes first and alone. Farms that are new to the phone go together. */
function takeNext(queue: DueFarm[], farmOnScreen: string | null): DueFarm[] {
  const onScreen = queue.findIndex(({ farmId }) => farmId === farmOnScreen);
  if (onScreen >= 0) return queue.splice(onScreen, 1);

  return queue.splice(0, queue.slice(0, newFarmsPerTurn).every(isNew) ? newFarmsPerTurn : 1);
}

function isNew({ cursor, latestCursor }: DueFarm): boolean {
  return cursor === null && latestCursor !== undefined;
}

export function isOfEveryFarm(error: unknown): boolean {
  const codes = ['offline', 'server-down', 'update-needed', 'too-many-requests'];
  return error instanceof ApiError && (codes.includes(error.code) || isTokenRefusal(error.code));
}
