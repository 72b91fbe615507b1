import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ScoreBadge } from '../ui/ScoreBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ScoreRowProps = PropsWithChildren<{
  score: number | null;
  title: string;
  /** Lines under the title; empty ones are left out. */
  details: (string | false)[];
  onPress: () => void;
}>;

/** A list row with a score badge. Children go under the details. */
export function ScoreRow({ score, title, details, onPress, children }: ScoreRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 border-b border-outline py-3">
      <ScoreBadge score={score} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
