import { buildMessage } from '../../tests/marketData';
import { buildMessageRows } from './rows';

const READER = { viewerId: 'user-1', peerReadSequence: 0 };
const UNSENT = { clientMessageId: 'client-1', chatId: 'chat-1', text: 'Hello', createdAt: '2027-01-09T09:00:00Z' };
const CONFIRMED = buildMessage(1, { senderId: 'user-1', clientMessageId: 'client-1' });

test('a message keeps its list key when the server confirms it', () => {
  const [unsentRow] = buildMessageRows([], [UNSENT], READER);
  const [confirmedRow] = buildMessageRows([CONFIRMED], [], READER);

  expect(confirmedRow?.listKey).toBe(unsentRow?.listKey);
});

test('a confirmed message that is still in the outbox has one row', () => {
  expect(buildMessageRows([CONFIRMED], [UNSENT], READER)).toMatchObject([{ state: 'sent' }]);
});
