import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { startFromCachedLists } from '../../services/queryLookup';
import { postKeys } from '../../services/timeline/postCache';
import { fetchPost } from '../../services/timeline/posts';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

/** Reads the timeline of one university, or of all campuses when universityId is null. */
export function useTimeline(universityId: string | null): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: postKeys.timeline(universityId),
    fetchPage: (page, signal) =>
      api.get('/posts', { query: { universityId: universityId ?? undefined, page }, signal }),
  });
}

export function useMyPosts(): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: postKeys.mine,
    fetchPage: (page, signal) => api.get('/me/posts', { query: { page }, signal }),
  });
}

/** Draws at once from a list's copy, and always asks the server for the current one. */
export function usePost(id: string): UseQueryResult<Schemas['Post']> {
  return useQuery({
    queryKey: postKeys.detail(id),
    queryFn: () => fetchPost(id),
    ...startFromCachedLists<Schemas['Post']>(postKeys.lists, id),
    staleTime: 0,
  });
}

export function useComments(postId: string): PagedQuery<Schemas['Comment']> {
  return usePagedQuery({
    queryKey: postKeys.comments(postId),
    fetchPage: (page, signal) => api.get('/posts/{id}/comments', { path: { id: postId }, query: { page }, signal }),
    staleTime: 0,
  });
}
