import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatScore } from '../../utils/ratings/figures';
import { Icon } from '../ui/Icon';
import { ScoreBadge } from '../ui/ScoreBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ScoreRowProps = {
  score: number | null;
  title: string;
  /** Lines under the title; empty ones are left out. */
  details: string[];
  onPress: () => void;
};

/** A list row with a score badge. */
export function ScoreRow({ score, title, details, onPress }: ScoreRowProps): ReactElement {
  const { t } = useTranslation();
  const lines = details.filter(Boolean);
  const scoreLabels = score === null ? [] : [t('ratings.ratedLabel', { score: formatScore(score) })];
  return (
    <Touchable
      aria-label={[title, ...scoreLabels, ...lines].join(', ')}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 border-b border-outline py-3"
    >
      <ScoreBadge score={score} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="muted" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
