import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="pt-2">
      <Text variant="caption" weight="medium" tone="muted" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
