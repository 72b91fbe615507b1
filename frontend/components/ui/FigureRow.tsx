import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Figure = { value: string; caption: string; tone?: ColorToken; onPress?: () => void };

/** A row of large figures with captions. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ value, caption, tone, onPress }) => {
        const content = (
          <>
            <Text variant="figure" tone={tone} align="center" maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {caption}
            </Text>
          </>
        );
        const props = { 'aria-label': `${caption} ${value}`, className: 'flex-1' };
        return onPress ? (
          <Touchable key={caption} onPress={onPress} {...props}>
            {content}
          </Touchable>
        ) : (
          <View key={caption} accessible role="group" {...props}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
