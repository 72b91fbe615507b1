import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { api } from '../api/client';
import type { operations } from '../api/schema.gen';
import type { Schemas } from '../api/types';

type DuplicateCriteria = operations['listLikelyDuplicates']['parameters']['query'];

type DuplicatesQuery = {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Schemas['EntrySummary'][]>;
  staleTime: number;
  meta: QueryMeta;
};

/** Returns the query of the listed entries that resemble a new or a pending one. */
export function buildDuplicatesQuery(criteria: DuplicateCriteria): DuplicatesQuery {
  return {
    queryKey: ['search', 'duplicates', criteria],
    queryFn: async ({ signal }) => (await api.get('/search/duplicates', { query: criteria, signal })).items,
    staleTime: 0,
    meta: { isTransient: true },
  };
}
