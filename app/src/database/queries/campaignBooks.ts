import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import type { Finding } from '@notebook/domain/checks/findings';
import { findCampaign } from '@notebook/domain/farms/calendar';
import { type CampaignBook, campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import type { Database } from '../../services/databases';
import { readFarmNotebook } from './farms';

/** Reads the farm's every record. Null for a farm or a campaign that is not on this phone. */
export function readCampaignBook(
  db: Database,
  farmId: string,
  campaignId: string,
): CampaignBook | null {
  const notebook = readFarmNotebook(db, farmId);
  const campaign = notebook && findCampaign(notebook.calendar, campaignId);
  return notebook && campaign && campaignBookOf(notebook, campaign);
}

export function checkCampaign(db: Database, farmId: string, campaignId: string): Finding[] {
  const book = readCampaignBook(db, farmId, campaignId);
  return book ? checkNotebook(book) : [];
}
