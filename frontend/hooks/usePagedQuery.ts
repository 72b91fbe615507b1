import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../services/api/types';
import { queryClient } from '../services/queryClient';
import { useIsOffline } from '../stores/network';

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (page: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  meta?: QueryMeta;
  staleTime?: number;
  /** Keeps showing the previous key's items while a new key loads, as a search field needs. Offline it does not. */
  keepsPreviousItems?: boolean;
};

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads an `{items, nextPage}` list. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextPage,
    placeholderData: keepsPreviousItems && !isOffline ? (previousData) => previousData : undefined,
    select: flattenPages<Item>,
  });
}

/** Changes the items of every cached list under queryKey. Each list stays as stale as it was, and unchanged items keep their identity. */
export function updatePagedItems<Item>(queryKey: QueryKey, update: (items: Item[]) => Item[]): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      query.queryKey,
      (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) },
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) query.invalidate();
  }
}
