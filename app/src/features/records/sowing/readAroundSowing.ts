import { type AroundSowing, daysAroundSowing } from '@notebook/domain/notebook/sownPlantings';
import type { Occasion } from '@notebook/domain/records/envelope';

import { readCitedPlots } from '../../../database/queries/farms';
import { readRecord, readRecordsOfType } from '../../../database/queries/records';
import type { Database } from '../../../services/databases';

export function readAroundSowing(
  db: Database,
  farmId: string,
  { date, plotIds }: Occasion,
  recordId: string | undefined,
): AroundSowing {
  const edited = readRecord(db, 'work', recordId);
  return {
    plots: readCitedPlots(db, [{ plotIds }]),
    harvests: readRecordsOfType(db, farmId, 'harvest', daysAroundSowing(date)),
    edited: edited?.task === 'sowing' ? edited : null,
  };
}
