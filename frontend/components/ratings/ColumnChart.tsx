import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

type Column = {
  label: string;
  valueText: string;
  /** The height of the bar, from 0 to 1. */
  fraction: number;
};

/** A small bar chart that prints each value above its bar. */
export function ColumnChart({ columns }: { columns: Column[] }): ReactElement {
  return (
    <View className="grow flex-row justify-center gap-1">
      {columns.map(({ label, valueText, fraction }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}`}
          className="flex-1 items-center gap-1"
        >
          <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
            {valueText}
          </Text>
          <View className="min-h-16 w-7 grow overflow-hidden rounded-lg bg-surface">
            <View
              className="absolute inset-x-0 bottom-0 rounded-lg bg-accent"
              style={{ height: `${fraction * 100}%` }}
            />
          </View>
          <Text variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
