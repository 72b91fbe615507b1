import { ChatScreen } from './ChatScreen';
import { ChatsScreen } from './ChatsScreen';

export const chatRoutes = {
  Chats: { screen: ChatsScreen, linking: 'chats' },
  Chat: {
    screen: ChatScreen,
    linking: 'chats/:id',
    // A notification about another chat opens a new screen, so that a draft never moves between chats.
    getId: ({ params }: { params?: { id?: string } }) => params?.id,
  },
};
