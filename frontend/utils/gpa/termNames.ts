import { toAsciiDigits } from '../text';

const SEASON_AND_YEAR = /^(\D+?)\s*(\d{4})$/;
const JULY = 6;

export type SeasonNames = { fall: string; spring: string };

/** Returns the semester after `previousName`, or the current one for a first term. Null for another naming scheme. */
export function suggestTermName(previousName: string | undefined, seasons: SeasonNames, now: Date): string | null {
  if (previousName === undefined) {
    return `${now.getMonth() >= JULY ? seasons.fall : seasons.spring} ${now.getFullYear()}`;
  }
  const [, season = '', year] = SEASON_AND_YEAR.exec(toAsciiDigits(previousName)) ?? [];
  if (season.toLowerCase() === seasons.fall.toLowerCase()) return `${seasons.spring} ${Number(year) + 1}`;
  if (season.toLowerCase() === seasons.spring.toLowerCase()) return `${seasons.fall} ${year}`;
  return null;
}

/** Returns distinct axis labels: "F24" for "Fall 2024", or the term's number when a name has another form. */
export function abbreviateTermNames(names: string[]): string[] {
  const matches = names.map((name) => SEASON_AND_YEAR.exec(toAsciiDigits(name)));
  if (matches.every((match) => match !== null)) {
    for (const letterCount of [1, 2]) {
      const labels = matches.map(
        ([, season = '', year = '']) => [...season].slice(0, letterCount).join('') + year.slice(2),
      );
      if (new Set(labels).size === labels.length) return labels;
    }
  }
  return names.map((_, index) => String(index + 1));
}
