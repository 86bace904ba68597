import { findBreaches, findIncompleteIds, hasRulesOn } from '@notebook/domain/checks/checkNotebook';
import type { Breach } from '@notebook/domain/checks/findings';
import { campaignOn, isClosedOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { FieldRecord } from '@notebook/domain/records/record';
import { hasLimitedMaterial } from '@notebook/domain/rows/citations';
import { type Day, dayOf } from '@notebook/domain/values/day';
import { isWithin } from '@notebook/domain/values/period';
import { remembered } from '@notebook/domain/values/remembered';

import { deriveOnce } from '../database/deriveOnce';
import { changeFarm, type LocalData } from '../database/localData';
import { readCampaignsInUse, readEveryCalendar } from '../database/queries/campaigns';
import { keepReviewsOf, replaceReviews } from '../database/queries/reviews';
import { readRows } from '../database/readRows';
import {
  postponeFarm,
  type QueuedRow,
  queueEveryFarm,
  queueFarm,
  queueLimits,
  queueWholeFarm,
  readQueue,
  removeFromQueue,
} from '../database/reviewQueue';
import type { Review, ReviewedTable } from '../database/tables/reviews';
import type { Database } from '../services/databases';
import {
  readBookOfFarm,
  readBooksOfPlots,
  readBooksOfRecords,
  readFarmFrame,
} from './partialBooks';

/** A step ends before the screen would stutter: it takes this many rows, on about this many plots. */
const mostRowsInAStep = 10;
const mostPlotsInAStep = 40;

type Outcome = { ids: string[]; reviews: Review[] };

/** Each call of the result reviews a few of the queued rows, or answers false if there are none. */
export function createReviewer(local: LocalData, appVersion: string): () => boolean {
  const { db, changes } = local;
  const readQueued = changes.remember(null, () => readQueue(db, mostRowsInAStep));
  const queryOfFrame = remembered((farmId: string) =>
    changes.remember(farmId, () => readFarmFrame(db, farmId)),
  );

  let lastDay: Day | null = null;
  return () => {
    const today = dayOf(local.clock.now());
    if (today !== lastDay) queueOutdatedFarms(db, appVersion, today);
    lastDay = today;

    const [first, ...others] = readQueued();
    if (first === undefined) return false;
    try {
      reviewStep(local, queryOfFrame(first.farmId)(), [first, ...others]);
      return true;
    } catch (error) {
      // The step may fail at every try, and must not hold up the other farms.
      postponeFarm(db, first.farmId);
      throw error;
    }
  };
}

function queueOutdatedFarms(db: Database, appVersion: string, today: Day): void {
  // A newer app may have other rules.
  deriveOnce(db, { name: 'reviews', version: appVersion }, () => queueEveryFarm(db));
  // A campaign begins with nobody saving anything, and inherits the copper of earlier years.
  deriveOnce(db, { name: 'reviewed day', version: today }, (lastDay = today) => {
    for (const calendar of readEveryCalendar(db)) {
      if (!isWithin(campaignOn(calendar, today), lastDay)) queueFarm(db, calendar.farmId);
    }
  });
}

/** Takes the first queued row, and those after it of its farm and table. A lost farm has no frame. */
function reviewStep(
  local: LocalData,
  frame: FarmNotebook | null,
  queued: [QueuedRow, ...QueuedRow[]],
): void {
  const { db } = local;
  const [first] = queued;
  const { farmId, table } = first;
  const alike = queued
    .filter((row) => row.farmId === farmId && row.table === table)
    .map(({ rowId }) => rowId);
  changeFarm(local, farmId, () => {
    const { ids, reviews } = frame
      ? review(local, frame, table, alike)
      : { ids: alike, reviews: [] };
    replaceReviews(db, farmId, ids, reviews);
    removeFromQueue(db, first, ids);
  });
}

function review(
  { db, clock }: LocalData,
  frame: FarmNotebook,
  table: ReviewedTable,
  ids: string[],
): Outcome {
  const readOpenCampaigns = () =>
    readCampaignsInUse(db, frame.farm.id, dayOf(clock.now())).filter(
      ({ status }) => status === 'open',
    );

  switch (table) {
    case 'farms':
      startOver(db, frame.farm.id, readOpenCampaigns());
      return { ids, reviews: [] };
    case 'campaigns':
      return {
        ids,
        reviews: hasRulesOn(frame.farm, 'farms') ? reviewFarm(db, frame, readOpenCampaigns()) : [],
      };
    case 'plots':
      return { ids, reviews: reviewPlots(db, frame, ids, readOpenCampaigns()) };
    case 'records':
      return reviewRecords(db, frame, ids);
  }
}

function startOver(db: Database, farmId: string, open: Campaign[]): void {
  keepReviewsOf(
    db,
    farmId,
    open.map(({ id }) => id),
  );
  const [start] = open.map((campaign) => campaign.start).sort();
  if (start !== undefined) queueWholeFarm(db, farmId, start);
}

function reviewFarm(db: Database, frame: FarmNotebook, campaigns: Campaign[]): Review[] {
  return campaigns.map((campaign) => ({
    campaignId: campaign.id,
    rowId: frame.farm.id,
    passId: null,
    breachCount: findBreaches(readBookOfFarm(db, frame, campaign), 'farms').length,
    isUnsigned: false,
    incomplete: null,
  }));
}

function reviewPlots(
  db: Database,
  frame: FarmNotebook,
  ids: string[],
  campaigns: Campaign[],
): Review[] {
  const plots = readRows(db, 'plots', ids);
  return readBooksOfPlots(db, frame, ids, campaigns).flatMap((book) => {
    const breaches = findBreaches(book, 'plots');
    // That book has only the plots that have a limit to keep.
    const incompleteIds = findIncompleteIds(
      campaignBookOf({ ...frame, plots }, book.campaign),
      'plots',
    );
    return ids.map((rowId): Review => ({
      campaignId: book.campaign.id,
      rowId,
      passId: null,
      breachCount: countOn(rowId, breaches),
      isUnsigned: false,
      incomplete: incompleteIds.has(rowId) ? 'plots' : null,
    }));
  });
}

function reviewRecords(db: Database, frame: FarmNotebook, ids: string[]): Outcome {
  const queued = readRows(db, 'records', ids);
  // A stay may go on into an open campaign.
  const open = queued.filter(
    ({ type, date }) => type === 'grazing' || !isClosedOn(frame.calendar, date),
  );
  const judged = takeStep(open);
  const leftIds = open.slice(judged.length).map(({ id }) => id);

  const reviews = readBooksOfRecords(db, frame, judged).flatMap((book) => {
    if (book.campaign.status === 'closed') return [];
    const breaches = findBreaches(book, 'records');
    const incompleteIds = findIncompleteIds(book, 'records');
    return book.records.map((record): Review => ({
      campaignId: book.campaign.id,
      rowId: record.id,
      passId: record.type === 'treatment' ? (record.jobId ?? null) : null,
      breachCount: countOn(record.id, breaches),
      isUnsigned: record.type === 'treatment' && book.signerOf(record) === null,
      incomplete: incompleteIds.has(record.id) ? 'records' : null,
    }));
  });
  // A corrected area of one plot changes every other plot's part of the jobs that they shared.
  queueLimits(db, frame.farm.id, plotIdsIn(queued.filter(hasLimitedMaterial)));
  return { ids: ids.filter((id) => !leftIds.includes(id)), reviews };
}

function takeStep(records: FieldRecord[]): FieldRecord[] {
  const taken: FieldRecord[] = [];
  let plotCount = 0;
  for (const record of records) {
    if (plotCount >= mostPlotsInAStep) break;
    taken.push(record);
    plotCount += record.plotIds.length;
  }
  return taken;
}

function countOn(rowId: string, breaches: Breach[]): number {
  return breaches.filter((breach) => breach.rowId === rowId).length;
}
