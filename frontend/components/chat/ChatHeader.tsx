import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetListingStatus } from '../../hooks/market/listingWrites';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { confirmBlock } from '../../services/moderation/blocks';
import { openReportSheet } from '../../services/moderation/report';
import { type MenuAction, showMenu } from '../../stores/overlays';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { ListingRow } from '../market/ListingRow';
import { SellerRating } from '../market/SellerRating';
import { Avatar } from '../ui/Avatar';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Chat = Schemas['Chat'];

function ChatMenu({ chat, peer }: { chat: Chat; peer: Schemas['Seller'] }): ReactElement {
  const { t } = useTranslation();
  const statusChange = useSetListingStatus(chat.listingId ?? '');
  const name = peer.displayName;
  const isForSale = chat.listing?.status === 'active' || chat.listing?.status === 'reserved';

  const markSold: MenuAction = {
    label: t('chat.markSoldTo', { name }),
    icon: 'checkmark-circle',
    onPress: () => runAsStudent(() => statusChange.mutate({ status: 'sold', buyerId: peer.id })),
  };
  const report: MenuAction = {
    label: t('chat.reportUser', { name }),
    icon: 'flag',
    onPress: () => openReportSheet({ targetType: 'user', targetId: peer.id, author: peer }),
  };
  const block: MenuAction = {
    label: t('chat.blockUser', { name }),
    icon: 'ban',
    isDestructive: true,
    onPress: () => confirmBlock(peer),
  };
  const actions = [
    ...(isForSale && peer.id === chat.buyerId ? [markSold] : []),
    report,
    ...(chat.isPeerBlocked ? [] : [block]),
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      variant="plain"
      onPress={() => showMenu({ title: name, actions })}
    />
  );
}

/** The other member, and the listing that the chat is about. */
export function ChatHeader({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { peer, listing } = chat;
  return (
    <>
      <Header actions={peer && <ChatMenu chat={chat} peer={peer} />}>
        <View className="flex-row items-center gap-3 ps-1">
          <Avatar name={peer?.displayName ?? ''} />
          <View className="flex-1">
            <Text variant="label" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {peer?.displayName ?? t('chat.deletedUser')}
            </Text>
            {peer?.id === chat.sellerId && <SellerRating seller={peer} />}
          </View>
        </View>
      </Header>
      <View className="px-5 pb-1">
        {listing ? (
          <ListingRow listing={listing} className="rounded-3xl border border-outline px-4 py-2.5" />
        ) : (
          <Notice icon="book" tone="muted" message={t('chat.listingRemoved')} />
        )}
      </View>
    </>
  );
}
