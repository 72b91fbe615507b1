import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import type { LiveThread } from '../../hooks/chat/useThread';
import { useInsertedKeys } from '../../hooks/useInsertedKeys';
import type { Schemas } from '../../services/api/types';
import { useUnsentMessages } from '../../stores/chat/outbox';
import { useUser } from '../../stores/session';
import { insertionAnimation } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { buildMessageRows, type MessageRow } from '../../utils/chat/rows';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { MessageBubble } from './MessageBubble';
import { SaleCard } from './SaleCard';

type MessageListProps = { chat: Schemas['Chat']; messages: Schemas['Message'][]; thread: LiveThread };

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20 };
/** Within this distance of the newest message, the list follows new ones; further up, it keeps its position. */
const FOLLOW_NEW_MESSAGES = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function ThreadStart({ thread: { query, olderStatus, loadOlder } }: { thread: LiveThread }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (olderStatus === 'pending')
    return <ActivityIndicator color={colors.link} aria-label={t('common.loading')} className="py-4" />;
  if (query.data?.olderPage) return <Button variant="link" label={t('chat.showOlder')} onPress={loadOlder} />;
  return (
    <Text variant="caption" tone="muted" align="center" className="py-2">
      {t('market.listing.handover')}
    </Text>
  );
}

/** The thread, inverted so that it opens at the newest message and stays there when the keyboard opens. */
export function MessageList({ chat, messages, thread }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<MessageRow>>(null);
  const viewerId = useUser()?.id ?? '';
  const unsent = useUnsentMessages(chat.id);
  const { peerReadSequence, peer } = chat;
  const rows = useMemo(
    () => buildMessageRows(messages, unsent, { viewerId, peerReadSequence }).reverse(),
    [messages, unsent, viewerId, peerReadSequence],
  );
  const insertedKeys = useInsertedKeys(rows.map((row) => row.listKey));

  const newestUnsentId = unsent.at(-1)?.clientMessageId;
  useEffect(() => {
    if (newestUnsentId) list.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  if (rows.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={CONTENT_STYLE}>
        <ThreadStart thread={thread} />
        <EmptyState
          icon="chatbubbles"
          title={t('chat.noMessages')}
          message={chat.canSend ? t('chat.startHint') : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      keyExtractor={(row) => row.listKey}
      renderItem={({ item }) => (
        <Animated.View style={insertedKeys.includes(item.listKey) && insertionAnimation}>
          <MessageBubble {...item} peer={peer} />
        </Animated.View>
      )}
      initialNumToRender={20}
      onEndReached={thread.olderStatus === 'error' ? undefined : thread.loadOlder}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={<SaleCard chat={chat} />}
      ListFooterComponent={<ThreadStart thread={thread} />}
      ListFooterComponentStyle={{ flexGrow: 1 }}
    />
  );
}
