import { outbox$ } from '../../stores/chat/outbox';
import { CONFIRMATION_TIMEOUT_MS, sendMessage } from './sender';

afterEach(() => jest.useRealTimers());

test('a message with no confirmation fails after the timeout and stays in the outbox', () => {
  jest.useFakeTimers();
  sendMessage('chat-1', 'Hello');

  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  expect(outbox$.peek()).toMatchObject([{ text: 'Hello', errorCode: 'network' }]);
});
