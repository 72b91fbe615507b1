import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

type Anchor = { index: number; offsetInItem: number };

/**
 * Keeps the first visible item in place when a fold or a rotation changes the width, and with it
 * every row's height. Returns the list's onScroll handler.
 */
export function useScrollAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>): () => void {
  const { width } = useWindowDimensions();
  const anchor = useRef<Anchor>(undefined);
  const anchoredWidth = useRef(width);

  useEffect(() => {
    const { index, offsetInItem } = anchor.current ?? {};
    // The list measures its new width after this commit.
    const frameId = requestAnimationFrame(async () => {
      if (index !== undefined) await listRef.current?.scrollToIndex({ index, viewOffset: offsetInItem });
      anchoredWidth.current = width;
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, width]);

  return () => {
    const list = listRef.current;
    if (!list || anchoredWidth.current !== width) return;
    const index = list.getFirstVisibleIndex();
    const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    anchor.current = offset > 0 ? { index, offsetInItem: offset - (list.getLayout(index)?.y ?? 0) } : undefined;
  };
}
