import type { Day } from '@notebook/domain/values/day';

import {
  type OverdueRecommendation,
  readOverdueRecommendations,
} from '../../database/queries/advice';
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
  overdue: OverdueRecommendation[];
  unsignedCount: number;
};

/** A fixed number of queries, none of which opens a record, however many farms there are. */
export function readWorkList(db: Database, userId: string, today: Day): WorkList {
  return {
    farmNames: new Map(readFarmHeadings(db, userId).map(({ id, name }) => [id, name])),
    incidents: readSevereIncidents(db),
    traps: readTrapsOverThreshold(db, today),
    breaches: countBreaches(db),
    unread: [...countUnread(db, userId)].map(([farmId, unread]) => ({ farmId, ...unread })),
    declines: readUnseenDeclines(db, userId, today),
    overdue: readOverdueRecommendations(db, today),
    unsignedCount: countUnsigned(db),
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
}: WorkList): number {
  return (
    [incidents, traps, breaches, unread, declines, overdue].flat().length + Math.sign(unsignedCount)
  );
}
