import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from './api/types';
import { queryClient } from './queryClient';

/** Returns the query options that start a detail screen from its item in a cached list, with no network wait. */
export function startFromCachedLists<Item extends { id: string }>(
  listsKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: () => number | undefined } {
  function findNewestCopy(): { item: Item; updatedAt: number } | undefined {
    return queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listsKey })
      .flatMap(([key, data]) => {
        const item = data?.pages.flatMap((page) => page.items).find((candidate) => candidate.id === id);
        return item ? [{ item, updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt ?? 0 }] : [];
      })
      .sort((first, second) => second.updatedAt - first.updatedAt)[0];
  }
  return { initialData: () => findNewestCopy()?.item, initialDataUpdatedAt: () => findNewestCopy()?.updatedAt };
}
