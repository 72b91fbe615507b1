import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteListing } from '../../hooks/market/listingWrites';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { confirmBlock } from '../../services/moderation/blocks';
import { openReportSheet } from '../../services/moderation/report';
import { shareLink } from '../../services/shareLink';
import { askConfirmation, type MenuAction, showMenu } from '../../stores/overlays';
import { IconButton } from '../ui/IconButton';

/** The header actions of a listing: share, then edit and delete for its seller, or report and block. */
export function ListingMenu({ listing, isOwn }: { listing: Schemas['Listing']; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, seller } = listing;
  const deletion = useDeleteListing(id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('market.listing.deleteTitle'),
      message: t('market.listing.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => navigation.isFocused() && navigation.goBack() });
  }

  const sellerActions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: 'pencil',
      onPress: () => runAsStudent(() => navigation.navigate('EditListing', { id })),
    },
    { label: t('common.delete'), icon: 'trash', isDestructive: true, onPress: () => runAsStudent(confirmDeletion) },
  ];
  const buyerActions: MenuAction[] = [
    {
      label: t('market.listing.report'),
      icon: 'flag',
      onPress: () => openReportSheet({ targetType: 'listing', targetId: id, author: seller }),
    },
    { label: t('market.listing.blockSeller'), icon: 'ban', isDestructive: true, onPress: () => confirmBlock(seller) },
  ];

  return (
    <>
      <IconButton icon="share-outline" label={t('common.share')} onPress={() => shareLink(title, `listings/${id}`)} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu({ title, actions: isOwn ? sellerActions : buyerActions })}
      />
    </>
  );
}
