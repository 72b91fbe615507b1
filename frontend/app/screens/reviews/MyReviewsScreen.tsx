import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '../../../components/reviews/ReviewCard';
import { ReviewsSkeleton } from '../../../components/reviews/ReviewsSkeleton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { api } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';
import { formatEntryName } from '../../../services/ratings/labels';
import { openRatingsTab } from '../../../services/ratings/navigation';
import { openEntry } from '../../../services/search/openEntry';
import { MY_REVIEWS_KEY } from '../../../services/reviews/reviews';

function renderReview({ item: { review, target } }: { item: Schemas['MyReview'] }): ReactElement {
  const link = {
    name: formatEntryName(target),
    isPending: target.status === 'pending',
    onPress: () => openEntry(target),
  };
  return <ReviewCard review={review} target={link} />;
}

export function MyReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: MY_REVIEWS_KEY,
    fetchPage: (page, signal) => api.get('/me/reviews', { query: { page }, signal }),
  });
  const empty = (
    <EmptyState
      icon="star"
      title={t('reviews.mine.emptyTitle')}
      message={t('reviews.mine.emptyMessage')}
      action={{ label: t('reviews.mine.browse'), onPress: openRatingsTab }}
    />
  );
  return (
    <Screen header={<Header title={t('reviews.mine.title')} />} savedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={({ review }) => review.id}
        renderItem={renderReview}
        skeleton={<ReviewsSkeleton />}
        empty={empty}
        contentContainerStyle={{ paddingTop: 8 }}
      />
    </Screen>
  );
}
