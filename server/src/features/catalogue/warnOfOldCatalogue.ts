import { dayOf, daysBetween } from '@notebook/domain/values/day';

import type { JobContext } from '../../queues/job';
import type { Services } from '../../services';
import { listReleases } from './releaseFiles';

/** Two weekly imports have been missed by then, and phones have yet to warn their users. */
const mostDaysOld = 15;

export async function warnOfOldCatalogue(
  { catalogue, clock }: Services,
  { log, stopping }: JobContext,
): Promise<void> {
  const served = await catalogue.latest();
  if (stopping.aborted) return;
  if (listReleases(catalogue.releaseFolder()).length === 0)
    return log.warn('There is no catalogue. Run: npm run catalogue:import');
  // The build was stopped, or has reported its own failure.
  if (served === null) return;

  const daysOld = daysBetween(served.version, dayOf(clock.now()));
  if (daysOld > mostDaysOld)
    log.warn(`The catalogue is ${daysOld} days old. Check the weekly import.`);
}
