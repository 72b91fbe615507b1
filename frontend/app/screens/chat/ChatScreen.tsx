import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatComposer } from '../../../components/chat/ChatComposer';
import { ChatHeader } from '../../../components/chat/ChatHeader';
import { MessageList } from '../../../components/chat/MessageList';
import { Header } from '../../../components/ui/Header';
import { isRemoved, QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { useChat } from '../../../hooks/chat/useChats';
import { useReadReceipt } from '../../../hooks/chat/useReadReceipt';
import { useThread } from '../../../hooks/chat/useThread';

const skeleton = (
  <View className="flex-1 justify-end">
    <Skeleton className="gap-3 p-5">
      <SkeletonBlock className="h-11 w-3/5 self-end rounded-[20px]" />
      <SkeletonBlock className="h-16 w-4/6 rounded-[20px]" />
      <SkeletonBlock className="h-11 w-2/5 self-end rounded-[20px]" />
      <SkeletonBlock className="h-11 w-1/2 rounded-[20px]" />
    </Skeleton>
  </View>
);

export function ChatScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  // A notification about another chat replaces params.id, and the draft must not move with it.
  return <Conversation key={params.id} chatId={params.id} />;
}

function Conversation({ chatId }: { chatId: string }): ReactElement {
  const chatQuery = useChat(chatId);
  const thread = useThread(chatId);
  const chat = chatQuery.data;
  const messages = thread.query.data?.messages;
  useReadReceipt(chat, thread.isComplete && messages ? messages : []);

  if (!chat || isRemoved(chatQuery)) {
    return (
      <Screen header={<Header />}>
        <QueryFallback query={chatQuery} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ChatHeader chat={chat} />}
      footer={<ChatComposer chat={chat} isThreadLoaded={messages !== undefined} />}
      savedAt={thread.query.dataUpdatedAt}
    >
      {messages ? (
        <MessageList chat={chat} messages={messages} thread={thread} />
      ) : (
        <QueryFallback query={thread.query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
