import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { addMessages } from '../../services/chat/cache';
import { chatKeys } from '../../services/chat/keys';
import { confirmMessages } from '../../services/chat/sender';
import { queryClient } from '../../services/queryClient';
import { RESYNC_EVENT, sendEvent } from '../../services/socket';
import { findGapStart, mergeMessages, type Thread } from '../../utils/chat/thread';
import { useSocketEvent } from '../useSocketEvent';

export type LiveThread = {
  query: UseQueryResult<Thread>;
  /** False while missed messages are being fetched. */
  isComplete: boolean;
  loadOlder: () => void;
  olderStatus: 'idle' | 'pending' | 'success' | 'error';
};

export const GAP_RETRY_INTERVAL_MS = 3_000;

function fetchMessages(id: string, query: { after?: string; page?: string }): Promise<Schemas['MessagePage']> {
  return api.get('/chats/{id}/messages', { path: { id }, query });
}

/** Replaces the cached history, in which a moderator may have hidden a message, but keeps newer messages. */
async function fetchNewestPage(chatId: string): Promise<Thread> {
  const { items, nextPage } = await fetchMessages(chatId, {});
  const cached = queryClient.getQueryData<Thread>(chatKeys.getThread(chatId))?.messages ?? [];
  const newerMessages = cached.filter((message) => message.sequence > (items[0]?.sequence ?? 0));
  return { messages: mergeMessages(newerMessages, items), olderPage: nextPage };
}

/** Joins the chat once its history has loaded and after each reconnect, and returns the server's last sequence. */
function useLastSequence(chatId: string, isLoaded: boolean): number {
  const [lastSequence, setLastSequence] = useState(0);
  useEffect(() => {
    if (isLoaded) sendEvent('chat:join', { chatId });
  }, [chatId, isLoaded]);
  useSocketEvent(RESYNC_EVENT, () => sendEvent('chat:join', { chatId }));
  useSocketEvent<Schemas['ChatJoinedEvent']>('chat:joined', (joined) => {
    if (joined.chatId === chatId) setLastSequence(joined.lastSequence);
  });
  return lastSequence;
}

/** Reads a chat's messages, and fetches with `after` whatever the socket did not deliver. */
export function useThread(chatId: string): LiveThread {
  const query = useQuery({
    queryKey: chatKeys.getThread(chatId),
    queryFn: () => fetchNewestPage(chatId),
    // A refetch drops the older pages, so one that is on screen catches up through the gap query instead.
    staleTime: Infinity,
    refetchOnMount: 'always',
  });
  // The history confirms a message whose socket event was lost.
  useEffect(() => confirmMessages(query.data?.messages ?? []), [query.data]);
  const thread = query.isFetching ? undefined : query.data;
  const lastSequence = useLastSequence(chatId, thread !== undefined);

  // Each fetched page moves the gap's start, and so starts the query for the next page.
  const after = thread && findGapStart(thread, lastSequence);
  useQuery({
    queryKey: [...chatKeys.all, 'gap', chatId, after],
    queryFn:
      after === undefined
        ? skipToken
        : async () => {
            addMessages(chatId, (await fetchMessages(chatId, { after })).items);
            return null;
          },
    staleTime: 0,
    gcTime: 0,
    // A gap that a failed request left open gets no other refetch while the socket stays connected.
    refetchInterval: GAP_RETRY_INTERVAL_MS,
    meta: { isTransient: true },
  });

  const olderPages = useMutation({
    mutationFn: (page: string) => fetchMessages(chatId, { page }),
    onSuccess: ({ items, nextPage }) => addMessages(chatId, items, { olderPage: nextPage }),
    meta: { showsOwnError: true },
  });

  function loadOlder(): void {
    if (query.data?.olderPage && !olderPages.isPending) olderPages.mutate(query.data.olderPage);
  }

  return { query, isComplete: thread !== undefined && after === undefined, loadOlder, olderStatus: olderPages.status };
}
