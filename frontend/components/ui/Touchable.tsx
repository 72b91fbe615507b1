import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the button role and the app's pressed state. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  return <Pressable role="button" {...props} className={`active:opacity-60 ${className}`} />;
}
