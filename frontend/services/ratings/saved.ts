import { queryOptions } from '@tanstack/react-query';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';
import { buildReviewsQuery, DEFAULT_REVIEW_FILTERS } from '../reviews/reviews';
import { buildEntryQuery, SAVED_KEY } from './entries';

const OFFLINE_COPY_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export const savedEntriesQuery = queryOptions({
  queryKey: SAVED_KEY,
  queryFn: async () => (await api.get('/me/saved-entries')).items,
  // The stored copy can predate a write that the user made just before closing the app.
  staleTime: 0,
  meta: { isPinned: true },
});

/** Caches the detail and the first reviews of each entry for offline reading, one request at a time. */
export async function prefetchSavedEntries(entries: Schemas['EntrySummary'][], signal: AbortSignal): Promise<void> {
  for (const { type, id } of entries) {
    if (signal.aborted) return;
    await queryClient.prefetchQuery({ ...buildEntryQuery(type, id), staleTime: OFFLINE_COPY_STALE_TIME_MS });
    const { queryKey, fetchPage } = buildReviewsQuery(type, id, DEFAULT_REVIEW_FILTERS);
    await queryClient.prefetchInfiniteQuery({
      queryKey,
      queryFn: () => fetchPage(undefined),
      initialPageParam: null,
      pages: 1,
      getNextPageParam: () => null,
      staleTime: OFFLINE_COPY_STALE_TIME_MS,
    });
  }
}
