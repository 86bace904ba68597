import { checkSafetyInterval } from '../../records/safetyInterval';
import { namedProduct, type Warning } from '../findings';
import type { Job, Surroundings } from '../surroundings';

/** A treatment entered late can put a harvest that is already recorded inside its interval. */
export function makesHarvestEarly(job: Job, { harvests }: Surroundings): Warning | null {
  for (const harvest of harvests) {
    const early = checkSafetyInterval(harvest, [job]);
    if (early === null) continue;

    const product = namedProduct(early.line);
    return { code: 'makes-harvest-early', product, day: harvest.date, safeFrom: early.safeFrom };
  }
  return null;
}
