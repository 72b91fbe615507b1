import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { SearchFilters } from '../../utils/search/filters';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export type EntryQuery = PagedQuery<Schemas['EntrySummary']>;

/**
 * Lists the entries that match text. With no text it lists the top rated professors or courses of
 * topRatedUniversityId, or else the most reviewed entries that pass the filters.
 */
export function useSearch(text: string, filters: SearchFilters, topRatedUniversityId?: string): EntryQuery {
  const topRatedPath = filters.type === 'course' ? '/universities/{id}/courses' : '/universities/{id}/professors';
  return usePagedQuery({
    queryKey: topRatedUniversityId ? ['search', topRatedPath, topRatedUniversityId] : ['search', text, filters],
    fetchPage: (page, signal) =>
      topRatedUniversityId
        ? api.get(topRatedPath, { path: { id: topRatedUniversityId }, query: { sort: 'top', page }, signal })
        : api.get('/search', { query: { ...filters, q: text, page }, signal }),
    keepsPreviousItems: text !== '',
    // Each pause in typing makes a list, and these would push every other screen out of the device cache.
    meta: { isTransient: text !== '' },
  });
}
