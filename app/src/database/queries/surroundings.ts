import { type Occasion, plotIdsIn } from '@notebook/domain/records/envelope';
import { type FieldRecord, recordsOfType, type RecordType } from '@notebook/domain/records/record';
import type { Treatment } from '@notebook/domain/records/treatment';
import { citedIdOfProduct, limitedMaterials } from '@notebook/domain/rows/citations';
import {
  historyOf,
  type Surroundings,
  surroundingsOf,
} from '@notebook/domain/treatments/surroundings';
import { addYears } from '@notebook/domain/values/day';
import { and, gt, or } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { oldestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { readCalendar } from './campaigns';
import { cites } from './citations';
import { readCitedPlots } from './farms';
import { readRecordsCiting } from './records';

/** No label's interval is longer. */
const yearsThatMatter = 3;

/** The treatments, harvests and grazing on some plots that a job on that day could run into. */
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
    // A treatment cannot make an earlier harvest early.
    cites(records, { ...onPlots, types: ['harvest'], start: job.date }),
  );
  const history = historyOf({
    plots: readCitedPlots(db, [job]),
    calendar: readCalendar(db, farmId),
    records: selectRows(db, 'records', { where, orderBy: [oldestFirst(records)] }),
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
 * The treatments that can put these records in breach: those with a product of one of their
 * treatments, those whose wait reaches one of their harvests, and any on land that they graze.
 */
export function readTreatmentsBearingOn(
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
  const lines = recordsOfType(judged, 'treatment').flatMap((treatment) => treatment.lines);
  // A product with no number goes by its name, and so may be any other.
  const products = lines.some(({ regNo }) => regNo === '')
    ? undefined
    : [...lines, { regNo: '' }].map(citedIdOfProduct);

  const where = or(
    cites(records, { ...onPlotsOf('treatment'), andAnyOf: products }),
    and(cites(records, onPlotsOf('harvest')), gt(records.safeFrom, firstDay)),
    cites(records, onPlotsOf('grazing')),
  );
  return selectRows(db, 'records', { where });
}

/** The records with copper or manure on these plots. */
export function readLimitedRecords(db: Database, farmId: string, plotIds: string[]): FieldRecord[] {
  const where = cites(records, {
    farmId,
    anyOf: plotIds,
    types: ['treatment', 'fertiliser'],
    andAnyOf: Object.values(limitedMaterials),
  });
  return selectRows(db, 'records', { where });
}
