import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListings } from '../../hooks/market/useListings';
import { useUser } from '../../stores/session';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ListingRow } from './ListingRow';

const SHOWN_COUNT = 4;

/** The newest books at the user's university, from the same query as the Market tab. */
export function RecentListingsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListings({ universityId: useUser()?.universityId ?? undefined });
  const listings = query.data?.filter((listing) => listing.status !== 'sold').slice(0, SHOWN_COUNT);

  function renderContent(): ReactElement | ReactElement[] {
    if (listings?.length) return listings.map((listing) => <ListingRow key={listing.id} listing={listing} />);
    if (listings) return <Text tone="muted">{t('market.empty')}</Text>;
    if (query.isFetching) return <RowsSkeleton rowCount={SHOWN_COUNT} />;
    if (query.isPaused) return <Text tone="muted">{t('common.offlineHint')}</Text>;
    return (
      <Notice icon="alert-circle" tone="danger" message={t('common.errorTitle')}>
        <Button variant="link" label={t('common.retry')} onPress={query.refetch} />
      </Notice>
    );
  }

  return (
    <Card>
      <SectionHeader
        title={t('market.recent')}
        action={
          <Button
            variant="link"
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Market' })}
          />
        }
      />
      {renderContent()}
    </Card>
  );
}
