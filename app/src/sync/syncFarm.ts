import { ApiError } from '../api/client';
import { writeFarmSync } from '../database/queries/farmSyncs';
import type { SyncContext } from './context';
import { forgetConversation } from './guestVisits';
import { loseFarm, loseLink } from './lostFarms';
import { pullFarm } from './pullFarm';
import { pushFarm } from './pushFarm';
import { replayLog } from './replayLog';
import { settleOutbox } from './settleOutbox';

export type DueFarm = {
  farmId: string;
  /** How far this phone has pulled. */
  cursor: string | null;
  /** The end of the server's log. It is missing for a farm that the server did not list. */
  latestCursor?: string;
};

/** Only the server's own error codes act on local data. Every other failure is passed on. */
export async function syncFarm(context: SyncContext, farm: DueFarm): Promise<void> {
  const { local, redraws } = context;
  try {
    await exchange(context, farm);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;

    switch (error.code) {
      case 'cursor-unknown':
        redraws.write(farm.farmId, () => replayLog(local.db, farm.farmId));
        return syncFarm(context, { ...farm, cursor: null });
      case 'no-access':
        return error.reason === 'unlinked'
          ? loseLink(context, farm.farmId)
          : loseFarm(context, farm.farmId, 'link-lost');
      case 'farm-deleted':
        return loseFarm(context, farm.farmId, 'deleted');
      case 'farm-unknown':
        // A restore lost the farm. Whoever makes it again owns it, so the copy here waits for the owner.
        return redraws.write(farm.farmId, () =>
          writeFarmSync(local.db, farm.farmId, { absence: 'awaits-owner' }),
        );
      default:
        throw error;
    }
  }

  redraws.write(farm.farmId, () => {
    forgetConversation(local, farm.farmId);
    settleOutbox(local, farm.farmId);
  });
}

async function exchange(context: SyncContext, farm: DueFarm): Promise<void> {
  const { farmId, latestCursor } = farm;
  const isListed = latestCursor !== undefined;
  const isBehind = isListed && latestCursor !== farm.cursor;

  // Pulling first spares sending again what a lost reply or a restore left in the outbox.
  const cursor = isBehind ? await pullFarm(context, farmId, farm.cursor) : farm.cursor;
  const hasNews = await pushFarm(context, farmId, cursor);
  if (hasNews || !isListed) await pullFarm(context, farmId, cursor);
}
