import type { Plot } from '@notebook/domain/farms/plot';
import { statesInUse } from '@notebook/domain/farms/plotStates';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { type Bounds, boundsAround } from '@notebook/domain/outlines/ground';
import { drawsLand, type OutlineBody, outlineIdOf } from '@notebook/domain/outlines/outline';
import { type Fix, type NearPlot, plotsAt, reachOf } from '@notebook/domain/outlines/plotsAt';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isAmong } from '../isAmong';
import { readRows } from '../readRows';
import { outlines } from '../tables/rows';

/** By plot id, for those of the plots that have one. */
export function readOutlines(
  db: Database,
  plots: Pick<Plot, 'id' | 'sigpacRef'>[],
): Map<string, Geometry> {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  // Only the bodies, since the map reads a whole farm's.
  const rows = db
    .values<[string]>(sql`SELECT body FROM outlines WHERE ${drawsAny([...plotsById.keys()])}`)
    .map(([body]): OutlineBody => JSON.parse(body));

  return new Map(
    rows
      .filter((outline) => drawsLand(outline, plotsById.get(outline.plotId) ?? outline))
      .map(({ plotId, geometry }) => [plotId, geometry]),
  );
}

/** Around the outlines of these plots. Null when they have none. */
export function readBoundsOfPlots(db: Database, plotIds: string[]): Bounds | null {
  const [bounds] = db.values<Bounds>(sql`
    SELECT min(bounds ->> 0), min(bounds ->> 1), max(bounds ->> 2), max(bounds ->> 3)
    FROM outlines WHERE ${drawsAny(plotIds)} GROUP BY deleted`);
  return bounds ?? null;
}

function drawsAny(plotIds: string[]): SQL {
  return sql`deleted = 0 AND ${isAmong(outlines.id, plotIds.map(outlineIdOf))}`;
}

export function readOutline(
  db: Database,
  _farmId: string,
  plot: Pick<Plot, 'id' | 'sigpacRef'>,
): Geometry | null {
  return readOutlines(db, [plot]).get(plot.id) ?? null;
}

/** Only those that draw the land which the plot last had in the book's campaign. */
export function readOutlinesOfBook(db: Database, book: CampaignBook): Map<string, Geometry> {
  return readOutlines(
    db,
    book.plots.map((plot) => {
      const { sigpacRef } = statesInUse(plot, book.campaign).at(-1)?.facts ?? plot;
      return { id: plot.id, sigpacRef };
    }),
  );
}

/** A deleted plot's outline stays, for a phone that still cites the plot, and does not count. */
export function hasOutlines(db: Database, farmId: string): boolean {
  const first = sql`
    SELECT 1 FROM outlines CROSS JOIN plots ON plots.id = ${bodyField(outlines, 'plotId')}
    WHERE outlines.farm_id = ${farmId} AND outlines.deleted = 0 AND plots.deleted = 0 LIMIT 1`;
  return db.values(first).length > 0;
}

/** The plots that a phone is in or beside, nearest first, archived ones too. */
export function readPlotsAt(db: Database, farmId: string, fix: Fix): NearPlot[] {
  const [west, south, east, north] = boundsAround(fix.position, reachOf(fix));
  const plotIds = db.values<[string]>(sql`
    SELECT ${bodyField(outlines, 'plotId')} FROM outlines
    WHERE farm_id = ${farmId} AND deleted = 0
      AND bounds ->> 0 <= ${east} AND bounds ->> 2 >= ${west}
      AND bounds ->> 1 <= ${north} AND bounds ->> 3 >= ${south}`);
  return plotsAt(readOutlines(db, readRows(db, 'plots', plotIds.flat())), fix);
}
