import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChats } from '../../hooks/chat/useChats';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { QueryFallback } from '../ui/QueryFallback';
import { Sheet } from '../ui/Sheet';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type BuyerSheetProps = { listingId: string; onChoose: (buyerId?: string) => void; onClose: () => void };

/** Asks the seller which of the listing's chats the buyer came from. */
export function BuyerSheet({ listingId, onChoose, onClose }: BuyerSheetProps): ReactElement {
  const { t } = useTranslation();
  const chats = useChats(listingId);
  const buyers = chats.data?.flatMap(({ peer, lastMessage }) => (peer ? [{ ...peer, lastMessage }] : []));
  return (
    <Sheet title={t('market.sale.title')} subtitle={t('market.sale.subtitle')} onClose={onClose}>
      {!buyers && <QueryFallback query={chats} skeleton={<RowsSkeleton rowCount={2} />} />}
      {buyers?.length === 0 && <Text tone="muted">{t('market.sale.noBuyers')}</Text>}
      {buyers?.map(({ id, displayName, lastMessage }) => (
        <Touchable
          key={id}
          aria-label={displayName}
          onPress={() => onChoose(id)}
          className="flex-row items-center gap-3"
        >
          <Avatar name={displayName} size={44} />
          <View className="flex-1">
            <Text variant="label">{displayName}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {lastMessage?.text}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Touchable>
      ))}
      {chats.hasNextPage && (
        <Button
          variant="link"
          label={t('market.showMore')}
          isLoading={chats.isFetchingNextPage}
          onPress={chats.fetchNextPage}
        />
      )}
      <Button variant="secondary" label={t('market.sale.otherBuyer')} onPress={() => onChoose()} />
    </Sheet>
  );
}
