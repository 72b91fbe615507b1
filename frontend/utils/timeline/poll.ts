import { differenceInMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

export type PollResults = { voteCount: number; percents: number[] };

/** Returns undefined while the counts are withheld. Equal counts get equal percents, so the sum can miss 100. */
export function calculatePollResults(options: { votes: number | null }[]): PollResults | undefined {
  const counts = options.flatMap(({ votes }) => votes ?? []);
  if (counts.length === 0) return undefined;
  const voteCount = counts.reduce((sum, count) => sum + count);
  return { voteCount, percents: counts.map((count) => (voteCount === 0 ? 0 : Math.round((100 * count) / voteCount))) };
}

export type TimeLeft = { unit: 'Minutes' | 'Hours' | 'Days'; count: number };

export function getTimeLeft(closesAt: string, now: number): TimeLeft {
  const minutes = differenceInMinutes(closesAt, now, { roundingMethod: 'ceil' });
  if (minutes < minutesInHour) return { unit: 'Minutes', count: Math.max(1, minutes) };
  const hours = Math.round(minutes / minutesInHour);
  if (hours * minutesInHour < minutesInDay) return { unit: 'Hours', count: hours };
  return { unit: 'Days', count: Math.round(minutes / minutesInDay) };
}
