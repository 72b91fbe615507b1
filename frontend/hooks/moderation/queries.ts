import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { operations } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

type DuplicateQuery = operations['listLikelyDuplicates']['parameters']['query'];

/** The queue and the log quote private messages, so they are never stored on the device. */
const MODERATOR_QUERY_OPTIONS = { staleTime: 0, meta: { isTransient: true } };

export function useBlockedUsers(): PagedQuery<Schemas['BlockedUser']> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (page, signal) => api.get('/blocks', { query: { page }, signal }),
  });
}

/** Loads nothing while section is undefined. */
export function useQueue(section: Schemas['QueueSection'] | undefined): PagedQuery<Schemas['QueueItem']> {
  return usePagedQuery({
    ...MODERATOR_QUERY_OPTIONS,
    queryKey: ['moderation', 'queue', section],
    enabled: section !== undefined,
    fetchPage: (page, signal) => api.get('/moderation/queue', { query: { section, page }, signal }),
  });
}

type DecisionOptions = { onlySuspensions: boolean; isEnabled: boolean };

export function useDecisions({ onlySuspensions, isEnabled }: DecisionOptions): PagedQuery<Schemas['Decision']> {
  return usePagedQuery({
    ...MODERATOR_QUERY_OPTIONS,
    queryKey: ['moderation', 'decisions', onlySuspensions],
    enabled: isEnabled,
    fetchPage: (page, signal) => api.get('/moderation/decisions', { query: { onlySuspensions, page }, signal }),
  });
}

/** Only an approved entry other than the source can be the target of a merge. */
function keepMergeTargets(entries: Schemas['EntrySummary'][], sourceId: string): Schemas['EntrySummary'][] {
  return entries.filter((entry) => entry.status === 'approved' && entry.id !== sourceId);
}

export function useLikelyDuplicates(
  sourceId: string,
  query: DuplicateQuery,
): UseQueryResult<Schemas['EntrySummary'][]> {
  return useQuery({
    ...MODERATOR_QUERY_OPTIONS,
    queryKey: ['moderation', 'duplicates', query],
    queryFn: ({ signal }) => api.get('/search/duplicates', { query, signal }),
    select: ({ items }) => keepMergeTargets(items, sourceId),
  });
}

export function useMergeTargets(
  { id, type, universityId }: { id: string; type: Schemas['EntryType']; universityId: string },
  searchText: string,
): PagedQuery<Schemas['EntrySummary']> {
  return usePagedQuery({
    ...MODERATOR_QUERY_OPTIONS,
    queryKey: ['moderation', 'mergeTargets', id, searchText],
    fetchPage: async (page, signal) => {
      const results = await api.get('/search', { query: { q: searchText, type, universityId, page }, signal });
      return { ...results, items: keepMergeTargets(results.items, id) };
    },
    keepsPreviousItems: true,
  });
}
