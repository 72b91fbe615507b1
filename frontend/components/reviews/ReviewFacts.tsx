import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import type { ColorToken } from '../../theme/colors';
import { SCORE_NAMES } from '../../utils/reviews/scores';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The take-again answer, the scores that the review's badge does not show, and the tags. */
export function ReviewFacts({ review }: { review: Schemas['Review'] }): ReactElement {
  const { t } = useTranslation();
  const scoreNames = SCORE_NAMES[review.targetType].filter((name) => name !== 'quality' && name !== 'rating');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {review.wouldTakeAgain === true && <Fact icon="checkmark" tone="success" label={t('reviews.wouldTakeAgain')} />}
      {review.wouldTakeAgain === false && <Fact icon="close" tone="danger" label={t('reviews.wouldNotTakeAgain')} />}
      {scoreNames.map((name) => (
        <Fact key={name} label={`${t(`reviews.scores.${name}`)} ${review.scores[name]}`} />
      ))}
      {review.tags.map((tag) => (
        <Fact key={tag} label={t(`reviews.tags.${tag}`)} />
      ))}
    </View>
  );
}

function Fact({ label, icon, tone }: { label: string; icon?: IconName; tone?: ColorToken }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-surface px-2.5 py-1">
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
