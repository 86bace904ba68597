import { type CampaignBody, campaignIdOf } from '@notebook/domain/farms/campaign';
import type { Plot, PlotBody } from '@notebook/domain/farms/plot';
import { bodyLeftBy } from '@notebook/domain/rows/deletedRows';
import { lt, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readLoggedRows, readSentVersions } from '../log';
import { readRow } from '../readRows';
import { log } from '../tables/log';
import { readUnsentVersions } from '../versions';

/** The plot as a form that was opened on that revision showed it. Null once that version is gone. */
export function readPlotVersion(
  db: Database,
  plotId: string,
  revision: string | null,
): PlotBody | null {
  const key = { table: 'plots', rowId: plotId } as const;
  const versions = [...readSentVersions(db, key), ...readUnsentVersions(db, key)];
  const opened = versions.find((version) => version.revision === revision);
  return opened ? bodyLeftBy('plots', opened) : null;
}

/**
 * Each plot that has ever been edited, as the server had it when the campaign was closed. None for a
 * campaign that is open, or whose closing is not yet sent.
 */
export function readPlotsAtClosing(db: Database, farmId: string, campaign: CampaignBody): Plot[] {
  const row = readRow(db, 'campaigns', campaignIdOf(farmId, campaign.year));
  if (row?.status !== 'closed') return [];

  // The entry that created a row stays out of the log until the row is edited.
  const closingNumber = sql`coalesce(
    (SELECT entry_number FROM campaigns WHERE id = ${row.id}),
    (SELECT number FROM log WHERE row_id = ${row.id} AND revision = ${row.revision}))`;
  const versions = readLoggedRows(db, 'plots', farmId, lt(log.number, closingNumber));
  return [...new Map(versions.map((plot) => [plot.id, plot])).values()];
}
