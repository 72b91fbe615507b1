import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Page, Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export type Turn = Schemas['AssistantTurn'];
type TurnPages = InfiniteData<Page<Turn>>;

const TURNS_KEY = ['assistant', 'turns'];
export const QUOTA_KEY = ['assistant', 'quota'];
const MIN_QUOTA_INTERVAL_MS = 60_000;

/** Reads the conversation, newest turn first. */
export function useTurns(): PagedQuery<Turn> {
  return usePagedQuery({
    queryKey: TURNS_KEY,
    fetchPage: (page, signal) => api.get('/assistant/turns', { query: { page }, signal }),
  });
}

/** Reads today's quota, and again when it resets. */
export function useQuota(): UseQueryResult<Schemas['AssistantQuota']> {
  return useQuery({
    queryKey: QUOTA_KEY,
    queryFn: () => api.get('/assistant/quota'),
    refetchInterval: ({ state }) =>
      state.data && Math.max(Date.parse(state.data.resetsAt) - Date.now(), MIN_QUOTA_INTERVAL_MS),
    meta: { isTransient: true },
  });
}

/** Adds a question and its reply to the cached conversation, unless a refetch already brought them. */
export async function cacheExchange(question: Turn, reply: Turn): Promise<void> {
  await queryClient.cancelQueries({ queryKey: TURNS_KEY });
  const cached = queryClient.setQueryData<TurnPages>(TURNS_KEY, (data) => {
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage || newestPage.items.some(({ id }) => id === reply.id)) return data;
    return { ...data, pages: [{ ...newestPage, items: [reply, question, ...newestPage.items] }, ...olderPages] };
  });
  if (!cached) await queryClient.refetchQueries({ queryKey: TURNS_KEY });
}

export async function clearTurns(): Promise<void> {
  await api.delete('/assistant/turns');
  await queryClient.cancelQueries({ queryKey: TURNS_KEY });
  queryClient.setQueryData<TurnPages>(TURNS_KEY, { pages: [{ items: [] }], pageParams: [null] });
}
