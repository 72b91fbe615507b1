import type { QueryKey } from '@tanstack/react-query';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';
import { updateCachedEntry } from '../ratings/entries';

export type ReviewFilters = { sort: Schemas['ReviewSort']; courseId?: string; isVerified?: boolean };

type ReviewsQuery = {
  queryKey: QueryKey;
  fetchPage: (page: string | undefined, signal?: AbortSignal) => Promise<Schemas['ReviewPage']>;
};

export const DEFAULT_REVIEW_FILTERS: ReviewFilters = { sort: 'helpful' };
export const REVIEW_LIST_KEY = ['reviews', 'list'];
export const MY_REVIEWS_KEY = ['reviews', 'mine'];

/** The first key part of every query that shows an average or a review. */
const AFFECTED_FEATURES = ['entries', 'reviews', 'saved', 'search', 'profile'];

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

/** Shows the user's review of an entry, or its absence, at once, and refetches what it affects. */
export function applyOwnReview(targetId: string, myReview: Schemas['Review'] | undefined): void {
  updateCachedEntry(targetId, { myReview });
  for (const feature of AFFECTED_FEATURES) void queryClient.invalidateQueries({ queryKey: [feature] });
}

export function buildDraftName(targetId: string): string {
  return `review:${targetId}`;
}
