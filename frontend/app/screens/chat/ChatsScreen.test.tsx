import { screen } from '@testing-library/react-native';
import { emitServerEvent } from '../../../tests/fakeSocket';
import { buildChat, buildMessage } from '../../../tests/marketData';
import { buildUser, renderApp, server } from '../../../tests/renderApp';

test('a new message updates the last message and the unread count', async () => {
  server.onGet('/chats').reply(200, { items: [], nextPage: null });
  await renderApp('Chats', { user: buildUser() });
  await screen.findByText('No chats yet');
  server
    .onGet('/chats')
    .reply(200, { items: [buildChat({ lastMessage: buildMessage(1), unreadCount: 1 })], nextPage: null });

  emitServerEvent('message:new', buildMessage(1));

  expect(await screen.findByRole('button', { name: /Omar K\..*Message 1, 1 unread/ })).toBeOnTheScreen();
});

test("the market's Chats button shows the unread total", async () => {
  server.onGet('/me/unread-messages').reply(200, { count: 2 });

  await renderApp('Market', { user: buildUser() });

  expect(await screen.findByRole('button', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
});
