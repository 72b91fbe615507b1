import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { Turn } from './queries';

/**
 * Scrolls a new question to the top, and again when its reply arrives, so that a long reply reads from its
 * start. A question that fails leaves the rows as they were before it, and scrolls nothing.
 */
export function useQuestionScroll(
  listRef: RefObject<FlashListRef<Turn> | null>,
  rows: Turn[],
  isWaiting: boolean,
): void {
  const lastRowId = rows.at(-1)?.id;
  const questionIndex = rows.findLastIndex(({ role }) => role === 'user');
  const previous = useRef({ lastRowId, lastReplyId: isWaiting ? undefined : lastRowId });
  useEffect(() => {
    const isNewRow = lastRowId !== previous.current.lastRowId && lastRowId !== previous.current.lastReplyId;
    previous.current = { lastRowId, lastReplyId: isWaiting ? previous.current.lastReplyId : lastRowId };
    if (isNewRow && questionIndex >= 0) void listRef.current?.scrollToIndex({ index: questionIndex, animated: true });
  }, [listRef, lastRowId, questionIndex, isWaiting]);
}
