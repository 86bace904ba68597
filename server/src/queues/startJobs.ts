import type { FastifyInstance } from 'fastify';

import type { Services } from '../services';
import { createRunner, type Job } from './job';
import { sendDueMail } from './mailQueue';
import { sendDuePushes } from './pushQueue';
import { readDueReceipts } from './pushReceipts';

declare module 'fastify' {
  interface FastifyInstance {
    /** Starts on the mail and pushes that a request has just queued. */
    sendQueued(): void;
    runJobs(): Promise<void>;
  }
}

const millisecondsBetweenRuns = 30_000;

const sendingJobs: Job[] = [sendDueMail, sendDuePushes];

/**
 * Sends what is queued, and runs `tidyingJobs`, for as long as the server listens. Closing the server
 * waits for the jobs that are under way.
 */
export function startJobs(server: FastifyInstance, services: Services, tidyingJobs: Job[]): void {
  const stopping = new AbortController();
  const toRunner = (job: Job) =>
    createRunner(job, services, { log: server.log, stopping: stopping.signal });
  const senders = sendingJobs.map(toRunner);
  const runners = [...senders, toRunner(readDueReceipts), ...tidyingJobs.map(toRunner)];
  let timer: ReturnType<typeof setInterval> | undefined;

  async function runJobs(): Promise<void> {
    await Promise.all(runners.map((run) => run()));
  }

  server.decorate('runJobs', runJobs);
  server.decorate('sendQueued', () => senders.forEach((run) => void run()));

  server.addHook('onListen', async () => {
    timer = setInterval(runJobs, millisecondsBetweenRuns);
    void runJobs();
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    stopping.abort();
    await runJobs();
  });
}
