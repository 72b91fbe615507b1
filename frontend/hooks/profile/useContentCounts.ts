import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

/** Reads the account's counts each time the screen gains focus, since any other screen can change them. */
export function useContentCounts(): UseQueryResult<Schemas['ContentCounts']> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['profile', 'counts'],
    queryFn: () => api.get('/me/counts'),
    enabled: isFocused,
    staleTime: 0,
  });
}
