import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmAndDeleteReview } from '../../hooks/reviews/reviewWrites';
import { useHelpfulVote } from '../../hooks/reviews/useHelpfulVote';
import { formatCount } from '../../locales/format';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { openReportSheet } from '../../services/moderation/report';
import { openReviewForm } from '../../services/ratings/navigation';
import { IconButton } from '../ui/IconButton';
import { StatusLabel } from '../ui/StatusLabel';
import { Touchable } from '../ui/Touchable';

type ActionsProps = { review: Schemas['Review'] };

export function ReaderActions({ review }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shownReview, toggleVote } = useHelpfulVote(review);
  const { isHelpful, helpfulCount } = shownReview;
  const voteCount = formatCount(helpfulCount);
  const label = helpfulCount > 0 ? t('reviews.helpfulWithCount', { voteCount }) : t('reviews.helpful');
  return (
    <View className="-me-2 flex-row items-center">
      <Touchable
        role="checkbox"
        aria-checked={isHelpful}
        aria-label={label}
        onPress={toggleVote}
        className="min-h-11 justify-center px-2"
      >
        <StatusLabel
          icon={isHelpful ? 'thumbs-up' : 'thumbs-up-outline'}
          tone={isHelpful ? 'link' : 'muted'}
          label={label}
        />
      </Touchable>
      <IconButton
        icon="flag-outline"
        variant="plain"
        tone="muted"
        label={t('reviews.report')}
        onPress={() => openReportSheet({ targetType: 'review', targetId: review.id })}
      />
    </View>
  );
}

export function AuthorActions({ review }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-me-2 flex-row items-center">
      {review.helpfulCount > 0 && (
        <View className="px-2">
          <StatusLabel icon="thumbs-up-outline" label={formatCount(review.helpfulCount)} />
        </View>
      )}
      <IconButton
        icon="create-outline"
        variant="plain"
        tone="link"
        label={t('common.edit')}
        onPress={() => openReviewForm({ type: review.targetType, id: review.targetId })}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        tone="muted"
        label={t('reviews.deletion.action')}
        onPress={() => runAsStudent(() => void confirmAndDeleteReview(review))}
      />
    </View>
  );
}
