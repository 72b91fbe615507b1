import { queryOptions } from '@tanstack/react-query';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';
import { buildReviewsQuery, DEFAULT_REVIEW_FILTERS } from '../reviews/reviews';
import { buildEntryQuery, type Entry, SAVED_KEY, updateCachedEntry } from './entries';

const OFFLINE_COPY_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export const savedEntriesQuery = queryOptions({
  queryKey: SAVED_KEY,
  queryFn: async () => (await api.get('/me/saved-entries')).items,
  // The stored copy can predate a write that the user made just before closing the app.
  staleTime: 0,
  meta: { isPinned: true },
});

/** Shows a confirmed save or its removal at once, and updates the offline copies in the background. */
export async function applySavedState(entry: Entry<'professor' | 'course'>, isSaved: boolean): Promise<void> {
  const { type, id } = entry;
  // A response that is on its way can predate the write, and would erase it.
  await Promise.all([
    queryClient.cancelQueries({ queryKey: buildEntryQuery(type, id).queryKey }),
    queryClient.cancelQueries({ queryKey: SAVED_KEY }),
  ]);
  updateCachedEntry(id, { isSaved });
  if (!isSaved)
    queryClient.setQueryData(savedEntriesQuery.queryKey, (items) => items?.filter((item) => item.id !== id));
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
  // The entry's query takes its pinned state from the list.
  void queryClient
    .prefetchQuery(savedEntriesQuery)
    .then(() => queryClient.prefetchQuery({ ...buildEntryQuery(type, id), staleTime: 0 }));
}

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
