import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import {
  type OverdueRecommendation,
  readOverdueRecommendations,
} from '../../database/queries/advice';
import { readClientActivity } from '../../database/queries/clients';
import { readExpiriesByFarm } from '../../database/queries/expiries';
import { readFarmHeadings } from '../../database/queries/farms';
import { readSevereIncidents, type SevereIncident } from '../../database/queries/incidents';
import { countUnread, type Unread } from '../../database/queries/messages';
import { type BreachCount, countBreaches, countUnsigned } from '../../database/queries/reviews';
import { type Decline, readUnseenDeclines } from '../../database/queries/sentAdvice';
import { readTrapsOverThreshold, type TrapOverThreshold } from '../../database/queries/traps';
import type { Database } from '../../services/databases';

type OfFarm = { farmId: string };
type WorkList = {
  farmNames: Map<string, string>;
  incidents: SevereIncident[];
  traps: TrapOverThreshold[];
  breaches: BreachCount[];
  unread: (OfFarm & Unread)[];
  declines: Decline[];
  /** Each recommendation once, however many farms have let it pass. */
  overdue: (OverdueRecommendation & { farmCount: number })[];
  unsignedCount: number;
  /** How many clients keep no notebook, and how many have a card or an inspection to renew. */
  behind: { silent: number; expiring: number };
};

/** A fixed number of queries, none of which opens a record, however many farms there are. */
export function readWorkList(
  db: Database,
  userId: string,
  today: Day,
  hiddenIds: string[] = [],
): WorkList {
  const hidden = new Set(hiddenIds);
  const inScope = <Job extends OfFarm>(jobs: Job[]) =>
    jobs.filter(({ farmId }) => !hidden.has(farmId));

  return {
    farmNames: new Map(readFarmHeadings(db, userId).map(({ id, name }) => [id, name])),
    incidents: inScope(readSevereIncidents(db)),
    traps: inScope(readTrapsOverThreshold(db, today)),
    breaches: inScope(countBreaches(db)),
    unread: inScope(
      [...countUnread(db, userId)].map(([farmId, unread]) => ({ farmId, ...unread })),
    ),
    declines: inScope(readUnseenDeclines(db, userId, today)),
    overdue: oneOfEachBatch(inScope(readOverdueRecommendations(db, today))),
    unsignedCount: countUnsigned(db, hiddenIds),
    behind: countBehind(db, userId, today, hidden),
  };
}

function oneOfEachBatch(copies: OverdueRecommendation[]): WorkList['overdue'] {
  return [...groupBy(copies, ({ id, batchId }) => batchId ?? id).values()].flatMap((batch) =>
    batch.slice(0, 1).map((first) => ({ ...first, farmCount: batch.length })),
  );
}

function countBehind(
  db: Database,
  userId: string,
  today: Day,
  hidden: Set<string>,
): WorkList['behind'] {
  const clients = [...readClientActivity(db, userId, today)].filter(([id]) => !hidden.has(id));
  const expiries = readExpiriesByFarm(db, today);
  return {
    silent: clients.filter(([, { silence }]) => silence !== null).length,
    expiring: clients.filter(([id]) => expiries.has(id)).length,
  };
}

export function countWork({
  incidents,
  traps,
  breaches,
  unread,
  declines,
  overdue,
  unsignedCount,
  behind,
}: WorkList): number {
  const summed = [unsignedCount, behind.silent, behind.expiring].filter((count) => count > 0);
  return [incidents, traps, breaches, unread, declines, overdue].flat().length + summed.length;
}
