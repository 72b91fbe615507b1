import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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

/** Returns the currency of the country of the user's university, or fallbackCode for a guest. */
export function useDefaultCurrency(fallbackCode = FALLBACK_CURRENCY): string {
  const countryCode = useUser()?.university?.countryCode ?? '';
  const currency = useCurrencies().data?.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return currency?.code ?? fallbackCode;
}
