import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GAP_RETRY_INTERVAL_MS } from '../../../hooks/chat/useThread';
import { navigationRef } from '../../../services/navigation';
import { outbox$ } from '../../../stores/chat/outbox';
import { emitServerEvent, getSocket } from '../../../tests/fakeSocket';
import { buildChat, buildMessage } from '../../../tests/marketData';
import { buildUser, closeApp, getSentBodies, renderApp, server } from '../../../tests/renderApp';
import { recordRenderedTexts } from '../../../tests/renderedTexts';

const MESSAGES_PATH = '/chats/chat-1/messages';

async function openChat(chat = buildChat(), user = buildUser()) {
  server.onGet('/chats/chat-1').reply(200, chat);
  server.onGet(MESSAGES_PATH).reply(({ params }) => {
    const items = params.after === 'message-1' ? [buildMessage(2), buildMessage(3)] : [buildMessage(1)];
    return [200, { items, nextPage: null }];
  });
  await renderApp('Chat', { params: { id: 'chat-1' }, user });
  await screen.findByText('Message 1');
}

function listSends() {
  return getSocket().sentFrames.flatMap(({ event, data }) =>
    event === 'chat:send' ? [data as { clientMessageId: string }] : [],
  );
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return listSends().at(-1)?.clientMessageId;
}

/** The list is inverted, so its first row is the newest. */
function listShownMessages() {
  return screen
    .getAllByText(/^Message \d/)
    .map((text) => text.props.children)
    .reverse();
}

test('a message goes from sending to sent to read, and is shown once', async () => {
  await openChat();

  const clientMessageId = sendText('Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  emitServerEvent('message:new', buildMessage(2, { senderId: 'user-1', text: 'Hello', clientMessageId }));
  expect(await screen.findByText(/· Sent/)).toBeOnTheScreen();
  emitServerEvent('chat:read', { chatId: 'chat-1', readerId: 'seller-1', sequence: 2 });

  expect(await screen.findByText(/· Read/)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a keystroke re-renders no message', async () => {
  await openChat();
  const listRenderedTexts = recordRenderedTexts();

  fireEvent.changeText(screen.getByLabelText('Message'), 'H');

  await screen.findByDisplayValue('H');
  expect(listRenderedTexts()).not.toContain('Message 1');
});

test('a rejected message is retried under the same clientMessageId', async () => {
  await openChat();
  const clientMessageId = sendText('Hello');
  emitServerEvent('error', { code: 'rate_limited', clientMessageId });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(listSends()).toMatchObject([{ clientMessageId }, { clientMessageId }]);
});

test('an unsent message is resent after a restart', async () => {
  await openChat();
  const clientMessageId = sendText('Hello');

  closeApp();
  await openChat();

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  await waitFor(() => expect(listSends()).toContainEqual({ chatId: 'chat-1', text: 'Hello', clientMessageId }));
});

test('another account does not send the unsent message', async () => {
  await openChat();
  sendText('Hello');

  closeApp();
  await openChat(buildChat(), buildUser({ id: 'user-2' }));

  expect(listSends()).toEqual([]);
});

test('messages missed during a disconnect are fetched with after', async () => {
  await openChat();

  emitServerEvent('chat:joined', { chatId: 'chat-1', lastSequence: 3 });

  await waitFor(() => expect(listShownMessages()).toEqual(['Message 1', 'Message 2', 'Message 3']));
});

test('an event that skips a sequence fetches the missing message', async () => {
  await openChat();

  emitServerEvent('message:new', buildMessage(3));

  await waitFor(() => expect(listShownMessages()).toEqual(['Message 1', 'Message 2', 'Message 3']));
});

test('a missing message is fetched again after a failed request', async () => {
  await openChat();
  const gapReplies: [number, object?][] = [[500], [200, { items: [buildMessage(2)], nextPage: null }]];
  server.onGet(MESSAGES_PATH).reply(() => gapReplies.shift()!);

  emitServerEvent('message:new', buildMessage(3));

  expect(await screen.findByText('Message 2', {}, { timeout: 5 * GAP_RETRY_INTERVAL_MS })).toBeOnTheScreen();
});

test('a message that the history confirms leaves the outbox', async () => {
  await openChat();
  const stored = buildMessage(2, { senderId: 'user-1', text: 'Hello', clientMessageId: sendText('Hello') });
  server.onGet(MESSAGES_PATH).reply(200, { items: [stored], nextPage: null });

  emitServerEvent('chat:joined', { chatId: 'chat-1', lastSequence: 2 });

  await screen.findByText(/· Sent/);
  expect(outbox$.peek()).toEqual([]);
});

test('the input is disabled while the history is missing', async () => {
  server.onGet('/chats/chat-1').reply(200, buildChat());
  server.onGet(MESSAGES_PATH).networkError();

  await renderApp('Chat', { params: { id: 'chat-1' }, user: buildUser() });

  expect(await screen.findByLabelText('Message')).toBeDisabled();
});

test('a draft does not move to the chat that a notification opens', async () => {
  server.onGet('/chats/chat-2').reply(200, buildChat({ id: 'chat-2' }));
  server.onGet('/chats/chat-2/messages').reply(200, { items: [], nextPage: null });
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

  act(() => navigationRef.navigate('Chat', { id: 'chat-2' }));

  await screen.findByText('No messages yet');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('the messages on screen are marked read', async () => {
  await openChat();

  await waitFor(() => expect(getSentBodies('put', '/chats/chat-1/read')).toEqual([{ sequence: 1 }]));
});

test('a chat with a deleted account has no input', async () => {
  await openChat(buildChat({ peer: undefined, listing: undefined, sellerId: null, canSend: false }));

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the buyer of a sale rates the seller', async () => {
  server.onPost('/chats/chat-1/rating').reply(200, buildChat({ hasSale: true, saleRating: 4 }));
  await openChat(buildChat({ hasSale: true }));

  fireEvent.press(screen.getByTestId('star-4'));
  fireEvent.press(screen.getByRole('button', { name: 'Rate seller' }));

  expect(await screen.findByText('You rated this sale 4 out of 5')).toBeOnTheScreen();
  expect(getSentBodies('post', '/chats/chat-1/rating')).toEqual([{ rating: 4 }]);
});
