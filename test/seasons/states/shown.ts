import { isOverThreshold } from '@notebook/domain/monitoring/catches';

import {
  readOpenRecommendations,
  readRecommendations,
} from '../../../app/src/database/queries/advice';
import { readIncident, readIncidents } from '../../../app/src/database/queries/incidents';
import { readJudgedCounts } from '../../../app/src/database/queries/traps';
import { readRow } from '../../../app/src/database/readRows';
import { readFarmSummaries } from '../../../app/src/features/farms/readFarmSummaries';
import { readTrapReadings } from '../../../app/src/features/monitoring/readTrapReadings';
import { readStandingConfirmations } from '../../../app/src/features/records/findNewWarnings';
import { readWorkList } from '../../../app/src/features/work-list/readWorkList';
import { today } from './days';
import { openRecords } from './implied';
import { idsOf, keyedBy } from './rows';

const farmId = 'farm';

const incidentState = ({ status, treatmentIds }) => ({
  status,
  treatmentIds: treatmentIds.toSorted(),
});
const verdictOf = (count) => ({ date: count.date, isOver: isOverThreshold(count) });

/** What the screens read, in the shape of `impliedStates`. */
export function shownStates({ db, userId }, rows) {
  const { incidents, traps, overdue } = readWorkList(db, userId, today);
  const [{ openIncidents }] = readFarmSummaries(db, userId, today);

  return {
    incidents: keyedBy(rows.incidents, ({ id }) => incidentState(readIncident(db, id))),
    incidentLists: keyedBy(rows.campaigns, (campaign) =>
      keyedBy(readIncidents(db, farmId, campaign), incidentState),
    ),
    recommendations: keyedBy(readRecommendations(db, farmId), ({ state }) => state),
    openRecommendations: idsOf(readOpenRecommendations(db, farmId)),
    trapPages: keyedBy(rows.traps, ({ id }) => readJudgedCounts(db, id).map(verdictOf)),
    trapList: Object.fromEntries(
      readTrapReadings(db, farmId, today).map(({ trap, latest }) => [
        trap.id,
        latest && verdictOf(latest.count),
      ]),
    ),
    confirmations: keyedBy(openRecords(rows), ({ id }) =>
      readStandingConfirmations(db, readRow(db, 'records', id)),
    ),
    farmList: { openIncidents },
    workList: {
      incidents: idsOf(incidents),
      traps: traps.map(({ trapId }) => trapId).sort(),
      overdue: idsOf(overdue),
    },
  };
}
