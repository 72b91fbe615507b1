/** The seasons of one calendar year, each with the zero-based month in which it starts. */
const SEASON_START_MONTHS = { winter: 0, spring: 0, summer: 5, fall: 7 };
const OFFERED_YEAR_COUNT = 7;

type Season = keyof typeof SEASON_START_MONTHS;

/** Returns the terms that have started, such as `2026-fall`, newest first. */
export function listRecentTerms(now: Date): string[] {
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => now.getFullYear() - index);
  return years.flatMap((year) =>
    Object.entries(SEASON_START_MONTHS)
      .filter(([, startMonth]) => new Date(year, startMonth) <= now)
      .map(([season]) => `${year}-${season}`)
      .reverse(),
  );
}

export function parseTerm(term: string): { year: string; season: Season } {
  const [year, season] = term.split('-') as [string, Season];
  return { year, season };
}
