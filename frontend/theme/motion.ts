import { Easing, FadeIn, FadeOut } from 'react-native-reanimated';

// Reanimated skips these when the system asks for reduced motion.
export const timing = { duration: 300, easing: Easing.out(Easing.cubic) };
export const enterAnimation = FadeIn.duration(timing.duration);
export const exitAnimation = FadeOut.duration(timing.duration / 2);
