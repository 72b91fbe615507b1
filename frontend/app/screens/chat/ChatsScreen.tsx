import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRow } from '../../../components/chat/ChatRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { useChats } from '../../../hooks/chat/useChats';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chats = useChats();
  const browseAction = {
    label: t('chat.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
  };
  return (
    <Screen header={<Header title={t('chat.title')} />} savedAt={chats.dataUpdatedAt}>
      <PagedList
        query={chats}
        keyExtractor={(chat) => chat.id}
        renderItem={({ item }) => <ChatRow chat={item} />}
        empty={
          <EmptyState icon="chatbubbles" title={t('chat.empty')} message={t('chat.emptyHint')} action={browseAction} />
        }
      />
    </Screen>
  );
}
