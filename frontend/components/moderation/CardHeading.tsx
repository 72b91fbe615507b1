import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type CardHeadingProps = PropsWithChildren<{ icon: IconName; title: string; subtitle?: string; tone?: ColorToken }>;

/** Children go at the end of the row. */
export function CardHeading({ icon, title, subtitle, tone = 'link', children }: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-input bg-surface">
        <Icon name={icon} tone={tone} />
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
