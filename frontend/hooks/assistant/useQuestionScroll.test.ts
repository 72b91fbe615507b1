import type { FlashListRef } from '@shopify/flash-list';
import { renderHook } from '@testing-library/react-native';
import type { Turn } from './queries';
import { useQuestionScroll } from './useQuestionScroll';

const buildTurn = (id: string, role: Turn['role']): Turn => ({ id, role, text: id, createdAt: '' });
const history = [buildTurn('question-1', 'user'), buildTurn('reply-1', 'assistant')];
const question = buildTurn('question-2', 'user');
const waitingState = { rows: [...history, question, buildTurn('pending', 'assistant')], isWaiting: true };

/** Shows the history and then each state, and returns the indexes that the list scrolled to. */
function listScrolledIndexes(...states: { rows: Turn[]; isWaiting: boolean }[]) {
  const scrollToIndex = jest.fn();
  const listRef = { current: { scrollToIndex } as unknown as FlashListRef<Turn> };
  const { rerender } = renderHook(
    ({ rows, isWaiting }: typeof waitingState) => useQuestionScroll(listRef, rows, isWaiting),
    {
      initialProps: { rows: history, isWaiting: false },
    },
  );
  states.forEach((state) => rerender(state));
  return scrollToIndex.mock.calls.map(([{ index }]) => index);
}

test('a question and its reply each scroll to the question', () => {
  const answeredState = { rows: [...history, question, buildTurn('reply-2', 'assistant')], isWaiting: false };

  expect(listScrolledIndexes(waitingState, answeredState)).toEqual([2, 2]);
});

test('a refused question does not scroll when it leaves the list', () => {
  expect(listScrolledIndexes(waitingState, { rows: history, isWaiting: false })).toEqual([2]);
});

test('older turns do not scroll', () => {
  const olderTurns = [buildTurn('question-0', 'user'), buildTurn('reply-0', 'assistant')];

  expect(listScrolledIndexes({ rows: [...olderTurns, ...history], isWaiting: false })).toEqual([]);
});
