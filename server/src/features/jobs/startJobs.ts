import type { FastifyInstance } from 'fastify';

import { forgetLapsedAttempts } from '../../http/hourlyLimits';
import type { Services } from '../../services';
import { forgetExpiredSignInCodes } from '../auth/signInCodes';
import { forgetExpiredSignIns } from '../auth/signIns';
import { purgeDeletedFarms } from '../farms/deletion';
import { sendDueMail } from '../mail/mailQueue';
import { sendDuePushes } from '../push/pushQueue';
import { readDueReceipts } from '../push/receipts';
import { createRunner, type Job } from './job';

declare module 'fastify' {
  interface FastifyInstance {
    /** Starts on the mail and pushes that a request has just queued. */
    sendQueued(): void;
    runJobs(): Promise<void>;
  }
}

const millisecondsBetweenRuns = 30_000;

const sendingJobs: Job[] = [sendDueMail, sendDuePushes];
const tidyingJobs: Job[] = [
  readDueReceipts,
  purgeDeletedFarms,
  forgetLapsedAttempts,
  forgetExpiredSignInCodes,
  forgetExpiredSignIns,
];

/** The jobs run while the server listens, and closing waits for those under way. */
export function startJobs(server: FastifyInstance, services: Services): void {
  const stopping = new AbortController();
  const toRunner = (job: Job) =>
    createRunner(job, services, { log: server.log, stopping: stopping.signal });
  const senders = sendingJobs.map(toRunner);
  const runners = [...senders, ...tidyingJobs.map(toRunner)];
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
