import fc from 'fast-check';
import { buildOptions, buildPoll, buildPost } from '../../tests/buildPost';
import { applyLike, applyVote, mergePollState } from './reactions';

test('liking a liked post keeps its count', () => {
  expect(applyLike(buildPost({ isLiked: true, likeCount: 3 }), true).likeCount).toBe(3);
});

test('any sequence of vote changes leaves one vote, on the last option', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), { minLength: 1 }), (optionIndexes) => {
      const poll = optionIndexes.reduce(applyVote, buildPoll({ pollOptions: buildOptions(0, 0, 0) }));
      const expectedCounts = [0, 1, 2].map((index) => Number(index === optionIndexes.at(-1)));
      expect(poll.pollOptions).toEqual(buildOptions(...expectedCounts));
    }),
    { seed: 1 },
  );
});

test('a first vote invents no counts', () => {
  expect(applyVote(buildPoll(), 1).pollOptions).toEqual(buildOptions(null, null, null));
});

test('updates in any order end with the newest counts', () => {
  const updates = [1, 2, 3, 4].map((count) => ({ pollOptions: buildOptions(count, 0), pollRevision: count }));
  fc.assert(
    fc.property(fc.shuffledSubarray(updates, { minLength: updates.length }), (shuffled) => {
      expect(shuffled.reduce(mergePollState, buildPoll()).pollOptions).toEqual(buildOptions(4, 0));
    }),
    { seed: 1 },
  );
});

test('a late update does not reopen a closed poll', () => {
  const closedPoll = buildPoll({ isPollClosed: true, pollRevision: 2 });

  expect(mergePollState(closedPoll, { pollRevision: 2, isPollClosed: false }).isPollClosed).toBe(true);
});
