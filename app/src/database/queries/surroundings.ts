import type { Occasion } from '@notebook/domain/records/envelope';
import {
  historyOf,
  surroundingsOf,
  typesThatMatter,
  type Surroundings,
} from '@notebook/domain/treatments/surroundings';
import { addYears } from '@notebook/domain/values/day';
import { and, asc, eq, gte } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { selectRows } from '../readRows';
import { records } from '../tables/rows';
import { readCampaigns, readCitedPlots } from './farms';
import { citesAnyOf } from './records';

/** No label's interval is longer. */
const yearsThatMatter = 3;

/** The treatments, harvests and grazing on some plots that a job on that day could run into. */
export function readSurroundings(
  db: Database,
  farmId: string,
  job: Occasion & { id?: string },
): Surroundings {
  const where = and(
    eq(records.farmId, farmId),
    gte(records.date, addYears(job.date, -yearsThatMatter)),
    isAmong(records.type, typesThatMatter),
    citesAnyOf(job.plotIds),
  );
  const history = historyOf({
    plots: readCitedPlots(db, [job]),
    campaigns: readCampaigns(db, farmId),
    records: selectRows(db, 'records', { where, orderBy: [asc(records.date)] }),
  });
  return surroundingsOf(job, history);
}
