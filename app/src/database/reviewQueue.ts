import { crewJobTypes } from '@notebook/domain/checks/crewJobs';
import { hasGrownFodder, typesDecidingDuty } from '@notebook/domain/plans/planDuty';
import type { SignatureBody } from '@notebook/domain/recommendations/signature';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { RecordBody, RecordType } from '@notebook/domain/records/record';
import { hasLimitedMaterial } from '@notebook/domain/rows/citations';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { isAmong } from './isAmong';
import { type Citing, citingIds } from './queries/citations';
import { reaches } from './queries/stays';
import { readRows } from './readRows';
import { type ReviewedTable, reviewQueue } from './tables/reviews';
import { records } from './tables/rows';
import type { FarmTable } from './versions';

/** The types of record that can be in breach of a rule. */
const judgedTypes: RecordType[] = [
  ...crewJobTypes,
  'treated-seed',
  'fertiliser',
  'harvest',
  'grazing',
];

/** With more changes at once, as in a first sync, it is quicker to queue the whole farm. */
const mostRecordsTraced = 50;

export type QueuedRow = typeof reviewQueue.$inferSelect;

/** Queues all that these rows bear on. They are the old and the new versions of what changed. */
export function queueAffectedRows(
  db: Database,
  { table, farmId }: FarmTable,
  rows: { id: string; body: object }[],
): void {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);

  switch (table) {
    case 'farms':
    case 'campaigns':
      return queueFarm(db, farmId);
    case 'plots':
      queueCiting(db, { farmId, anyOf: ids, types: judgedTypes });
      queuePlannedPlots(db, farmId);
      return queueLimits(db, farmId, ids);
    case 'people':
    case 'machines':
      return queueCiting(db, { farmId, anyOf: ids, types: [...crewJobTypes] });
    case 'recommendations':
      return queueCiting(db, { farmId, anyOf: ids, types: ['treatment'] });
    case 'signatures':
      return queueIds(
        db,
        farmId,
        'records',
        rows.map(({ body }) => (body as SignatureBody).treatmentId),
      );
    case 'records':
      return queueAroundRecords(db, farmId, rows as ChangedRecord[]);
  }
}

type ChangedRecord = { id: string; body: RecordBody };

/**
 * A record is judged by the treatments before it, and a stay of animals also by those during it. A
 * treatment is also judged by the stages and harvests before it, and nitrogen by its plots' plans.
 */
function queueAroundRecords(db: Database, farmId: string, changed: ChangedRecord[]): void {
  const judged = changed.filter(({ body }) => judgedTypes.includes(body.type));
  if (judged.length > mostRecordsTraced) return queueFarm(db, farmId);

  const bodies = judged.map(({ body }) => body);
  queueIds(
    db,
    farmId,
    'records',
    judged.map(({ id }) => id),
  );

  const treatments = bodies.filter(({ type }) => type === 'treatment');
  const [start] = treatments.map(({ date }) => date).sort();
  if (start !== undefined) {
    const onPlots = { farmId, anyOf: plotIdsIn(treatments) };
    queueCiting(db, { ...onPlots, types: ['treatment', 'harvest'], start });
    queueCiting(db, { ...onPlots, types: ['grazing'] });
  }

  const ofCrop = changed
    .map(({ body }) => body)
    .filter(({ type }) => type === 'phenology' || type === 'harvest');
  const [seenOn] = ofCrop.map(({ date }) => date).sort();
  if (seenOn !== undefined)
    queueCiting(db, { farmId, anyOf: plotIdsIn(ofCrop), types: ['treatment'], start: seenOn });

  const plans = changed.map(({ body }) => body).filter(({ type }) => type === 'fertiliser-plan');
  if (plans.length > 0) queueCiting(db, { farmId, anyOf: plotIdsIn(plans), types: ['fertiliser'] });
  queueLimits(db, farmId, plotIdsIn([...plans, ...bodies.filter(hasLimitedMaterial)]));

  const deciding = plotIdsIn(bodies.filter(({ type }) => typesDecidingDuty.includes(type)));
  if (deciding.length > 0 && readRows(db, 'plots', deciding).some(hasGrownFodder))
    queuePlannedPlots(db, farmId);
}

/** Whether a plan binds its plots goes by the rest of the farm too. */
function queuePlannedPlots(db: Database, farmId: string): void {
  const isPlan = and(
    eq(records.farmId, farmId),
    eq(records.deleted, false),
    eq(records.type, 'fertiliser-plan'),
  );
  queue(
    db,
    farmId,
    'plots',
    sql`SELECT value FROM records, json_each(${records.body}, '$.plotIds') WHERE ${isPlan}`,
  );
}

/** Queues the limits of copper, manure and nitrogen on these plots, and the whole farm's in each campaign. */
export function queueLimits(db: Database, farmId: string, plotIds: string[]): void {
  if (plotIds.length === 0) return;
  queueIds(db, farmId, 'plots', plotIds);
  queueIds(db, farmId, 'campaigns', [farmId]);
}

/** Queues a farm's plots, its records from a day on, and any other that has a review. */
export function queueWholeFarm(db: Database, farmId: string, start: Day): void {
  const isJudged = and(
    eq(records.farmId, farmId),
    eq(records.deleted, false),
    reaches(start),
    isAmong(records.type, judgedTypes),
  );
  queue(db, farmId, 'records', sql`SELECT id FROM records WHERE ${isJudged} ORDER BY date DESC`);
  queue(
    db,
    farmId,
    'records',
    sql`SELECT id FROM reviews JOIN records ON id = row_id WHERE reviews.farm_id = ${farmId}`,
  );
  queue(db, farmId, 'plots', sql`SELECT id FROM plots WHERE farm_id = ${farmId}`);
  queueIds(db, farmId, 'campaigns', [farmId]);
}

export function queueFarm(db: Database, farmId: string): void {
  queueIds(db, farmId, 'farms', [farmId]);
}

export function queueEveryFarm(db: Database): void {
  db.run(sql`
    INSERT OR IGNORE INTO review_queue (farm_id, table_name, row_id)
    SELECT id, 'farms', id FROM farms`);
}

/** The rows that have waited longest. */
export function readQueue(db: Database, limit: number): QueuedRow[] {
  return db.select().from(reviewQueue).orderBy(reviewQueue.position).limit(limit).all();
}

export function removeFromQueue(
  db: Database,
  { farmId, table }: Pick<QueuedRow, 'farmId' | 'table'>,
  ids: string[],
): void {
  db.delete(reviewQueue)
    .where(
      and(
        eq(reviewQueue.farmId, farmId),
        eq(reviewQueue.table, table),
        isAmong(reviewQueue.rowId, ids),
      ),
    )
    .run();
}

/** Moves a farm's queued rows behind those of every other farm. */
export function postponeFarm(db: Database, farmId: string): void {
  db.run(sql`
    UPDATE review_queue
    SET position = position + (SELECT max(position) - min(position) + 1 FROM review_queue)
    WHERE farm_id = ${farmId}`);
}

function queueCiting(db: Database, citing: Citing): void {
  queue(db, citing.farmId, 'records', citingIds(citing));
}

function queueIds(db: Database, farmId: string, table: ReviewedTable, ids: string[]): void {
  if (ids.length > 0)
    queue(db, farmId, table, sql`SELECT value FROM json_each(${JSON.stringify(ids)})`);
}

function queue(db: Database, farmId: string, table: ReviewedTable, ids: SQL): void {
  db.run(sql`
    INSERT OR IGNORE INTO review_queue (farm_id, table_name, row_id)
    SELECT ${farmId}, ${table}, * FROM (${ids})`);
}
