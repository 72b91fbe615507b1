import type { Schemas } from '../services/api/types';
import { server } from './renderApp';

export function buildNotification(changes: Partial<Schemas['Notification']> = {}): Schemas['Notification'] {
  return {
    id: 'notification-1',
    kind: 'message',
    subjectType: 'message',
    targetType: 'chat',
    targetId: 'chat-1',
    actor: { id: 'user-2', displayName: 'Omar K.' },
    excerpt: 'Is it available?',
    isRead: false,
    createdAt: new Date().toISOString(),
    ...changes,
  };
}

export function mockNotifications(items: Schemas['Notification'][]) {
  server.onGet('/notifications').reply(200, { items, nextPage: null });
  server.onGet('/notifications/unread-count').reply(200, { count: items.filter(({ isRead }) => !isRead).length });
  server.onPost('/notifications/read').reply(204);
}
