import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useStartChat } from '../../hooks/chat/useChats';
import { runAsStudent } from '../../services/account/access';
import { showError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';

export function MessageSellerButton({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatStart = useStartChat();
  const isReadOnly = useIsReadOnly();

  // A promise, not a mutate callback: sign-in resets the listing's query, which remounts this button.
  async function openChat(): Promise<void> {
    const { id } = await chatStart.mutateAsync(listing.id);
    if (navigation.isFocused()) navigation.navigate('Chat', { id });
  }

  const isSold = listing.status === 'sold';
  return (
    <Button
      icon={isSold ? undefined : 'chatbubble'}
      label={t(isSold ? 'market.statuses.sold' : 'market.listing.messageSeller')}
      isDisabled={isReadOnly || isSold}
      isLoading={chatStart.isPending}
      onPress={() => runAsStudent(() => void openChat().catch(showError))}
    />
  );
}
