import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * Refetches the queries under queryKey after a change on the server. Invalidation does not restart a
 * query's first fetch, whose response can predate the change, so such a query is invalidated again after it.
 */
export function refreshQueries(queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined) continue;
    query.promise?.then(
      () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries({ queryKey });
}
