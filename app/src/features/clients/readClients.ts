import type { Expiry } from '@notebook/domain/checks/expiries';
import type { Gap } from '@notebook/domain/checks/findings';
import { gapsOfFarm } from '@notebook/domain/checks/rules/farmDetails';
import type { Farm } from '@notebook/domain/farms/farm';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import { type Activity, readClientActivity } from '../../database/queries/clients';
import { readExpiriesByFarm } from '../../database/queries/expiries';
import { readFarms } from '../../database/queries/farms';
import { readFarmers } from '../../database/queries/members';
import {
  type BreachCount,
  countBreaches,
  countIncomplete,
  type IncompleteCount,
  readFarmIdsUnderReview,
} from '../../database/queries/reviews';
import type { Database } from '../../services/databases';

export type Client = Activity & {
  farm: Farm;
  /** What the holder's own details lack. */
  gaps: Gap[];
  incomplete: IncompleteCount[];
  /** By open campaign, the newest first. */
  breaches: BreachCount[];
  expiries: Expiry[];
  /** Its counts may still change. */
  isUnderReview: boolean;
  /** Who on the farm would get a message. */
  readerNames: string[];
};

/** By name. A fixed number of queries, none of which opens a record or a plot. */
export function readClients(db: Database, userId: string, today: Day): Client[] {
  const activities = readClientActivity(db, userId, today);
  const expiries = readExpiriesByFarm(db, today);
  const breaches = groupBy(countBreaches(db), ({ farmId }) => farmId);
  const incomplete = groupBy(countIncomplete(db), ({ farmId }) => farmId);
  const underReview = readFarmIdsUnderReview(db);
  const farmers = groupBy(readFarmers(db, userId), ({ farmId }) => farmId);

  return readFarms(db).flatMap((farm) => {
    const activity = activities.get(farm.id);
    if (activity === undefined) return [];
    return {
      ...activity,
      farm,
      gaps: gapsOfFarm(farm),
      incomplete: incomplete.get(farm.id) ?? [],
      breaches: breaches.get(farm.id) ?? [],
      expiries: expiries.get(farm.id) ?? [],
      isUnderReview: activity.isPartial || underReview.has(farm.id),
      readerNames: (farmers.get(farm.id) ?? []).map(({ displayName }) => displayName),
    };
  });
}

export function totalOf(counts: { count: number }[]): number {
  return counts.reduce((total, { count }) => total + count, 0);
}

/** The farm itself counts as one row. */
export function countIncompleteRows({ gaps, incomplete }: Client): number {
  return Math.sign(gaps.length) + totalOf(incomplete);
}
