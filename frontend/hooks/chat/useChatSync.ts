import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { refreshProfile } from '../../services/account/profile';
import { showError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { addMessages, advanceReadSequence, refreshChatLists, refreshChats } from '../../services/chat/cache';
import { startSender } from '../../services/chat/sender';
import { RESYNC_EVENT } from '../../services/socket';
import { useUser } from '../../stores/session';
import { useSocketEvent } from '../useSocketEvent';

/** A burst of messages and read receipts causes one refetch. */
const scheduleListRefresh = debounce(refreshChatLists, 250, { maxWait: 1000 });

/** Applies chat events to the cache and delivers unsent messages, whichever screen is open. */
export function useChatSync(): void {
  const userId = useUser()?.id;

  useEffect(() => (userId ? startSender() : undefined), [userId]);
  useEffect(() => scheduleListRefresh.cancel, []);

  useSocketEvent(RESYNC_EVENT, refreshChats);
  useSocketEvent<Schemas['Message']>('message:new', (message) => {
    addMessages(message.chatId, [message]);
    scheduleListRefresh();
  });
  useSocketEvent<Schemas['ChatReadEvent']>('chat:read', ({ chatId, readerId, sequence }) => {
    advanceReadSequence(chatId, readerId === userId ? 'readSequence' : 'peerReadSequence', sequence);
    if (readerId === userId) scheduleListRefresh();
  });
  useSocketEvent<Schemas['Notification']>('notification:new', ({ kind }) => {
    if (kind === 'rating_invitation') refreshChats();
  });
  useSocketEvent<Schemas['SocketError']>('error', ({ code }) => {
    if (code === 'chat_closed') refreshChats();
    if (code === 'suspended') refreshProfile().catch(showError);
  });
}
