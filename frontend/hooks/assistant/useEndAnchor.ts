import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

const MAX_DISTANCE_FROM_END = 120;

type EndAnchorHandlers = Required<Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'>>;

/** Keeps a list that is at its end there when the keyboard or a notice reduces its height. */
export function useEndAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>): EndAnchorHandlers {
  const metrics = useRef({ offset: 0, contentHeight: 0, height: 0 });
  return {
    onScroll: ({ nativeEvent }) => {
      metrics.current.offset = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, contentHeight) => {
      metrics.current.contentHeight = contentHeight;
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      const { offset, contentHeight, height } = metrics.current;
      if (layout.height < height && contentHeight - offset - height <= MAX_DISTANCE_FROM_END) {
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }
      metrics.current.height = layout.height;
    },
  };
}
