import type { InfiniteData } from '@tanstack/react-query';
import { api } from '../api/client';
import { ignoreNotFound } from '../api/errors';
import type { Page, Schemas } from '../api/types';
import { applyAcrossFetches, editCachedData } from './cacheEdits';
import { postKeys } from './postCache';
import { refreshPost } from './posts';

type Comment = Schemas['Comment'];

function editCachedPages(postId: string, editPage: (page: Page<Comment>) => Comment[]): void {
  const queryKey = postKeys.comments(postId);
  applyAcrossFetches(queryKey, () =>
    editCachedData<InfiniteData<Page<Comment>>>(queryKey, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: editPage(page) })),
    })),
  );
  void refreshPost(postId);
}

/** The comment joins the cached list only when its last page is loaded; otherwise it arrives with that page. */
export async function sendComment(postId: string, text: string, idempotencyKey: string): Promise<void> {
  const comment = await api.post('/posts/{id}/comments', { path: { id: postId }, body: { text }, idempotencyKey });
  editCachedPages(postId, ({ items, nextPage }) =>
    nextPage || items.some(({ id }) => id === comment.id) ? items : [...items, comment],
  );
}

export async function deleteComment(comment: Comment): Promise<void> {
  await api.delete('/comments/{id}', { path: { id: comment.id } }).catch(ignoreNotFound);
  editCachedPages(comment.postId, ({ items }) => items.filter(({ id }) => id !== comment.id));
}
