import { type CampaignBody, campaignIdOf } from '@notebook/domain/farms/campaign';

import type { LocalData } from '../localData';
import { readRow } from '../readRows';
import { saveRow } from '../saveRow';

/** Makes the campaign of that year, or changes it as it now stands. */
export function saveCampaign(local: LocalData, farmId: string, body: CampaignBody): void {
  const id = campaignIdOf(farmId, body.year);
  const baseRevision = readRow(local.db, 'campaigns', id)?.revision;
  saveRow(local, 'campaigns', { farmId, id, baseRevision, body });
}
