import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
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
            <Text variant="figure" tone={tone} align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value}
            </Text>
            <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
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
