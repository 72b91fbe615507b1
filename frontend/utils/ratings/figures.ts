export const MAX_SCORE = 5;
const MISSING_FIGURE = '—';

export function formatScore(score: number | null | undefined): string {
  return score?.toFixed(1) ?? MISSING_FIGURE;
}

export function formatPercent(percent: number | null | undefined): string {
  return typeof percent === 'number' ? `${Math.round(percent)}%` : MISSING_FIGURE;
}

export function sumCounts(items: { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}
