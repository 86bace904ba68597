import { type CampaignBody, campaignIdOf } from '@notebook/domain/farms/campaign';

import type { Notebook } from '../notebook';
import { readRow } from '../readRows';
import { saveRow } from '../saveRow';

/** Makes the campaign of that year, or changes it as it now stands. */
export function saveCampaign(notebook: Notebook, farmId: string, body: CampaignBody): void {
  const id = campaignIdOf(farmId, body.year);
  const baseRevision = readRow(notebook.db, 'campaigns', id)?.revision;
  saveRow(notebook, 'campaigns', { farmId, id, baseRevision, body });
}
