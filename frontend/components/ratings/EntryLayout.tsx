import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildEntryQuery, type Entry } from '../../services/ratings/entries';
import { openReviewForm } from '../../services/ratings/navigation';
import { buildReviewsQuery, DEFAULT_REVIEW_FILTERS } from '../../services/reviews/reviews';
import { ReviewList } from '../reviews/ReviewList';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { isRemoved, QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScrollScreen } from '../ui/ScrollScreen';
import { EntryHeader } from './EntryHeader';
import { EntrySkeleton } from './EntrySkeleton';

type EntryLayoutProps<Type extends Entry['type']> = {
  type: Type;
  id: string;
  /** Renders what is above the reviews. */
  renderSummary: (entry: Entry<Type>) => ReactNode;
  /** Renders a footer button beside Rate. */
  renderSecondaryAction?: (entry: Entry<Type>) => ReactNode;
  /** Refetches the summary's own queries, on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

const TITLE_HEIGHT = 48;

/** The frame of the three detail screens. It requests the entry and its reviews together. */
export function EntryLayout<Type extends Entry['type']>({
  type,
  id,
  renderSummary,
  renderSecondaryAction,
  onRefresh,
}: EntryLayoutProps<Type>): ReactElement {
  const [filters, setFilters] = useState(DEFAULT_REVIEW_FILTERS);
  const [isTitleScrolledAway, setIsTitleScrolledAway] = useState(false);
  const entryQuery = useQuery(buildEntryQuery(type, id));
  const reviewsQuery = usePagedQuery({ ...buildReviewsQuery(type, id, filters), keepsPreviousItems: true });
  const entry = entryQuery.data;

  if (!entry || isRemoved(entryQuery)) {
    const refetch = (): Promise<unknown> => Promise.all([entryQuery.refetch(), reviewsQuery.refetch(), onRefresh?.()]);
    return (
      <ScrollScreen header={<Header />}>
        <QueryFallback query={{ ...entryQuery, refetch }} skeleton={<EntrySkeleton />} />
      </ScrollScreen>
    );
  }
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      {renderSecondaryAction?.(entry)}
      <RateButton entry={entry} />
    </View>
  );
  return (
    <Screen
      header={<EntryHeader entry={entry} showsName={isTitleScrolledAway} />}
      footer={footer}
      savedAt={entryQuery.dataUpdatedAt}
    >
      <ReviewList
        entry={entry}
        query={reviewsQuery}
        filters={filters}
        onChangeFilters={setFilters}
        summary={renderSummary(entry)}
        onScroll={({ nativeEvent }) => setIsTitleScrolledAway(nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        onRefresh={() => Promise.all([entryQuery.refetch(), onRefresh?.()])}
      />
    </Screen>
  );
}

function RateButton({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  return (
    <Button
      label={t('ratings.rate')}
      icon="star"
      className="grow"
      isDisabled={isReadOnly || entry.status === 'rejected'}
      onPress={() => openReviewForm(entry)}
    />
  );
}
