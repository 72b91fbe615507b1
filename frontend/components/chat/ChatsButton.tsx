import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../../hooks/chat/useChats';
import { runSignedIn } from '../../services/account/access';
import { IconButton } from '../ui/IconButton';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('chat.title')}
      badgeCount={useUnreadMessageCount()}
      onPress={() => runSignedIn(() => navigation.navigate('Chats'))}
    />
  );
}
