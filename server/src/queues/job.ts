import { type Day, dayOf } from '@notebook/domain/values/day';
import type { FastifyBaseLogger } from 'fastify';

import type { Services } from '../services';

export type JobContext = { log: FastifyBaseLogger; stopping: AbortSignal };

/** Work that no request waits for. What is due is in the database, so a restart loses none. */
export type Job = (services: Services, context: JobContext) => void | Promise<void>;

/**
 * Runs of one job never overlap, or a mail would go out twice. Calls made during a run share the
 * next one, so each caller waits for a run that began after its call.
 */
export function createRunner(
  job: Job,
  services: Services,
  context: JobContext,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  async function run(): Promise<void> {
    isRunWaiting = false;
    if (context.stopping.aborted) return;

    try {
      await job(services, context);
    } catch (error) {
      context.log.error({ err: error }, `${job.name} failed`);
    }
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(run);
    }
    return lastRun;
  };
}

/** The job runs when the server starts, and then once a day. */
export function daily(job: Job): Job {
  let lastDay: Day | null = null;

  return function dailyJob(services, context) {
    const today = dayOf(services.clock.now());
    if (today === lastDay) return;

    lastDay = today;
    return job(services, context);
  };
}
