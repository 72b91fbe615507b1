import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ChoiceTileProps = { label: string; isSelected: boolean; onPress: () => void };

/** A radio button that fills its container. */
export function ChoiceTile({ label, isSelected, onPress }: ChoiceTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className={`min-h-12 grow items-center justify-center rounded-input ${isSelected ? 'bg-accent' : 'bg-surface'}`}
    >
      <Text
        weight="medium"
        tone={isSelected ? 'onAccent' : 'foreground'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
