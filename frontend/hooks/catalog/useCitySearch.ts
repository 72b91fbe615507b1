import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useIsOffline } from '../../stores/network';

/** Lists the cities that match text, or with no text the largest cities of homeCountryCode. */
export function useCitySearch(text: string, homeCountryCode?: string): UseQueryResult<Schemas['CityList']> {
  const isOffline = useIsOffline();
  const query = { q: text, country: text === '' ? homeCountryCode : undefined };
  return useQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => api.get('/cities', { query, signal }),
    enabled: text !== '' || homeCountryCode !== undefined,
    placeholderData: isOffline || text === '' ? undefined : keepPreviousData,
    meta: { isTransient: true },
  });
}
