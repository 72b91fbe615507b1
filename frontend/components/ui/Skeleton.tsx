import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE = { duration: 800 };

/** Pulses the blocks inside it, which draw the shape of the content that is loading. */
export function Skeleton({ children, className = 'gap-4' }: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, PULSE), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** Give it a size and a radius: `h-4 w-1/2 rounded-full`. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-surface ${className}`} />;
}

/** The skeleton of a list whose rows have a badge or an avatar and two lines. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton className="gap-6 py-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-[52px] w-[52px] rounded-button" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
