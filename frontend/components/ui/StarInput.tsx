import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';

type StarInputProps = {
  label: string;
  /** 1 to 5, or 0 before the user has chosen. */
  value: number;
  /** The word for the value, such as "Excellent", which a screen reader announces. */
  valueText?: string;
  onChange: (value: number) => void;
};

const STARS = [1, 2, 3, 4, 5];
const STAR_WIDTH = 52;
const DRAG_THRESHOLD = 8;

/** A star slider: tap a star, drag along the row, or adjust it with a screen reader. */
export function StarInput({ label, value, valueText, onChange }: StarInputProps): ReactElement {
  const { colors, isRtl } = useTheme();

  function select(requestedValue: number): void {
    const nextValue = Math.min(Math.max(requestedValue, 1), STARS.length);
    if (nextValue === value) return;
    void selectionAsync();
    onChange(nextValue);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => select(Math.ceil(isRtl ? STARS.length - x / STAR_WIDTH : x / STAR_WIDTH)));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={STARS.length}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => select(value + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        style={{ flexDirection: 'row', alignSelf: 'flex-start' }}
      >
        {STARS.map((star) => (
          <Pressable
            key={star}
            testID={`star-${star}`}
            accessible={false}
            onPress={() => select(star)}
            className="h-12 items-center justify-center active:opacity-60"
            style={{ width: STAR_WIDTH }}
          >
            <Icon
              name={star <= value ? 'star' : 'star-outline'}
              size={40}
              color={star <= value ? colors.star : colors.muted}
            />
          </Pressable>
        ))}
      </View>
    </GestureDetector>
  );
}
