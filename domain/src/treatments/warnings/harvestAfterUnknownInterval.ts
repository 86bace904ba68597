import type { ProductLine } from '../../records/productLine';
import { checkUnknownIntervals } from '../../records/safetyInterval';
import { quoting, type Warning } from '../findings';
import type { Job, Surroundings } from '../surroundings';

/** What the harvest would have been asked, had the treatment been entered first. */
export function harvestAfterUnknownInterval(
  line: ProductLine,
  job: Job,
  { harvests }: Surroundings,
): Warning | null {
  if (line.safetyDays !== null) return null;

  for (const harvest of harvests) {
    const [unknown] = checkUnknownIntervals(harvest, [{ ...job, lines: [line] }]);
    if (unknown === undefined) continue;

    return {
      code: 'harvest-after-unknown-interval',
      ...quoting(line, unknown.labelWords),
      day: harvest.date,
    };
  }
  return null;
}
