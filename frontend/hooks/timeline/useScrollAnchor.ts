import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

type Anchor = { id: string; offsetInItem: number };

/**
 * Keeps the first visible item on screen when a fold or a rotation changes the row heights, or a
 * background refetch adds items above it. At the top of the list nothing is anchored, so new items
 * show. Returns the list's onScroll handler.
 */
export function useScrollAnchor<Item extends { id: string }>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: Item[] = [],
): () => void {
  const { width } = useWindowDimensions();
  const firstItemId = items[0]?.id;
  const anchor = useRef<Anchor>(undefined);
  const isRestoring = useRef(false);

  const restoreAnchor = useEffectEvent(async () => {
    const index = items.findIndex(({ id }) => id === anchor.current?.id);
    if (index >= 0) await listRef.current?.scrollToIndex({ index, viewOffset: anchor.current?.offsetInItem });
    isRestoring.current = false;
  });

  useLayoutEffect(() => {
    isRestoring.current = true;
    // The list measures its rows after this commit.
    const frameId = requestAnimationFrame(() => void restoreAnchor());
    return () => cancelAnimationFrame(frameId);
  }, [width, firstItemId]);

  return () => {
    const list = listRef.current;
    if (!list || isRestoring.current) return;
    const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const index = list.getFirstVisibleIndex();
    const item = offset > 0 ? items[index] : undefined;
    anchor.current = item && { id: item.id, offsetInItem: offset - (list.getLayout(index)?.y ?? 0) };
  };
}
