import type { Schemas } from '../../services/api/types';

type Message = Schemas['Message'];

/** The loaded part of a chat, oldest first. `olderPage` is null once it starts at the first message. */
export type Thread = { messages: Message[]; olderPage: string | null };

/** Returns each message once, in the server's order, whatever the order and repetition of arrival. */
export function mergeMessages(messages: Message[], received: Message[]): Message[] {
  const bySequence = new Map([...messages, ...received].map((message) => [message.sequence, message]));
  return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/**
 * Returns the `after` value that fetches the first missing message: the ID of its predecessor, or an empty
 * string for the chat's first message. It is undefined when the thread is complete up to lastSequence.
 */
export function findGapStart({ messages, olderPage }: Thread, lastSequence: number): string | undefined {
  let expectedSequence = olderPage === null ? 1 : (messages[0]?.sequence ?? 1);
  let predecessorId = '';
  for (const message of messages) {
    if (message.sequence !== expectedSequence) return predecessorId;
    predecessorId = message.id;
    expectedSequence++;
  }
  return expectedSequence <= lastSequence ? predecessorId : undefined;
}
