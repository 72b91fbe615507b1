import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '../../theme/motion';
import { UploadImage } from './UploadImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;

export type SwipeDirection = 'left' | 'right' | 'vertical';

type ZoomableImageProps = { url: string; label: string; onSwipe: (direction: SwipeDirection) => void };

/** Zooms with a pinch or a double tap. A drag pans the zoomed image, and is otherwise a swipe. */
export function ZoomableImage({ url, label, onSwipe }: ZoomableImageProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(targetScale: number): void {
    'worklet';
    const maxX = (frame.get().width * (targetScale - 1)) / 2;
    const maxY = (frame.get().height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale, timing));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX), timing));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY), timing));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      settleAtScale(scale.get());
      if (scale.get() > 1 || Math.hypot(translationX, translationY) < SWIPE_DISTANCE) return;
      const side = translationX < 0 ? 'left' : 'right';
      scheduleOnRN(onSwipe, Math.abs(translationY) > Math.abs(translationX) ? 'vertical' : side);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const transformStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }] }),
    [offsetX, offsetY, scale],
  );

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, transformStyle]}>
          <UploadImage url={url} contentFit="contain" style={{ flex: 1 }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
