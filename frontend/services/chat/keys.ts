export const chatKeys = {
  /** Everything about the chats but their messages. */
  all: ['chats'],
  lists: ['chats', 'list'],
  getList: (listingId?: string) => ['chats', 'list', { listingId }],
  getDetail: (id: string) => ['chats', 'detail', id],
  unreadCount: ['chats', 'unreadCount'],
  getThread: (id: string) => ['messages', id],
};
