import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { type Occasion, plotIdsIn } from '@notebook/domain/records/envelope';
import { usesOf } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { type FieldRecord, recordsOfType, type RecordType } from '@notebook/domain/records/record';
import type { Treatment } from '@notebook/domain/records/treatment';
import { citedIdOfProduct, limitedMaterials } from '@notebook/domain/rows/citations';
import { daysAStageIsFresh } from '@notebook/domain/treatments/knownStage';
import {
  historyOf,
  type Surroundings,
  surroundingsOf,
  yearsThatMatter,
} from '@notebook/domain/treatments/surroundings';
import { monthsACropIsKnown } from '@notebook/domain/treatments/warnings/cropStanding';
import { mayNeedGap } from '@notebook/domain/treatments/warnings/sulphurNearOil';
import { addDays, addMonths, addYears, type Day, latestDay } from '@notebook/domain/values/day';
import { and, gt, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readRows, selectRows } from '../readRows';
import { oldestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { readCalendar } from './campaigns';
import { cites } from './citations';
import { readRecordsCiting } from './records';

const mostYearsOfACycle = 2;

/** The treatments, harvests, grazing and stages on some plots that a job on that day could run into. */
export function readSurroundings(
  db: Database,
  farmId: string,
  job: Occasion & { id?: string },
): Surroundings {
  const onPlots = { farmId, anyOf: job.plotIds };
  const where = or(
    cites(records, {
      ...onPlots,
      types: ['treatment', 'grazing'],
      start: addYears(job.date, -yearsThatMatter),
    }),
    cites(records, {
      ...onPlots,
      types: ['harvest'],
      start: addMonths(job.date, -monthsACropIsKnown),
    }),
    cites(records, {
      ...onPlots,
      types: ['phenology'],
      start: addDays(job.date, -daysAStageIsFresh),
      end: job.date,
    }),
  );
  const others = selectRows(db, 'records', { where, orderBy: [oldestFirst(records)] });
  const history = historyOf({
    plots: readRows(db, 'plots', plotIdsIn([job, ...recordsOfType(others, 'treatment')])),
    calendar: readCalendar(db, farmId),
    records: others,
  });
  return surroundingsOf(job, history);
}

/** Oldest first: the treatments on a job's plots whose waits could still be running, and later ones. */
export function readTreatmentsAround(db: Database, farmId: string, job: Occasion): Treatment[] {
  const start = addYears(job.date, -yearsThatMatter);
  const citing = { farmId, anyOf: job.plotIds, types: ['treatment'], start } as const;
  return recordsOfType(readRecordsCiting(db, citing), 'treatment');
}

/**
 * What the verdict on these records turns on: the treatments that count towards their labels' limits,
 * those whose wait reaches one of their harvests, and any on land that they graze. For a label that
 * asks how the crop stands, also the stages and harvests before it. For a fertiliser, its plots' plans.
 */
export function readRecordsBearingOn(
  db: Database,
  farmId: string,
  judged: FieldRecord[],
): FieldRecord[] {
  const [firstDay = ''] = judged.map(({ date }) => date).sort();
  const recent = {
    farmId,
    types: ['treatment'],
    start: addYears(firstDay, -yearsThatMatter),
  } as const;
  const onPlotsOf = (type: RecordType) => ({
    ...recent,
    anyOf: plotIdsIn(recordsOfType(judged, type)),
  });
  const treatments = recordsOfType(judged, 'treatment');
  const products = productsCountingWith(treatments.flatMap(({ lines }) => lines));
  const timed = treatments.filter(({ lines }) => lines.flatMap(usesOf).some(isTimedByCrop));

  const where = or(
    cites(records, { ...onPlotsOf('treatment'), andAnyOf: products }),
    and(cites(records, onPlotsOf('harvest')), gt(records.safeFrom, firstDay)),
    cites(records, onPlotsOf('grazing')),
    isPlanOf(farmId, plotIdsIn(recordsOfType(judged, 'fertiliser'))),
    cites(records, {
      farmId,
      anyOf: plotIdsIn(timed),
      types: ['phenology', 'harvest'],
      start: addMonths(firstDay, -monthsACropIsKnown),
      end: latestDay(timed.map(({ date }) => date)) ?? firstDay,
    }),
  );
  return selectRows(db, 'records', { where });
}

/** Undefined where any product may. One with no number goes by its name, and so may be any other. */
function productsCountingWith(lines: ProductLine[]): string[] | undefined {
  const uses = lines.flatMap(usesOf);
  if (
    uses.some((use) => use.sharedCount) ||
    lines.some((line) => line.regNo === '' || mayNeedGap(line))
  )
    return undefined;

  const copper = uses.some((use) => use.maxCopperPerYear) ? [limitedMaterials.copper] : [];
  return [...[...lines, { regNo: '' }].map(citedIdOfProduct), ...copper];
}

function isTimedByCrop({ stageMin, stageMax, notInFlower, beforeCrop }: AuthorisedUse): boolean {
  return (stageMin ?? stageMax) !== null || notInFlower || beforeCrop;
}

/** The records with copper or manure on these plots, and what their nitrogen is judged by from a day on. */
export function readLimitedRecords(
  db: Database,
  farmId: string,
  plotIds: string[],
  from: Day,
): FieldRecord[] {
  const hasCopperOrManure = cites(records, {
    farmId,
    anyOf: plotIds,
    types: ['treatment', 'fertiliser'],
    andAnyOf: Object.values(limitedMaterials),
  });
  return selectRows(db, 'records', {
    where: or(hasCopperOrManure, bearsOnNitrogen(farmId, plotIds, from)),
  });
}

/** Oldest first: these plots' plans, and the dressings of every cycle that reaches the day or is later. */
export function readNitrogenRecords(
  db: Database,
  farmId: string,
  plotIds: string[],
  from: Day,
): FieldRecord[] {
  const where = bearsOnNitrogen(farmId, plotIds, from);
  return selectRows(db, 'records', { where, orderBy: [oldestFirst(records)] });
}

function bearsOnNitrogen(farmId: string, plotIds: string[], from: Day): SQL | undefined {
  const start = addYears(from, -mostYearsOfACycle);
  return or(
    isPlanOf(farmId, plotIds),
    cites(records, { farmId, anyOf: plotIds, types: ['fertiliser'], start }),
  );
}

function isPlanOf(farmId: string, plotIds: string[]): SQL | undefined {
  return cites(records, { farmId, anyOf: plotIds, types: ['fertiliser-plan'] });
}
