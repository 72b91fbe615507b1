import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type StatusLabelProps = { icon: IconName; label: string; tone?: ColorToken; maxFontSizeMultiplier?: number };

/** A small icon and caption, such as "Verified student" or "Hidden". */
export function StatusLabel({ icon, label, tone = 'muted', ...textProps }: StatusLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink" {...textProps}>
        {label}
      </Text>
    </View>
  );
}
