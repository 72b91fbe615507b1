import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export type FieldProps = { label?: string; hint?: string; error?: string; counter?: string; className?: string };

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <Text
            variant="caption"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            className="flex-1"
          >
            {error ?? hint}
          </Text>
          <Text variant="caption" tone="muted">
            {counter}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
