import { randomUUID } from 'expo-crypto';
import { loadOutbox, outbox$, updateOutbox } from '../../stores/chat/outbox';
import type { UnsentMessage } from '../../utils/chat/rows';
import type { Schemas } from '../api/types';
import { RESYNC_EVENT, sendEvent, subscribeToEvent } from '../socket';

export const CONFIRMATION_TIMEOUT_MS = 15_000;
/** A message that failed with one of these is resent on the next connect; any other failure waits for the user. */
const TRANSIENT_ERROR_CODES = [undefined, 'network', 'internal', 'unauthenticated'];

const confirmationTimers = new Map<string, ReturnType<typeof setTimeout>>();

function findUnsent(clientMessageId: string | null | undefined): UnsentMessage | undefined {
  return outbox$.peek().find((message) => message.clientMessageId === clientMessageId);
}

function stopTimer(clientMessageId: string): void {
  clearTimeout(confirmationTimers.get(clientMessageId));
  confirmationTimers.delete(clientMessageId);
}

function setErrorCode(clientMessageId: string, errorCode: string | undefined): void {
  stopTimer(clientMessageId);
  updateOutbox((messages) =>
    messages.map((message) => (message.clientMessageId === clientMessageId ? { ...message, errorCode } : message)),
  );
}

/** Sends a message of the outbox. The server stores one copy, however often it is sent. */
export function transmitMessage(clientMessageId: string): void {
  const message = findUnsent(clientMessageId);
  if (!message) return;
  setErrorCode(clientMessageId, undefined);
  const timer = setTimeout(() => setErrorCode(clientMessageId, 'network'), CONFIRMATION_TIMEOUT_MS);
  confirmationTimers.set(clientMessageId, timer);
  sendEvent('chat:send', { chatId: message.chatId, text: message.text, clientMessageId });
}

/** Stores a message on the device and sends it. It stays in the outbox until the server confirms it. */
export function sendMessage(chatId: string, text: string): void {
  const clientMessageId = randomUUID();
  updateOutbox((messages) => [...messages, { clientMessageId, chatId, text, createdAt: new Date().toISOString() }]);
  transmitMessage(clientMessageId);
}

export function removeUnsent(clientMessageId: string): void {
  stopTimer(clientMessageId);
  updateOutbox((messages) => messages.filter((message) => message.clientMessageId !== clientMessageId));
}

/** Removes the outbox's copies of messages that the server has stored. */
export function confirmMessages(stored: Schemas['Message'][]): void {
  for (const { clientMessageId } of stored) {
    const confirmed = findUnsent(clientMessageId);
    if (confirmed) removeUnsent(confirmed.clientMessageId);
  }
}

function flushOutbox(): void {
  for (const { clientMessageId, errorCode } of outbox$.peek()) {
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) transmitMessage(clientMessageId);
  }
}

/** Delivers the signed-in account's outbox, until the returned function is called. */
export function startSender(): () => void {
  void loadOutbox().then(flushOutbox);
  const stopFunctions = [
    subscribeToEvent(RESYNC_EVENT, flushOutbox),
    subscribeToEvent<Schemas['Message']>('message:new', (message) => confirmMessages([message])),
    subscribeToEvent<Schemas['SocketError']>('error', ({ clientMessageId, code }) => {
      const rejected = findUnsent(clientMessageId);
      if (rejected) setErrorCode(rejected.clientMessageId, code);
    }),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    [...confirmationTimers.keys()].forEach(stopTimer);
    outbox$.set([]);
  };
}
