import type { Land, Plot, PlotEntry } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, itemField, jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { citedByRecordIn } from '../queries/citations';
import { selectRows } from '../readRows';
import { plots } from '../tables/rows';

// `stateOn` and `isHeldIn` in SQL, so that thousands of plots are not all parsed to draw one list.

const entries = sql`json_each(${plots.body}, '$.plantings') AS entry`;

function entryField(field: keyof PlotEntry): SQL {
  return jsonField<PlotEntry>(sql`entry.value`, field);
}

/**
 * `latest` is the plot's own `archived`, which holds for an entry with no land of its own.
 * A deleted plot is archived on every day, as `bodyLeftBy` has it.
 */
function isArchived(latest: SQL): SQL {
  return sql`(deleted OR coalesce(${jsonField<Land>(entryField('land'), 'archived')}, ${latest}))`;
}

function startOfEntry(index: SQL): SQL {
  return itemField(plots, 'plantings', index, 'from');
}

function startsBy(day: Day): SQL {
  return sql`(entry.key = 0 OR ${startOfEntry(sql`entry.key`)} <= ${day})`;
}

/** A query of each plot's `id`, `farm_id`, `name`, `crop`, `otherCropName`, `areaHa`, `cover` and `archived` on a day. */
export function plotsOn(day: Day, where: SQL = sql`TRUE`): SQL {
  // With `max`, SQLite takes the other bare columns from the row that holds the maximum.
  return sql`
    SELECT id, farm_id, name, ${entryField('crop')} AS crop,
           ${entryField('otherCropName')} AS otherCropName, ${entryField('areaHa')} AS areaHa,
           ${entryField('cover')} AS cover, ${isArchived(sql`latest`)} AS archived
    FROM (
      SELECT plots.id, plots.farm_id, plots.deleted, ${bodyField(plots, 'name')} AS name,
             ${bodyField(plots, 'archived')} AS latest, entry.value, max(entry.key)
      FROM plots, ${entries}
      WHERE ${startsBy(day)} AND ${where}
      GROUP BY plots.rowid
    ) AS entry`;
}

/** Every plot that the campaign's notebook has. */
export function readPlotIdsIn(db: Database, farmId: string, campaign: Period): Set<string> {
  const ids = sql`SELECT id FROM plots WHERE farm_id = ${farmId} AND ${isInNotebookOf(campaign)}`;
  return new Set(db.values<[string]>(ids).flat());
}

export function readPlotsIn(db: Database, farmId: string, campaign: Period): Plot[] {
  return selectRows(db, 'plots', {
    where: sql`farm_id = ${farmId} AND ${isInNotebookOf(campaign)}`,
  });
}

type FirstPlots = {
  campaign: Period;
  /** Only the plots in use on this day. Null for all of the notebook's, with their last area. */
  day: Day | null;
  /** These come first, and are listed even if archived. They then add nothing to the size. */
  leadingIds: string[];
  limit: number;
};

/** The first few of a large farm's plots, those that lead and then by name, with the size of them all. */
export function readFirstPlots(
  db: Database,
  farmId: string,
  { campaign, day, leadingIds, limit }: FirstPlots,
): { plotIds: string[]; plotCount: number; roughAreaHa: number } {
  const isOfCampaign = day === null ? isInNotebookOf(campaign) : isHeldBy(campaign.end);
  const counts = day === null ? sql`TRUE` : sql`NOT archived`;
  const leads = isAmong(sql`id`, leadingIds);
  const first = db.all<{ id: string; plotCount: number; roughAreaHa: number }>(sql`
    SELECT id, count(*) FILTER (WHERE ${counts}) OVER () AS plotCount,
           total(areaHa) FILTER (WHERE ${counts}) OVER () AS roughAreaHa
    FROM (${plotsOn(day ?? campaign.end, sql`plots.farm_id = ${farmId} AND ${isOfCampaign}`)})
    WHERE ${counts} OR ${leads}
    ORDER BY ${leads} DESC, name
    LIMIT ${limit}`);

  const { plotCount = 0, roughAreaHa = 0 } = first[0] ?? {};
  return { plotIds: first.map(({ id }) => id), plotCount, roughAreaHa };
}

/** A condition on `plots`: the farm had added it by that day. */
function isHeldBy(day: Day): SQL {
  return sql`coalesce(${bodyField(plots, 'heldSince')}, ${startOfEntry(sql`0`)}) <= ${day}`;
}

/** A condition on `plots`: it was in use at some time in the campaign, or has a record in it. */
function isInNotebookOf({ start, end }: Period): SQL {
  const nextStart = startOfEntry(sql`entry.key + 1`);
  const isInUse = sql`EXISTS (
    SELECT 1 FROM ${entries}
    WHERE ${startsBy(end)} AND coalesce(${nextStart} > ${start}, TRUE) AND NOT ${isArchived(bodyField(plots, 'archived'))})`;
  return sql`((${isHeldBy(end)} AND ${isInUse}) OR ${citedByRecordIn({ start, end }, plots)})`;
}
