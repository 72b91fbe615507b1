import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingGrid } from '../../../components/market/ListingGrid';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useMyListings } from '../../../hooks/market/useListings';
import { useSellAction } from '../../../hooks/market/useSellAction';

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const listings = useMyListings();
  const sellAction = useSellAction();
  const action = { label: t('market.sellBook'), ...sellAction };
  return (
    <Screen isWide header={<Header title={t('market.mine.title')} />} savedAt={listings.dataUpdatedAt}>
      <View className="h-2" />
      <ListingGrid
        query={listings}
        empty={
          <EmptyState icon="book" title={t('market.mine.empty')} message={t('market.emptyHint')} action={action} />
        }
      />
      {Boolean(listings.data?.length) && <FloatingButton label={t('market.sell')} {...sellAction} />}
    </Screen>
  );
}
