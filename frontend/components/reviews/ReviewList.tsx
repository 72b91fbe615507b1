import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../services/api/types';
import type { Entry } from '../../services/ratings/entries';
import type { ReviewFilters } from '../../services/reviews/reviews';
import { UpdatingIndicator } from '../search/UpdatingIndicator';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { ReviewCard } from './ReviewCard';
import { ReviewFilterBar } from './ReviewFilterBar';
import { ReviewsSkeleton } from './ReviewsSkeleton';

type Review = Schemas['Review'];

type ReviewListProps = {
  entry: Entry;
  query: PagedQuery<Review>;
  filters: ReviewFilters;
  onChangeFilters: (filters: ReviewFilters) => void;
  /** Scrolls with the list, above it. */
  summary: ReactNode;
  onRefresh: () => Promise<unknown>;
  onScroll: ScrollViewProps['onScroll'];
};

const renderReview: ListRenderItem<Review> = ({ item }) => <ReviewCard review={item} />;
const renderOthersReview: ListRenderItem<Review> = ({ item }) => (item.isMine ? null : <ReviewCard review={item} />);

/** An entry's reviews. Without a filter the user's own review comes first, even while it is hidden. */
export function ReviewList({
  entry,
  query,
  filters,
  onChangeFilters,
  summary,
  onRefresh,
  onScroll,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = Boolean(filters.courseId ?? filters.isVerified);
  const header = (
    <View>
      <View className="gap-4 pb-4">{summary}</View>
      {(entry.reviewCount > 0 || isFiltered) && (
        <View>
          <ReviewFilterBar entry={entry} filters={filters} onChange={onChangeFilters} />
          <UpdatingIndicator query={query} />
        </View>
      )}
      {entry.myReview && !isFiltered && <ReviewCard review={entry.myReview} />}
    </View>
  );
  const clearFilters = { label: t('reviews.clearFilters'), onPress: () => onChangeFilters({ sort: filters.sort }) };
  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={isFiltered ? renderReview : renderOthersReview}
      ListHeaderComponent={header}
      skeleton={entry.reviewCount > 0 ? <ReviewsSkeleton /> : <View />}
      empty={
        isFiltered ? <EmptyState icon="funnel" title={t('reviews.noMatchesTitle')} action={clearFilters} /> : <View />
      }
      contentContainerStyle={{ paddingBottom: 12 }}
      onRefresh={onRefresh}
      onScroll={onScroll}
    />
  );
}
