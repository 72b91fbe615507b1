import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { refreshChats, storeChat } from '../../services/chat/cache';
import { chatKeys } from '../../services/chat/keys';
import { listingKeys } from '../../services/market/keys';
import { startFromCachedLists } from '../../services/queryLookup';
import { refreshQueries } from '../../services/queryRefresh';
import { useUser } from '../../stores/session';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

type Chat = Schemas['Chat'];

export function useChats(listingId?: string): PagedQuery<Chat> {
  return usePagedQuery({
    queryKey: chatKeys.getList(listingId),
    fetchPage: (page, signal) => api.get('/chats', { query: { listingId, page }, signal }),
  });
}

export function useChat(id: string): UseQueryResult<Chat> {
  return useQuery({
    queryKey: chatKeys.getDetail(id),
    queryFn: () => api.get('/chats/{id}', { path: { id } }),
    staleTime: 0,
    ...startFromCachedLists<Chat>(chatKeys.lists, id),
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: () => api.get('/me/unread-messages'),
    enabled: useUser() !== null,
  });
  return data?.count ?? 0;
}

export function useStartChat(): UseMutationResult<Chat, Error, string> {
  return useMutation({
    mutationFn: (listingId) => api.post('/chats', { body: { listingId } }),
    onSuccess: storeChat,
    meta: { showsOwnError: true },
  });
}

export function useRateSeller(id: string): UseMutationResult<Chat, Error, number> {
  return useMutation({
    mutationFn: (rating) => api.post('/chats/{id}/rating', { path: { id }, body: { rating } }),
    onSuccess: (chat) => {
      storeChat(chat);
      refreshQueries(listingKeys.lists);
    },
    onError: refreshChats,
  });
}
