import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/timeline/useAge';
import { formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { outbox$ } from '../../stores/chat/outbox';
import { useUser } from '../../stores/session';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text, type TextProps } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type PrefixedText = { prefix?: string; text: string };

/** The text is its own element, so that it keeps its direction and loses its end, whatever the prefix's script. */
function PrefixedLine({ prefix, text, ...style }: PrefixedText & Pick<TextProps, 'tone' | 'weight'>): ReactElement {
  return (
    <View className="flex-row gap-1">
      {prefix ? (
        <Text variant="caption" className="shrink-0" {...style}>
          {prefix}
        </Text>
      ) : null}
      <Text variant="caption" align="content" numberOfLines={1} className="shrink" {...style}>
        {text}
      </Text>
    </View>
  );
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: Schemas['Chat'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const { id, peer, listing, lastMessage, unreadCount } = chat;
  const hasFailure = useSelector(() => outbox$.get().some((message) => message.chatId === id && message.errorCode));
  const age = useAge(chat.lastMessageAt);
  const name = peer?.displayName ?? t('chat.deletedUser');
  const role = t(chat.buyerId === userId ? 'chat.buying' : 'chat.selling');
  const isUnread = unreadCount > 0;

  function getPreview(): PrefixedText {
    if (hasFailure) return { text: t('chat.states.failed') };
    if (!lastMessage) return { text: t('chat.noMessages') };
    if (lastMessage.status === 'hidden') return { text: t('chat.hiddenMessage') };
    return { prefix: lastMessage.senderId === userId ? t('chat.ownPrefix') : undefined, text: lastMessage.text };
  }

  const preview = getPreview();
  const spokenPreview = [preview.prefix, preview.text].filter(Boolean).join(' ');
  const label = [name, joinDetails(role, listing?.title), spokenPreview].join(', ');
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
            {age}
          </Text>
        </View>
        <PrefixedLine {...(listing ? { prefix: `${role} ·`, text: listing.title } : { text: role })} tone="link" />
        <View className="flex-row items-center gap-2">
          {hasFailure && <Icon name="alert-circle" size={16} tone="danger" />}
          <View className="flex-1">
            <PrefixedLine
              {...preview}
              tone={isUnread ? 'foreground' : 'muted'}
              weight={isUnread ? 'semibold' : 'regular'}
            />
          </View>
          {isUnread && (
            <View className="min-w-5 rounded-full bg-accent px-1.5 py-px">
              <Text
                variant="small"
                weight="bold"
                tone="onAccent"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatCount(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});
