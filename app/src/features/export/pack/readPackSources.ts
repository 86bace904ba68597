import { campaignsIn } from '@notebook/domain/farms/calendar';
import type { Trace } from '@notebook/domain/notebook/trace';
import { hasParts } from '@notebook/domain/records/job';

import { readCampaignBook } from '../../../database/queries/campaignBooks';
import { readCalendar } from '../../../database/queries/campaigns';
import { readTrace } from '../../../database/queries/lots';
import { readPapers } from '../../../database/queries/papers';
import { readStock } from '../../../database/queries/stock';
import type { Database } from '../../../services/databases';
import type { PackSources } from './pack';

/** For the lot of that harvest, or else for the campaign. Null once either is gone. */
export function readPackSources(
  db: Database,
  farmId: string,
  campaignId: string,
  harvestId: string | null,
): PackSources | null {
  const trace = harvestId === null ? null : readTrace(db, farmId, harvestId);
  if (harvestId !== null && trace === null) return null;

  const campaignIds = trace ? campaignsReachedBy(db, farmId, trace) : [campaignId];
  const books = campaignIds.flatMap((id) => readCampaignBook(db, farmId, id) ?? []);
  if (!hasParts(books)) return null;
  return { books, trace, stock: readStock(db, farmId), papers: readPapers(db, farmId) };
}

function campaignsReachedBy(db: Database, farmId: string, { lot, sources }: Trace): string[] {
  const received = sources.flatMap((source) => source.received.map(({ record }) => record.date));
  const days = [lot.start, lot.end, ...received].sort();
  const period = { start: days[0] ?? lot.start, end: days.at(-1) ?? lot.end };
  return campaignsIn(readCalendar(db, farmId), period).map(({ id }) => id);
}
