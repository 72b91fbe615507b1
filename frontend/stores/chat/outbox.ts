import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { buildAccountKey, readStored, writeStored } from '../../services/storage';
import type { UnsentMessage } from '../../utils/chat/rows';
import { getAccountId } from '../session';

/** The signed-in account's unconfirmed messages, in the order of writing. */
export const outbox$ = observable<UnsentMessage[]>([]);

function buildOutboxKey(): string {
  return buildAccountKey(getAccountId(), 'chat-outbox:v1');
}

export async function loadOutbox(): Promise<void> {
  const key = buildOutboxKey();
  const stored = await readStored<UnsentMessage[]>(key);
  if (!stored || key !== buildOutboxKey()) return;
  const storedIds = new Set(stored.map((message) => message.clientMessageId));
  updateOutbox((messages) => [...stored, ...messages.filter((message) => !storedIds.has(message.clientMessageId))]);
}

export function updateOutbox(update: (messages: UnsentMessage[]) => UnsentMessage[]): void {
  outbox$.set(update(outbox$.peek()));
  void writeStored(buildOutboxKey(), outbox$.peek());
}

export function useUnsentMessages(chatId: string): UnsentMessage[] {
  const messages = useSelector(() => outbox$.get());
  return useMemo(() => messages.filter((message) => message.chatId === chatId), [messages, chatId]);
}
