import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { mergePollState } from '../../utils/timeline/reactions';
import type { Page, Schemas } from '../api/types';
import { applyAcrossFetches, editCachedData } from './cacheEdits';

type Post = Schemas['Post'];
type PostPages = InfiniteData<Page<Post>>;

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  /** A null universityId stands for all campuses. */
  timeline: (universityId: string | null): QueryKey => ['posts', 'list', 'timeline', universityId],
  mine: ['posts', 'list', 'mine'],
  detail: (id: string): QueryKey => ['posts', 'detail', id],
  comments: (postId: string): QueryKey => ['comments', postId],
};

function findInPages(data: PostPages | undefined, id: string): Post | undefined {
  return data?.pages.flatMap((page) => page.items).find((post) => post.id === id);
}

function editListedPost(id: string, replace: (post: Post) => Post[]): void {
  editCachedData<PostPages>(postKeys.lists, (data) => {
    if (!findInPages(data, id)) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((post) => (post.id === id ? replace(post) : post)),
    }));
    return { ...data, pages };
  });
}

/** Changes every cached copy of one post. The other posts keep their identity, so their rows do not re-render. */
function editPost(id: string, update: (post: Post) => Post): void {
  applyAcrossFetches(postKeys.all, () => {
    editListedPost(id, (post) => [update(post)]);
    editCachedData(postKeys.detail(id), update);
  });
}

export function storePost(post: Post): void {
  editPost(post.id, (cached) => mergePollState(post, cached));
}

export function storePollUpdate(update: Schemas['PollUpdate']): void {
  editPost(update.postId, (cached) => mergePollState(cached, update));
}

export function storeListedPost(post: Post): void {
  editListedPost(post.id, (cached) => [mergePollState(post, cached)]);
}

export function removeListedPost(id: string): void {
  applyAcrossFetches(postKeys.lists, () => editListedPost(id, () => []));
}

export function prependPost(post: Post): void {
  function prependToPages(data: PostPages): PostPages | undefined {
    if (findInPages(data, post.id)) return undefined;
    const pages = data.pages.map((page, index) => (index === 0 ? { ...page, items: [post, ...page.items] } : page));
    return { ...data, pages };
  }
  for (const queryKey of [postKeys.timeline(null), postKeys.timeline(post.universityId), postKeys.mine]) {
    applyAcrossFetches(queryKey, () => editCachedData(queryKey, prependToPages));
  }
}
