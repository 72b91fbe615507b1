import { ChatScreen } from './ChatScreen';
import { ChatsScreen } from './ChatsScreen';

export const chatRoutes = {
  Chats: { screen: ChatsScreen, linking: 'chats' },
  Chat: { screen: ChatScreen, linking: 'chats/:id' },
};
