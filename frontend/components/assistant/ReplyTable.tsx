import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

const MIN_COLUMN_WIDTH = 120;

type ReplyTableProps = { header: ReactNode[]; rows: ReactNode[][] };

/** Shares its own width among the columns, and scrolls sideways when there are too many. */
export function ReplyTable({ header, rows }: ReplyTableProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, width / header.length);
  return (
    <View className="overflow-hidden rounded-input border border-outline">
      <ScrollView horizontal onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View>
          {[header, ...rows].map((cells, rowIndex) => (
            <View key={rowIndex} className={`flex-row ${rowIndex === 0 ? 'bg-surface' : 'border-t border-outline'}`}>
              {cells.map((cell, columnIndex) => (
                <View key={columnIndex} className="px-3.5 py-2" style={{ width: columnWidth }}>
                  {cell}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
