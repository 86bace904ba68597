import type { IncidentBody } from '@notebook/domain/incidents/incident';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '../services/databases';
import { bodyField } from './bodyField';
import { deriveOnce } from './deriveOnce';
import { isAmong } from './isAmong';
import { answers } from './tables/answers';
import { incidents, records } from './tables/rows';
import type { FarmTable } from './versions';

type ChangedRow = { id: string; serial?: number | null; deleted: boolean; body: object };
type Versions = { before: ChangedRow[]; after: ChangedRow[] };

/** Keeps the index of answers up with a write. One that cannot bear on it leaves it untouched. */
export function followAnswers(
  db: Database,
  { table, farmId }: FarmTable,
  versions: Versions,
): void {
  if (table === 'records') indexTreatments(db, farmId, treatmentsRelinkedIn(db, farmId, versions));
  if (table === 'incidents') indexTreatments(db, farmId, treatmentsListedIn(versions));
}

/** Builds the index for rows that an older app stored. */
export function updateAnswers(db: Database): void {
  deriveOnce(db, { name: 'answers', version: '1' }, () => {
    db.delete(answers).run();
    // One damaged body must not keep the whole notebook from opening.
    addAnswers(db, {
      ofRecords: sql`json_valid(${records.body})`,
      ofIncidents: sql`json_valid(${incidents.body})`,
    });
  });
}

function indexTreatments(db: Database, farmId: string, ids: string[]): void {
  if (ids.length === 0) return;
  db.delete(answers)
    .where(and(eq(answers.farmId, farmId), isAmong(answers.treatmentId, ids)))
    .run();
  addAnswers(db, {
    ofRecords: isAmong(records.id, ids),
    ofIncidents: eq(incidents.farmId, farmId),
  });
}

/** A treatment answers what it cites, and any incident that lists it, as the first release's do. */
function addAnswers(
  db: Database,
  { ofRecords, ofIncidents }: { ofRecords: SQL; ofIncidents: SQL },
): void {
  const isLiveTreatment = sql`records.deleted = 0 AND records.type = 'treatment'`;
  const citedIds = sql`json_array(
    ${bodyField(records, 'incidentId')}, ${bodyField(records, 'recommendationId')})`;

  db.run(sql`
    INSERT OR IGNORE INTO answers (farm_id, answered_id, treatment_id, date)
    SELECT records.farm_id, cited.value, records.id, records.date
    FROM records CROSS JOIN json_each(${citedIds}) AS cited
    WHERE ${ofRecords} AND ${isLiveTreatment} AND cited.value IS NOT NULL
    UNION ALL
    SELECT records.farm_id, incidents.id, records.id, records.date
    FROM incidents CROSS JOIN json_each(${bodyField(incidents, 'treatmentIds')}) AS listed
    CROSS JOIN records ON records.id = listed.value AND records.farm_id = incidents.farm_id
    WHERE ${ofIncidents} AND ${isLiveTreatment}`);
}

function treatmentsListedIn({ before, after }: Versions): string[] {
  return [...before, ...after].flatMap(({ body }) => (body as IncidentBody).treatmentIds);
}

/** The treatments that came, went, moved to another day or changed what they cite. */
function treatmentsRelinkedIn(db: Database, farmId: string, { before, after }: Versions): string[] {
  const [former, present] = [linksOf(before), linksOf(after)];
  const ids = [...new Set([...former.keys(), ...present.keys()])];
  if (before.length > 0) return ids.filter((id) => !isEqual(former.get(id), present.get(id)));

  // No incident lists a treatment that this phone has only just made.
  const mayBeListed = ids.length > 0 && after.some(({ serial }) => serial !== null);
  const listed = new Set(mayBeListed ? listedInFarm(db).values({ farmId }).flat() : []);
  return ids.filter((id) => listed.has(id) || present.get(id)?.citedIds.some(Boolean));
}

const listedInFarm = preparedOnce((db: Database) =>
  db
    .select({ id: sql`listed.value` })
    .from(sql`incidents, json_each(${bodyField(incidents, 'treatmentIds')}) AS listed`)
    .where(eq(incidents.farmId, sql.placeholder('farmId')))
    .prepare(),
);

type Links = { date: Day; citedIds: (string | null)[] };

function linksOf(rows: ChangedRow[]): Map<string, Links> {
  const links = new Map<string, Links>();
  for (const { id, deleted, body } of rows) {
    const record = body as RecordBody;
    if (!deleted && record.type === 'treatment')
      links.set(id, { date: record.date, citedIds: [record.incidentId, record.recommendationId] });
  }
  return links;
}
