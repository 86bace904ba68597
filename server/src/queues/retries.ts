import { addMinutes } from 'date-fns/addMinutes';

const minutesBeforeRetries = [1, 10, 60];
const minutesPostponed = 10;

type Retry = { failures: number; dueAt: Date };

/** What to store after one more failure, or null once the retries are spent. */
export function nextRetry({ failures }: Retry, now: Date): Retry | null {
  const minutes = minutesBeforeRetries[failures];
  if (minutes === undefined) return null;
  return { failures: failures + 1, dueAt: addMinutes(now, minutes) };
}

/**
 * What to store to try later without spending a retry. The queues also store it before they send,
 * so that a full disk stops a message, which would otherwise go out again at every run.
 */
export function postponement(now: Date): Pick<Retry, 'dueAt'> {
  return { dueAt: addMinutes(now, minutesPostponed) };
}
