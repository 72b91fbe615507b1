import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { timing } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

type GaugeProps = {
  /** Null draws an empty track. */
  value: number | null;
  max: number;
  /** The figure in the middle, already formatted. */
  valueText: string;
  caption: string;
  /** A reference value to mark on the track, such as an average. */
  marker?: number | null;
  width?: number;
};

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_WIDTH = 18;
const MARKER_OVERHANG = 4;

/** A half-circle gauge that fills from the left in both languages. */
export function Gauge({ value, max, valueText, caption, marker, width = 196 }: GaugeProps): ReactElement {
  const { colors } = useTheme();
  const center = width / 2;
  const radius = center - STROKE_WIDTH / 2 - MARKER_OVERHANG;
  const arc = `M ${center - radius} ${center} A ${radius} ${radius} 0 0 1 ${center + radius} ${center}`;
  const arcLength = Math.PI * radius;

  const fraction = useSharedValue(0);
  useEffect(() => fraction.set(withTiming(Math.min((value ?? 0) / max, 1), timing)), [fraction, value, max]);
  const fillProps = useAnimatedProps(
    () => ({ strokeDashoffset: arcLength * (1 - fraction.get()) }),
    [arcLength, fraction],
  );

  const markerAngle = Math.PI * (1 - (marker ?? 0) / max);
  const markerReach = STROKE_WIDTH / 2 + MARKER_OVERHANG - 1;
  const getX = (distance: number): number => center + distance * Math.cos(markerAngle);
  const getY = (distance: number): number => center - distance * Math.sin(markerAngle);

  return (
    <View accessible role="img" aria-label={`${caption} ${valueText}`} className="self-center" style={{ width }}>
      <Svg width={width} height={center + STROKE_WIDTH / 2 + 2}>
        <Path d={arc} stroke={colors.surface} strokeWidth={STROKE_WIDTH} strokeLinecap="round" fill="none" />
        {value ? (
          <AnimatedPath
            d={arc}
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[arcLength, arcLength * 2]}
            fill="none"
            animatedProps={fillProps}
          />
        ) : null}
        {marker ? (
          <Line
            x1={getX(radius - markerReach)}
            y1={getY(radius - markerReach)}
            x2={getX(radius + markerReach)}
            y2={getY(radius + markerReach)}
            stroke={colors.foreground}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ) : null}
      </Svg>
      <View className="absolute inset-x-6 bottom-0">
        <Text variant="display" align="center" maxFontSizeMultiplier={1} className="-mb-1">
          {valueText}
        </Text>
        <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {caption}
        </Text>
      </View>
    </View>
  );
}
