import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const atOnce = { retry: false, networkMode: 'always' } as const;

/**
 * Only the few screens that need the server use queries. Nothing is kept once such a screen
 * closes, so one account never sees another's, and a failure is shown at once, not retried.
 */
export function createQueryClient(note: (place: string, error: unknown) => void): QueryClient {
  // A mutation is dropped when it ends. A `gcTime` of 0 would spin a timer while it outlives its screen.
  const mutationCache: MutationCache = new MutationCache({
    onError: (error) => note('action', error),
    onSettled: (_data, _error, _variables, _context, mutation) => mutationCache.remove(mutation),
  });

  return new QueryClient({
    mutationCache,
    queryCache: new QueryCache({ onError: (error) => note('query', error) }),
    defaultOptions: {
      queries: { ...atOnce, gcTime: 0 },
      mutations: { ...atOnce, gcTime: Infinity },
    },
  });
}
