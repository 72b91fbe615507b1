import { ChatsScreen } from './ChatsScreen';
import { ChatScreen } from './ChatScreen';

export const chatRoutes = {
  Chats: { screen: ChatsScreen, linking: 'chats' },
  Chat: { screen: ChatScreen, linking: 'chats/:id' },
};
