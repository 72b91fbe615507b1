import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

type RankingFilters = { sort: Schemas['EntrySort']; department?: string };
type Ranking = { query: PagedQuery<Schemas['EntrySummary']>; departments: string[] };

export const DEFAULT_RANKING_FILTERS: RankingFilters = { sort: 'top' };
const PATHS = { professor: '/universities/{id}/professors', course: '/universities/{id}/courses' } as const;

/** Reads a university's professors or courses, and the departments that they can be filtered by. */
export function useRanking(
  universityId: string,
  type: Schemas['SavedEntryType'],
  filters = DEFAULT_RANKING_FILTERS,
): Ranking {
  const listKey = ['entries', 'ranking', universityId, type];
  const query = usePagedQuery({
    queryKey: [...listKey, filters],
    fetchPage: (page, signal) =>
      api.get(PATHS[type], { path: { id: universityId }, query: { ...filters, page }, signal }),
    keepsPreviousItems: true,
  });
  // Every first page names all the departments, and the unfiltered list is the one that loads first.
  const unfiltered = useQueryClient().getQueryData<InfiniteData<Schemas['UniversityEntryPage']>>([
    ...listKey,
    DEFAULT_RANKING_FILTERS,
  ]);
  return { query, departments: unfiltered?.pages[0]?.departments ?? [] };
}
