import fc from 'fast-check';
import { buildMessage } from '../../tests/marketData';
import { buildMessageRows } from './rows';
import { findGapStart, mergeMessages } from './thread';

const SEEDED = { seed: 1 };
const HISTORY = Array.from({ length: 30 }, (_, index) => buildMessage(index + 1));
const READER = { viewerId: 'user-1', peerReadSequence: 1 };

test('any loss, repetition and reordering of events converges on the history', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...HISTORY), { maxLength: 60 }), (events) => {
      let messages = events.reduce((merged, event) => mergeMessages(merged, [event]), HISTORY.slice(0, 0));
      const getGapStart = () => findGapStart({ messages, olderPage: null }, HISTORY.length);

      for (let after = getGapStart(); after !== undefined; after = getGapStart()) {
        const startIndex = HISTORY.findIndex((message) => message.id === after) + 1;
        messages = mergeMessages(messages, HISTORY.slice(startIndex, startIndex + 3));
      }

      expect(messages).toEqual(HISTORY);
    }),
    SEEDED,
  );
});

test('older pages that are not loaded are no gap', () => {
  expect(findGapStart({ messages: HISTORY.slice(10), olderPage: 'token' }, HISTORY.length)).toBeUndefined();
});

test('an unsent message that the history already has is shown once', () => {
  const stored = buildMessage(1, { senderId: 'user-1', clientMessageId: 'local-1' });
  const unsent = { clientMessageId: 'local-1', chatId: 'chat-1', text: stored.text, createdAt: stored.sentAt };

  expect(buildMessageRows([stored], [unsent], READER).map((row) => row.state)).toEqual(['read']);
});

test('a new day starts a new group', () => {
  const messages = ['2027-01-09T23:58', '2027-01-09T23:59', '2027-01-10T00:01'].map((sentAt, index) =>
    buildMessage(index + 1, { sentAt }),
  );

  expect(buildMessageRows(messages, [], READER)).toMatchObject([
    { startsDay: true, endsGroup: false },
    { startsDay: false, endsGroup: true },
    { startsDay: true, endsGroup: true },
  ]);
});
