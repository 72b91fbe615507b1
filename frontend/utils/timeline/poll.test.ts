import { buildOptions } from '../../tests/buildPost';
import { calculatePollResults, getTimeLeft } from './poll';

test('withheld counts give no results', () => {
  expect(calculatePollResults(buildOptions(null, null))).toBeUndefined();
});

test('a poll without votes has 0% for each option', () => {
  expect(calculatePollResults(buildOptions(0, 0))).toEqual({ voteCount: 0, percents: [0, 0] });
});

test('tied options get the same percent', () => {
  expect(calculatePollResults(buildOptions(1, 1, 1))?.percents).toEqual([33, 33, 33]);
});

test.each([
  [-5, 1, 'Minutes'],
  [59, 59, 'Minutes'],
  [60, 1, 'Hours'],
  [24 * 60 - 1, 1, 'Days'],
  [14 * 24 * 60 - 1, 14, 'Days'],
])('%i minutes before the close reads as %i %s', (minutes, count, unit) => {
  expect(getTimeLeft(new Date(minutes * 60_000).toISOString(), 0)).toEqual({ unit, count });
});
