import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** An outlined card. A screen has at most one accent card. */
export function Card({ isAccent = false, className = '', ...props }: ViewProps & { isAccent?: boolean }): ReactElement {
  const outlineClass = isAccent ? 'rounded-hero border-accent' : 'rounded-card border-outline';
  return <View {...props} className={`gap-3 border bg-background p-[18px] ${outlineClass} ${className}`} />;
}
