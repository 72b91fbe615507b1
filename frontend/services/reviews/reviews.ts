import type { QueryKey } from '@tanstack/react-query';
import { api } from '../api/client';
import type { Schemas } from '../api/types';

export type ReviewFilters = { sort: Schemas['ReviewSort']; courseId?: string; isVerified?: boolean };

type ReviewsQuery = {
  queryKey: QueryKey;
  fetchPage: (page: string | undefined, signal?: AbortSignal) => Promise<Schemas['ReviewPage']>;
};

export const DEFAULT_REVIEW_FILTERS: ReviewFilters = { sort: 'helpful' };
export const REVIEW_LIST_KEY = ['reviews', 'list'];
export const MY_REVIEWS_KEY = ['reviews', 'mine'];

export function buildReviewsQuery(
  targetType: Schemas['EntryType'],
  targetId: string,
  filters: ReviewFilters,
): ReviewsQuery {
  return {
    queryKey: [...REVIEW_LIST_KEY, targetId, filters],
    fetchPage: (page, signal) => api.get('/reviews', { query: { targetType, targetId, ...filters, page }, signal }),
  };
}

export function buildDraftName(targetId: string): string {
  return `review:${targetId}`;
}
