import { addMinutes } from 'date-fns/addMinutes';

const minutesBeforeRetries = [1, 10, 60];

type Retry = { failures: number; dueAt: Date };

/** What to store after one more failure, or null once the retries are spent. */
export function nextRetry({ failures }: Retry, now: Date): Retry | null {
  const minutes = minutesBeforeRetries[failures];
  if (minutes === undefined) return null;
  return { failures: failures + 1, dueAt: addMinutes(now, minutes) };
}
