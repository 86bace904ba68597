import { firstCampaign } from '@notebook/domain/farms/calendar';
import type { FarmBody } from '@notebook/domain/farms/farm';
import { dayOf } from '@notebook/domain/values/day';

import { changeFarm, type LocalData } from './localData';
import { storeCampaign } from './saveCampaigns';
import { saveRow } from './saveRow';

/** Makes a farm with its first campaign, and returns its id. January is month 1. */
export function createFarm(local: LocalData, body: FarmBody, startMonth: number): string {
  const farmId = local.randomId();
  changeFarm(local, farmId, () => {
    saveRow(local, 'farms', { farmId, id: farmId, body });
    storeCampaign(local, { farmId, ...firstCampaign(dayOf(local.clock.now()), startMonth) });
  });
  return farmId;
}
