import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useSetListingStatus } from '../../hooks/market/listingWrites';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';
import { BuyerSheet } from './BuyerSheet';

/** The footer of the user's own listing. */
export function SellerActions({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const [isChoosingBuyer, setIsChoosingBuyer] = useState(false);
  const statusChange = useSetListingStatus(listing.id);
  const isReadOnly = useIsReadOnly();
  const isSelling = statusChange.isPending && statusChange.variables.status === 'sold';
  const isToggling = statusChange.isPending && !isSelling;
  const isActive = listing.status === 'active';

  function markSold(buyerId?: string): void {
    setIsChoosingBuyer(false);
    statusChange.mutate({ status: 'sold', buyerId });
  }

  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t(isActive ? 'market.listing.markReserved' : 'market.listing.markAvailable')}
        isDisabled={isReadOnly || isSelling}
        isLoading={isToggling}
        onPress={() => statusChange.mutate({ status: isActive ? 'reserved' : 'active' })}
        className="shrink grow"
      />
      {listing.status !== 'sold' && (
        <Button
          label={t('market.listing.markSold')}
          isDisabled={isReadOnly || isToggling}
          isLoading={isSelling}
          onPress={() => setIsChoosingBuyer(true)}
          className="shrink grow"
        />
      )}
      {isChoosingBuyer && (
        <BuyerSheet listingId={listing.id} onChoose={markSold} onClose={() => setIsChoosingBuyer(false)} />
      )}
    </View>
  );
}
