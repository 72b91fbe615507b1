import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

type CellProps = ViewProps & { ref?: Ref<View> };

/**
 * Layout events are asynchronous, so one can arrive after its row was removed or moved. FlashList throws
 * for an index past the end of its data, so the event goes only to the current handler of a mounted row.
 */
function Cell({ ref, onLayout, style, children }: CellProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}

/** A virtualized list. Use it in place of FlashList. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
