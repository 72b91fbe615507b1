import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListings } from '../../hooks/market/useListings';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { ListingRow } from './ListingRow';

const COLLAPSED_COUNT = 3;

/** The books on sale for a course. It draws nothing when there are none. */
export function CourseBooks({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: listings, hasNextPage, fetchNextPage, isFetchingNextPage } = useListings({ courseId });
  if (!listings?.length) return null;

  const hasMore = isExpanded ? hasNextPage : listings.length > COLLAPSED_COUNT;
  return (
    <Card>
      <SectionHeader title={t('market.courseBooks')} />
      {listings.slice(0, isExpanded ? undefined : COLLAPSED_COUNT).map((listing) => (
        <ListingRow key={listing.id} listing={listing} />
      ))}
      {hasMore && (
        <Button
          variant="link"
          label={t('market.showMore')}
          isLoading={isFetchingNextPage}
          onPress={isExpanded ? fetchNextPage : () => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
