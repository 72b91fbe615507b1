import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { buildDuplicatesQuery } from '../../services/catalog/duplicates';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export const QUEUE_KEY = ['moderation', 'queue'];
export const DECISIONS_KEY = ['moderation', 'decisions'];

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
    queryKey: [...QUEUE_KEY, section],
    enabled: section !== undefined,
    fetchPage: (page, signal) => api.get('/moderation/queue', { query: { section, page }, signal }),
  });
}

type DecisionOptions = { onlySuspensions: boolean; isEnabled: boolean };

export function useDecisions({ onlySuspensions, isEnabled }: DecisionOptions): PagedQuery<Schemas['Decision']> {
  return usePagedQuery({
    ...MODERATOR_QUERY_OPTIONS,
    queryKey: [...DECISIONS_KEY, onlySuspensions],
    enabled: isEnabled,
    fetchPage: (page, signal) => api.get('/moderation/decisions', { query: { onlySuspensions, page }, signal }),
  });
}

/** Only an approved entry other than the source can be the target of a merge. */
function keepMergeTargets(entries: Schemas['EntrySummary'][], sourceId: string): Schemas['EntrySummary'][] {
  return entries.filter((entry) => entry.status === 'approved' && entry.id !== sourceId);
}

/** Lists the approved entries that resemble a pending one. */
export function useMergeCandidates(entry: Schemas['EntryPreview']): UseQueryResult<Schemas['EntrySummary'][]> {
  const { id, type, name, nameAr, code, university, countryCode } = entry;
  return useQuery({
    ...buildDuplicatesQuery({
      type,
      name,
      nameAr,
      code,
      universityId: university?.id,
      country: countryCode || undefined,
    }),
    select: (entries) => keepMergeTargets(entries, id),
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
