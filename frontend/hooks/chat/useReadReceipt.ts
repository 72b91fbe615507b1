import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { advanceReadSequence, refreshChatLists } from '../../services/chat/cache';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';

/** Marks the other member's messages as read while the chat is on screen and the app is in the foreground. */
export function useReadReceipt(chat: Schemas['Chat'] | undefined, shownMessages: Schemas['Message'][]): void {
  const userId = useUser()?.id;
  const isOffline = useIsOffline();
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: markRead } = useMutation({
    mutationFn: ({ id, sequence }: { id: string; sequence: number }) =>
      api.put('/chats/{id}/read', { path: { id }, body: { sequence } }),
    onSuccess: (_, { id, sequence }) => {
      advanceReadSequence(id, 'readSequence', sequence);
      refreshChatLists();
    },
    // After a failure the messages stay unread, and the next message or visit marks them.
    meta: { showsOwnError: true },
  });

  const sequence = shownMessages.findLast((message) => message.senderId !== userId)?.sequence ?? 0;
  const isVisible = isScreenFocused && isInForeground && !isOffline;
  const unreadChatId = chat && isVisible && sequence > chat.readSequence ? chat.id : undefined;
  useEffect(() => {
    if (unreadChatId) markRead({ id: unreadChatId, sequence });
  }, [markRead, unreadChatId, sequence]);
}
