import type { Day } from '@notebook/domain/values/day';
import { sql } from 'drizzle-orm';

import { readSevereIncidents, type SevereIncident } from '../../database/queries/incidents';
import { countUnread, type Unread } from '../../database/queries/messages';
import { readTrapsOverThreshold, type TrapOverThreshold } from '../../database/queries/traps';
import type { Database } from '../../services/databases';

type OfFarm = { farmId: string };
type OverdueRecommendation = OfFarm & { id: string; until: Day; productName: string };
type BreachCount = OfFarm & { campaignId: string; year: number; count: number };

type WorkList = {
  farmNames: Map<string, string>;
  incidents: SevereIncident[];
  traps: TrapOverThreshold[];
  breaches: BreachCount[];
  unread: (OfFarm & Unread)[];
  overdue: OverdueRecommendation[];
  unsignedCount: number;
};

/** A fixed number of queries, none of which opens a record, however many farms there are. */
export function readWorkList(db: Database, userId: string, today: Day): WorkList {
  const [[unsignedCount] = [0]] = db.values<[number]>(
    sql`SELECT total(json_array_length(unsigned_ids)) FROM farm_reviews`,
  );

  return {
    farmNames: new Map(db.values<[string, string]>(sql`SELECT id, body ->> 'name' FROM farms`)),
    incidents: readSevereIncidents(db),
    traps: readTrapsOverThreshold(db, today),
    breaches: countBreaches(db),
    unread: [...countUnread(db, userId)].map(([farmId, unread]) => ({ farmId, ...unread })),
    overdue: readOverdueRecommendations(db, today),
    unsignedCount,
  };
}

export function countWork({
  incidents,
  traps,
  breaches,
  unread,
  overdue,
  unsignedCount,
}: WorkList): number {
  return [incidents, traps, breaches, unread, overdue].flat().length + Math.sign(unsignedCount);
}

/** Of open campaigns only, since a closed one can no longer be mended. */
function countBreaches(db: Database): BreachCount[] {
  return db.all<BreachCount>(sql`
    SELECT breaches.farm_id AS farmId, campaign_id AS campaignId,
      campaigns.body ->> 'year' AS year, count(*) AS count
    FROM breaches JOIN campaigns ON campaigns.id = campaign_id
    WHERE campaigns.body ->> 'status' = 'open'
    GROUP BY breaches.farm_id, campaign_id ORDER BY year DESC, count DESC`);
}

function readOverdueRecommendations(db: Database, today: Day): OverdueRecommendation[] {
  return db.all<OverdueRecommendation>(sql`
    SELECT id, farm_id AS farmId, body ->> 'until' AS until,
      body ->> '$.lines[0].productName' AS productName
    FROM recommendations
    WHERE deleted = 0 AND body ->> 'state' = 'open' AND until < ${today}
    ORDER BY until`);
}
