import { ApiError } from '../api/client';
import { isFarmLost, readFarmSync } from '../database/queries/farmSyncs';
import type { SyncContext } from './context';
import { loseFarm } from './lostFarms';
import { pullFarm } from './pullFarm';
import { pushFarm } from './pushFarm';
import { replayLog } from './replayLog';
import { settleOutbox } from './settleOutbox';

/** `latestCursor` is what the server's list gave, and is missing for a farm that was not in it. */
export type DueFarm = { farmId: string; latestCursor?: string };

/** Only the server's own error codes act on local data. Every other failure is passed on. */
export async function syncFarm(context: SyncContext, farm: DueFarm): Promise<void> {
  const { local, redraws } = context;
  try {
    await exchange(context, farm);
  } catch (error) {
    switch (error instanceof ApiError ? error.code : null) {
      case 'cursor-unknown':
        replayLog(local.db, farm.farmId);
        return syncFarm(context, farm);
      case 'no-access':
      case 'farm-deleted':
        return loseFarm(context, farm.farmId);
      case 'farm-unknown':
        // A restore lost the farm. Whoever makes it again owns it, so the copy here waits for the owner.
        return;
      default:
        throw error;
    }
  } finally {
    redraws.request();
  }

  if (!isFarmLost(local.db, farm.farmId)) settleOutbox(local, farm.farmId);
}

async function exchange(context: SyncContext, { farmId, latestCursor }: DueFarm): Promise<void> {
  const isListed = latestCursor !== undefined;
  const isBehind = isListed && latestCursor !== readFarmSync(context.local.db, farmId)?.cursor;

  // Pulling first spares sending again what a lost reply or a restore left in the outbox.
  if (isBehind) await pullFarm(context, farmId);
  const isAnyApplied = await pushFarm(context, farmId);
  if (isAnyApplied || !isListed) await pullFarm(context, farmId);
}
