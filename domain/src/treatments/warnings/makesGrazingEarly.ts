import { checkGrazingInterval } from '../../records/grazingInterval';
import { namedProduct, type Warning } from '../findings';
import type { Job, Surroundings } from '../surroundings';

/** Animals that were already there on the day are another rule's finding. */
export function makesGrazingEarly(job: Job, { grazings }: Surroundings): Warning | null {
  for (const grazing of grazings.filter(({ date }) => date > job.date)) {
    const early = checkGrazingInterval(grazing, [job]);
    if (early === null) continue;

    const product = namedProduct(early.line);
    return { code: 'makes-grazing-early', product, day: grazing.date, safeFrom: early.safeFrom };
  }
  return null;
}
