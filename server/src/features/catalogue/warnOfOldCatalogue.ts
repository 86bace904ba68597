import { dayOf, daysBetween } from '@notebook/domain/values/day';

import type { JobContext } from '../../queues/job';
import type { Services } from '../../services';

/** Two weekly imports have been missed by then, and phones have yet to warn their users. */
const mostDaysOld = 15;

export async function warnOfOldCatalogue(
  { catalogue, clock }: Services,
  { log, stopping }: JobContext,
): Promise<void> {
  const served = await catalogue.latest();
  if (stopping.aborted) return;
  if (served === null) return log.warn('There is no catalogue. Run: npm run catalogue:import');

  const daysOld = daysBetween(served.version, dayOf(clock.now()));
  if (daysOld > mostDaysOld)
    log.warn(`The catalogue is ${daysOld} days old. Check the weekly import.`);
}
