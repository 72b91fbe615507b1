import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export function useServerConfig(): UseQueryResult<Schemas['ServerConfig']> {
  return useQuery({ queryKey: ['config'], queryFn: () => api.get('/config'), meta: { isPinned: true } });
}
