import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingDetails } from '../../../components/market/ListingDetails';
import { ListingMenu } from '../../../components/market/ListingMenu';
import { MessageSellerButton } from '../../../components/market/MessageSellerButton';
import { SellerActions } from '../../../components/market/SellerActions';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { isRemoved, QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { useListing } from '../../../hooks/market/useListings';
import { useUser } from '../../../stores/session';

const skeleton = (
  <Skeleton>
    <SkeletonBlock className="h-64 rounded-card" />
    <SkeletonBlock className="h-7 w-1/3 rounded-full" />
    <SkeletonBlock className="h-4 w-3/5 rounded-full" />
    <SkeletonBlock className="h-20 rounded-card" />
  </Skeleton>
);

export function ListingScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useListing(route.params.id);
  const refreshControl = useRefreshControl(query.refetch);
  const userId = useUser()?.id;
  const listing = query.data;

  if (!listing || isRemoved(query)) {
    return (
      <ScrollScreen header={<Header />}>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollScreen>
    );
  }
  const isOwn = listing.sellerId === userId;
  const isHidden = listing.status === 'hidden';
  const Actions = isOwn ? SellerActions : MessageSellerButton;
  return (
    <ScrollScreen
      header={<Header actions={<ListingMenu listing={listing} isOwn={isOwn} />} />}
      footer={!isHidden && <Actions listing={listing} />}
      refreshControl={refreshControl}
      savedAt={query.dataUpdatedAt}
    >
      {isHidden && (
        <Notice
          icon="eye-off"
          tone="danger"
          title={t('market.listing.hiddenTitle')}
          message={t('market.listing.hiddenMessage')}
        />
      )}
      <ListingDetails listing={listing} />
    </ScrollScreen>
  );
}
