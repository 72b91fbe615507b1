import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useUser } from '../../stores/session';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;
const FALLBACK_CURRENCY = 'USD';

export function useCurrencies(): UseQueryResult<Schemas['Currency'][]> {
  return useQuery({
    queryKey: ['currencies'],
    queryFn: async () => (await api.get('/currencies')).items,
    staleTime: ONE_DAY_MS,
    meta: { isPinned: true },
  });
}

/** Returns the currency of the university's country or, for a guest, of the phone's region. */
export function useDefaultCurrency(): string {
  const countryCode = useUser()?.university?.countryCode ?? getLocales()[0]?.regionCode ?? '';
  const currency = useCurrencies().data?.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return currency?.code ?? FALLBACK_CURRENCY;
}
