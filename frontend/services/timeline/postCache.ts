import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { mergePollState } from '../../utils/timeline/reactions';
import type { Page, Schemas } from '../api/types';
import { queryClient } from '../queryClient';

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

export function findListedPost(id: string): Post | undefined {
  const lists = queryClient.getQueriesData<PostPages>({ queryKey: postKeys.lists });
  return lists.map(([, data]) => findInPages(data, id)).find(Boolean);
}

/** Changes cached data without making it look fresh. An update that returns undefined changes nothing. */
function editCachedData<Data>(queryKey: QueryKey, update: (data: Data) => Data | undefined): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = (): void => {
      const { data, dataUpdatedAt } = query.state;
      if (data) queryClient.setQueryData(query.queryKey, update(data as Data), { updatedAt: dataUpdatedAt });
    };
    applyUpdate();
    // A fetch in flight ends by writing the pages that it started from, which would undo the update.
    if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
  }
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

/** Copies the server's version of a post into the lists. Every other post keeps its identity. */
export function storeListedPost(post: Post): void {
  editListedPost(post.id, (cached) => [mergePollState(post, cached)]);
}

export function storePost(post: Post): void {
  storeListedPost(post);
  editCachedData<Post>(postKeys.detail(post.id), (cached) => mergePollState(post, cached));
}

export function storePollUpdate(update: Schemas['PollUpdate']): void {
  editListedPost(update.postId, (cached) => [mergePollState(cached, update)]);
  editCachedData<Post>(postKeys.detail(update.postId), (cached) => mergePollState(cached, update));
}

export function prependPost(post: Post): void {
  for (const queryKey of [postKeys.timeline(null), postKeys.timeline(post.universityId), postKeys.mine]) {
    editCachedData<PostPages>(queryKey, (data) => {
      if (findInPages(data, post.id)) return undefined;
      const pages = data.pages.map((page, index) => (index === 0 ? { ...page, items: [post, ...page.items] } : page));
      return { ...data, pages };
    });
  }
}

export function removeListedPost(id: string): void {
  editListedPost(id, () => []);
}
