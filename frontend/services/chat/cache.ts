import { mergeMessages, type Thread } from '../../utils/chat/thread';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';
import { refreshQueries } from '../queryRefresh';
import { chatKeys } from './keys';

/** Adds messages to the chat's thread, if that is cached. */
export function addMessages(chatId: string, received: Schemas['Message'][], changes?: Partial<Thread>): void {
  queryClient.setQueryData<Thread>(
    chatKeys.getThread(chatId),
    (thread) => thread && { ...thread, ...changes, messages: mergeMessages(thread.messages, received) },
  );
}

export function advanceReadSequence(
  chatId: string,
  field: 'readSequence' | 'peerReadSequence',
  sequence: number,
): void {
  queryClient.setQueryData<Schemas['Chat']>(
    chatKeys.getDetail(chatId),
    (chat) => chat && { ...chat, [field]: Math.max(chat[field], sequence) },
  );
}

export function storeChat(chat: Schemas['Chat']): void {
  const queryKey = chatKeys.getDetail(chat.id);
  // A fetch that started before the write would undo it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, chat);
  refreshChatLists();
}

/** Refetches the last messages and the unread counts. */
export function refreshChatLists(): void {
  refreshQueries(chatKeys.lists);
  refreshQueries(chatKeys.unreadCount);
}

export function refreshChats(): void {
  refreshQueries(chatKeys.all);
}
