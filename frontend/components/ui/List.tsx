import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type Ref, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useInsertedKeys } from '../../hooks/useInsertedKeys';
import { insertionAnimation } from '../../theme/motion';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

type CellProps = ViewProps & { ref?: Ref<View>; index: number };

const NO_INDEXES: number[] = [];
const InsertedIndexesContext = createContext(NO_INDEXES);

/**
 * Layout events are asynchronous, so one can arrive after its row was removed or moved. FlashList throws
 * for an index past the end of its data, so the event goes only to the current handler of a mounted row.
 */
function Cell({ ref, index, onLayout, style, children }: CellProps): ReactElement {
  const isInserted = useContext(InsertedIndexesContext).includes(index);
  // FlashList's `left` is the distance from the start, in a right-to-left layout too.
  const { left, ...frame } = StyleSheet.flatten(style);
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <Animated.View
      ref={ref}
      style={[frame, { start: left }, isInserted && insertionAnimation]}
      onLayout={(event) => currentHandler.current?.(event)}
    >
      {children}
    </Animated.View>
  );
}

/** A virtualized list whose inserted rows fade in. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const keys = props.data?.map((item, index) => props.keyExtractor?.(item, index) ?? String(index)) ?? [];
  const insertedIndexes = useInsertedKeys(keys).map((key) => keys.indexOf(key));
  return (
    <InsertedIndexesContext value={insertedIndexes.length > 0 ? insertedIndexes : NO_INDEXES}>
      <FlashList
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        {...props}
      />
    </InsertedIndexesContext>
  );
}
