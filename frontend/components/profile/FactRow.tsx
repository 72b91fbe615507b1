import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** One point of an explanation that the user reads before deciding. */
export function FactRow({
  icon,
  text,
  tone = 'link',
}: {
  icon: IconName;
  text: string;
  tone?: ColorToken;
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone={tone} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
