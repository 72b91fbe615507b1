import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type SectionHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="min-w-[50%] flex-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
