import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge, formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { outbox$ } from '../../stores/chat/outbox';
import { useUser } from '../../stores/session';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const ChatRow = memo(function ChatRow({ chat }: { chat: Schemas['Chat'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const { id, peer, listing, lastMessage, unreadCount } = chat;
  const hasFailure = useSelector(() => outbox$.get().some((message) => message.chatId === id && message.errorCode));
  const name = peer?.displayName ?? t('chat.deletedUser');
  const subject = joinDetails(t(chat.buyerId === userId ? 'chat.buying' : 'chat.selling'), listing?.title);
  const isUnread = unreadCount > 0;

  function getPreview(): string {
    if (hasFailure) return t('chat.states.failed');
    if (!lastMessage) return t('chat.noMessages');
    if (lastMessage.status === 'hidden') return t('chat.hiddenMessage');
    return lastMessage.senderId === userId ? t('chat.ownPreview', { text: lastMessage.text }) : lastMessage.text;
  }

  const label = [name, subject, getPreview()].join(', ');
  return (
    <Touchable
      aria-label={isUnread ? t('common.labelWithUnread', { label, unreadCount }) : label}
      onPress={() => navigation.navigate('Chat', { id })}
      className="flex-row items-center gap-3 border-b border-outline py-3"
    >
      <Avatar name={peer?.displayName ?? ''} size={52} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="small" tone={isUnread ? 'link' : 'muted'}>
            {formatAge(chat.lastMessageAt)}
          </Text>
        </View>
        <Text variant="caption" tone="link" numberOfLines={1}>
          {subject}
        </Text>
        <View className="flex-row items-center gap-2">
          {hasFailure && <Icon name="alert-circle" size={16} tone="danger" />}
          <Text
            variant="caption"
            tone={isUnread ? 'foreground' : 'muted'}
            weight={isUnread ? 'semibold' : 'regular'}
            numberOfLines={1}
            className="flex-1"
          >
            {getPreview()}
          </Text>
          {isUnread && (
            <View className="min-w-5 rounded-full bg-accent px-1.5 py-px">
              <Text variant="small" weight="bold" tone="onAccent" align="center">
                {formatCount(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});
