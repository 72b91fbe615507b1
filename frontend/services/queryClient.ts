import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isTransientError, showError } from './api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPinned` data is the last to leave the device cache; `isTransient` data never enters it. */
    queryMeta: { isPinned?: boolean; isTransient?: boolean };
    /** `showsOwnError` turns off the default error toast. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      if (!mutation.meta?.showsOwnError) showError(error);
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRIES && isTransientError(error),
    },
    // Offline, a write fails at once with "You're offline" instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});
