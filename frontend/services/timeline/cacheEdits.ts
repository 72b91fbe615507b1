import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

/** Changes cached data without making it look fresh. An update that returns undefined changes nothing. */
export function editCachedData<Data>(queryKey: QueryKey, update: (data: Data) => Data | undefined): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data) queryClient.setQueryData(query.queryKey, update(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Applies an idempotent edit now, and again after each fetch in flight, whose older data would undo it. */
export function applyAcrossFetches(queryKey: QueryKey, applyEdit: () => void): void {
  applyEdit();
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    query.promise?.then(applyEdit, () => undefined);
  }
}
