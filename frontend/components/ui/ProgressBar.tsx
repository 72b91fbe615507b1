import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ColorToken } from '../../theme/colors';
import { timing } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  tone?: ColorToken;
  /** The size and shape of the track. */
  className?: string;
};

/** Rounds the end of a bar that is up to 8 dp high. */
const FILL_RADIUS = 4;

/** A decorative bar that animates to its fraction. Show the number beside it. */
export function ProgressBar({
  fraction,
  tone = 'accent',
  className = 'h-2 rounded-full',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = useSharedValue(0);
  useEffect(() => percent.set(withTiming(fraction * 100, timing)), [percent, fraction]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }), [percent]);
  return (
    <View aria-hidden className={`flex-row overflow-hidden bg-surface ${className}`}>
      <Animated.View style={[{ backgroundColor: colors[tone], borderRadius: FILL_RADIUS }, widthStyle]} />
    </View>
  );
}
