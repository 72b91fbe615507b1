import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** A form slides up as a card. A native modal would cover the app's sheets and toasts on iOS. */
export const formOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
