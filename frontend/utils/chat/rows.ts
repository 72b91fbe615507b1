import { differenceInMinutes, isSameDay } from 'date-fns';
import type { Schemas } from '../../services/api/types';

/** A message that the server has not confirmed. */
export type UnsentMessage = {
  clientMessageId: string;
  chatId: string;
  text: string;
  createdAt: string;
  /** The cause of the last failure; absent while the message is being sent. */
  errorCode?: string;
};

export type MessageRow = {
  /** The message's ID, or its clientMessageId while it is unsent. */
  id: string;
  /** Does not change when the server confirms the message, because the list anchors its scroll position to a row. */
  listKey: string;
  text: string;
  sentAt: string;
  state: 'received' | 'sending' | 'failed' | 'sent' | 'read';
  isHidden: boolean;
  errorCode?: string;
  startsDay: boolean;
  /** The last of consecutive messages with one sender and state shows their time and state. */
  endsGroup: boolean;
};

type UngroupedRow = Omit<MessageRow, 'startsDay' | 'endsGroup'>;
type Reader = { viewerId: string; peerReadSequence: number };

const GROUP_INTERVAL_MINUTES = 5;

function toStoredRow(message: Schemas['Message'], { viewerId, peerReadSequence }: Reader): UngroupedRow {
  const { id, clientMessageId, text, sentAt, status, senderId, sequence } = message;
  const row = { id, text, sentAt, isHidden: status === 'hidden' };
  if (senderId !== viewerId) return { ...row, listKey: id, state: 'received' };
  return { ...row, listKey: clientMessageId ?? id, state: sequence <= peerReadSequence ? 'read' : 'sent' };
}

function toUnsentRow({ clientMessageId, text, createdAt, errorCode }: UnsentMessage): UngroupedRow {
  const state = errorCode ? 'failed' : 'sending';
  return { id: clientMessageId, listKey: clientMessageId, text, sentAt: createdAt, state, isHidden: false, errorCode };
}

function isSameGroup(row: UngroupedRow, next: UngroupedRow): boolean {
  const isSoonAfter = differenceInMinutes(next.sentAt, row.sentAt) < GROUP_INTERVAL_MINUTES;
  return row.state === next.state && row.state !== 'failed' && isSoonAfter && isSameDay(row.sentAt, next.sentAt);
}

/** Returns the rows of a thread, oldest first, with the unsent messages at the end. */
export function buildMessageRows(
  messages: Schemas['Message'][],
  unsent: UnsentMessage[],
  reader: Reader,
): MessageRow[] {
  const confirmedIds = new Set(messages.map((message) => message.clientMessageId));
  const rows = [
    ...messages.map((message) => toStoredRow(message, reader)),
    ...unsent.filter((message) => !confirmedIds.has(message.clientMessageId)).map(toUnsentRow),
  ];
  return rows.map((row, index) => {
    const [previous, next] = [rows[index - 1], rows[index + 1]];
    return {
      ...row,
      startsDay: !previous || !isSameDay(previous.sentAt, row.sentAt),
      endsGroup: !next || !isSameGroup(row, next),
    };
  });
}
