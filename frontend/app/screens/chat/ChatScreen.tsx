import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChatComposer } from '../../../components/chat/ChatComposer';
import { ChatHeader } from '../../../components/chat/ChatHeader';
import { MessageList } from '../../../components/chat/MessageList';
import { ThreadFallback } from '../../../components/chat/ThreadFallback';
import { Header } from '../../../components/ui/Header';
import { isRemoved } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { useChat } from '../../../hooks/chat/useChats';
import { useReadReceipt } from '../../../hooks/chat/useReadReceipt';
import { useThread } from '../../../hooks/chat/useThread';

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
        <ThreadFallback query={chatQuery} />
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
        <ThreadFallback query={thread.query} />
      )}
    </Screen>
  );
}
