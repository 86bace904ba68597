import type { CampaignBody } from '@notebook/domain/farms/campaign';
import {
  highestSeverity,
  type Incident,
  incidentAtEndOf,
  withAnswers,
} from '@notebook/domain/incidents/incident';
import type { Treatment } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import { and, between, count, eq, gte, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { readRow, selectRows } from '../readRows';
import { newestFirst } from '../rowOrder';
import { incidents, plots } from '../tables/rows';
import { isAnswered, readAnswers } from './answers';
import { readRecord } from './records';

// It repeats the condition of the index `incidents_not_closed`, which SQLite would not use otherwise.
const isNotClosed = sql`incidents.deleted = 0 AND ${bodyField(incidents, 'status')} <> 'closed'`;

/** The condition under which `withAnswers` gives `open`. */
const isOpen = sql`(${isNotClosed} AND NOT ${isAnswered(incidents)})`;

/** By farm: of one farm, or of all. */
export function countOpenIncidents(db: Database, farmId?: string): Map<string, number> {
  const counts = db
    .select({ farmId: incidents.farmId, open: count() })
    .from(incidents)
    .where(and(isOpen, farmId === undefined ? undefined : eq(incidents.farmId, farmId)))
    .groupBy(incidents.farmId)
    .all();
  return new Map(counts.map((farm) => [farm.farmId, farm.open]));
}

export function readOpenIncidents(db: Database, farmId: string): Incident[] {
  return selectRows(db, 'incidents', { where: and(isOpen, eq(incidents.farmId, farmId)) });
}

export type SevereIncident = Pick<Incident, 'id' | 'farmId' | 'date' | 'kind' | 'description'> & {
  plotName: string;
};

/** The open ones of all farms, newest first. */
export function readSevereIncidents(db: Database): SevereIncident[] {
  return db.all<SevereIncident>(sql`
    SELECT incidents.id, incidents.farm_id AS farmId, incidents.date,
           ${bodyField(incidents, 'kind')} AS kind,
           ${bodyField(incidents, 'description')} AS description,
           coalesce(${bodyField(plots, 'name')}, '') AS plotName
    FROM incidents LEFT JOIN plots ON plots.id = ${bodyField(incidents, 'plotId')}
    WHERE ${isOpen} AND ${bodyField(incidents, 'severity')} = ${highestSeverity}
    ORDER BY ${newestFirst(incidents)}`);
}

/**
 * An open campaign has its own, any other that is still open, and those that were answered in it.
 * A closed one has only its own, as they stood on its last day.
 */
export function readIncidents(
  db: Database,
  farmId: string,
  { start, end, status }: CampaignBody,
): Incident[] {
  const isOfFarm = eq(incidents.farmId, farmId);
  const isItsOwn = between(incidents.date, start, end);
  const orderBy = [newestFirst(incidents)];
  const answers = readAnswers(db, farmId);
  if (status === 'closed') {
    return selectRows(db, 'incidents', { where: and(isOfFarm, isItsOwn), orderBy }).map(
      (incident) => incidentAtEndOf({ start, end }, incident, answers.get(incident.id) ?? []),
    );
  }

  const wasClosedInIt = between(bodyField(incidents, 'closedOn'), start, end);
  const wasTreatedInIt = isAnswered(incidents, { start, end });
  const where = and(isOfFarm, or(isItsOwn, isOpen, wasClosedInIt, wasTreatedInIt));
  return selectRows(db, 'incidents', { where, orderBy }).map((incident) =>
    withAnswers(incident, answers.get(incident.id) ?? []),
  );
}

/** As it is shown today. To change one, start from its stored row. */
export function readIncident(db: Database, id: string): Incident | null {
  const stored = readRow(db, 'incidents', id);
  return stored && withAnswers(stored, readAnswers(db, stored.farmId).get(id) ?? []);
}

/** The id of the incident that answers a trap's count: one that is still open, or was opened since. */
export function readIncidentIdOfTrap(
  db: Database,
  { farmId, trapId, date }: { farmId: string; trapId: string; date: Day },
): string | null {
  const where = and(
    eq(incidents.farmId, farmId),
    eq(bodyField(incidents, 'trapId'), trapId),
    or(gte(incidents.date, date), isOpen),
  );
  const orderBy = [newestFirst(incidents)];
  return selectRows(db, 'incidents', { where, orderBy, limit: 1 })[0]?.id ?? null;
}

export function readTreatmentsOf(db: Database, treatmentIds: string[]): Treatment[] {
  return treatmentIds.flatMap((id) => readRecord(db, 'treatment', id) ?? []);
}
