import type { ReactElement } from 'react';
import { View } from 'react-native';
import { pickFill } from '../../theme/colors';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const LARGE_SIZE = 64;

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: pickFill(name) }}
    >
      {initials ? (
        <Text variant={size >= LARGE_SIZE ? 'figure' : 'caption'} weight="bold" tone="onFill" maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="onFill" />
      )}
    </View>
  );
}
