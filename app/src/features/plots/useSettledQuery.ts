import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Longer than the gap between two keystrokes. */
const settlingMs = 500;

/** A query about text that is being typed: the server is asked only once the key has stopped changing. */
export function useSettledQuery<Reply>(
  queryKey: string[],
  ask: () => Promise<Reply>,
): UseQueryResult<Reply> {
  return useQuery({ queryKey, queryFn: ({ signal }) => settle(signal).then(ask) });
}

function settle(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, settlingMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The text has changed'));
    });
  });
}
