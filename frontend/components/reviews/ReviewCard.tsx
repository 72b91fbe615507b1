import { parse } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatTerm } from '../../services/ratings/labels';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScoreBadge } from '../ui/ScoreBadge';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AuthorActions, ReaderActions } from './ReviewActions';
import { ReviewFacts } from './ReviewFacts';

type Review = Schemas['Review'];

type ReviewCardProps = {
  review: Review;
  /** Names and opens the reviewed entry, in a list of reviews of different entries. */
  target?: { name: string; isPending: boolean; onPress: () => void };
};

export const ReviewCard = memo(function ReviewCard({ review, target }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const month = formatMonth(parse(review.month, 'yyyy-MM', new Date()));
  const courseAndTerm = joinDetails(review.course?.code, review.term && formatTerm(review.term));
  const heading = (
    <View className="flex-row items-center gap-3">
      <ScoreBadge score={review.score} />
      <View className="flex-1">
        <Text variant="label">{target?.name ?? (courseAndTerm || month)}</Text>
        {target ? (
          <Text variant="caption" tone="muted">
            {courseAndTerm || month}
          </Text>
        ) : (
          <AuthorLabel review={review} />
        )}
      </View>
    </View>
  );
  return (
    <Card className="mb-3 !pb-2">
      {target ? <Touchable onPress={target.onPress}>{heading}</Touchable> : heading}
      {review.status === 'hidden' && (
        <Notice icon="eye-off-outline" tone="warning" title={t('common.hidden')} message={t('reviews.hiddenMessage')} />
      )}
      {target?.isPending && <StatusLabel icon="time-outline" tone="warning" label={t('common.pending')} />}
      <Text align="content">{review.text}</Text>
      <ReviewFacts review={review} />
      <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="caption" tone="muted" className="min-w-[35%] flex-1">
          {courseAndTerm ? month : ''}
        </Text>
        {review.isMine ? <AuthorActions review={review} /> : <ReaderActions review={review} />}
      </View>
    </Card>
  );
});

function AuthorLabel({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {review.isMine && <StatusLabel icon="person-circle" tone="link" label={t('reviews.yours')} />}
      {review.isVerified && <StatusLabel icon="shield-checkmark" tone="success" label={t('common.verifiedStudent')} />}
      {!review.isMine && !review.isVerified && <StatusLabel icon="person-outline" label={t('reviews.student')} />}
    </View>
  );
}
