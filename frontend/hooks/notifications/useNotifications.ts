import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import { useUser } from '../../stores/session';
import { type PagedQuery, updatePagedItems, usePagedQuery } from '../usePagedQuery';

type Notification = Schemas['Notification'];

const LIST_KEY = ['notifications', 'list'];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (page, signal) => api.get('/notifications', { query: { page }, signal }),
    enabled: useUser() !== null,
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): UseQueryResult<number> {
  return useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
    select: ({ count }) => count,
    enabled: useUser() !== null,
    staleTime: 0,
  });
}

export function refetchNotifications(): void {
  refreshQueries(['notifications']);
}

/** Marks the matching notifications read: in the list at once, then on the server. */
export async function markNotificationsRead(filter: Schemas['NotificationFilter']): Promise<void> {
  const isMatch = ({ id, targetId }: Notification): boolean =>
    id === (filter.id ?? id) && targetId === (filter.targetId ?? targetId);
  updatePagedItems<Notification>(LIST_KEY, (items) =>
    items.map((item) => (isMatch(item) ? { ...item, isRead: true } : item)),
  );
  try {
    await api.post('/notifications/read', { body: filter });
  } finally {
    refetchNotifications();
  }
}

/** Marks a target's notifications read because the user opened it. After a failure they stay unread. */
export function markTargetRead(targetId: string): void {
  markNotificationsRead({ targetId }).catch(() => undefined);
}
