import { api } from '../api/client';
import { hasErrorCode, ignoreNotFound } from '../api/errors';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';
import { postKeys, prependPost, removeListedPost, storeListedPost } from './postCache';

/** Fetches one post, and brings its row in every list up to date. */
export async function fetchPost(id: string): Promise<Schemas['Post']> {
  try {
    const post = await api.get('/posts/{id}', { path: { id } });
    storeListedPost(post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) removeListedPost(id);
    throw error;
  }
}

export async function refreshPost(id: string): Promise<void> {
  const queryKey = postKeys.detail(id);
  const options = { queryKey, queryFn: () => fetchPost(id), staleTime: 0 };
  // A fetch in flight can predate the change, so it is awaited and then repeated.
  if (queryClient.isFetching({ queryKey }) > 0) await queryClient.prefetchQuery(options);
  await queryClient.prefetchQuery(options);
}

export async function publishPost(body: Schemas['PostRequest'], idempotencyKey: string): Promise<Schemas['Post']> {
  const post = await api.post('/posts', { body, idempotencyKey });
  prependPost(post);
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
  return post;
}

export async function deletePost(id: string): Promise<void> {
  await api.delete('/posts/{id}', { path: { id } }).catch(ignoreNotFound);
  removeListedPost(id);
  queryClient.removeQueries({ queryKey: postKeys.detail(id) });
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
}
