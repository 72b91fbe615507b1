import { type CSSAnimationProperties, Easing, FadeIn, FadeOut } from 'react-native-reanimated';

// Reanimated skips these when the system asks for reduced motion.
export const timing = { duration: 300, easing: Easing.out(Easing.cubic) };
export const enterAnimation = FadeIn.duration(timing.duration);
export const exitAnimation = FadeOut.duration(timing.duration / 2);

/** A style, because a recycled list row is not mounted again. Reanimated plays it under reduced motion too. */
export const insertionAnimation = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
  animationDuration: timing.duration,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;
