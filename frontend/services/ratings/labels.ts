import { getLocalizedName } from '../../locales/format';
import { ratings as english } from '../../locales/en/ratings';
import { i18n } from '../../locales/i18n';
import { formatPercent } from '../../utils/ratings/figures';
import { parseTerm } from '../../utils/reviews/terms';
import { joinDetails } from '../../utils/text';
import type { Schemas } from '../api/types';

export type NamedEntry = { name: string; nameAr?: string; code?: string } | { code: string; title: string };

/** Returns a name in the app's language, or a course's code and title. */
export function formatEntryName(entry: NamedEntry): string {
  return joinDetails(entry.code, 'title' in entry ? entry.title : getLocalizedName(entry));
}

/** Returns a name in the app's language, or a course's code. */
export function formatShortName(entry: NamedEntry): string {
  return 'title' in entry ? entry.code : getLocalizedName(entry);
}

/** Departments are free text. The common English ones are translated, and any other is shown as it is. */
export function formatDepartment(department: string): string {
  const key = department.toLowerCase().replaceAll(' ', '_');
  const isKnown = Object.hasOwn(english.departments, key);
  return isKnown ? i18n.t(`ratings.departments.${key as keyof typeof english.departments}`) : department;
}

/** "Fall 2026". */
export function formatTerm(term: string): string {
  const { season, year } = parseTerm(term);
  return `${i18n.t(`reviews.seasons.${season}`)} ${year}`;
}

/** "48 reviews · 92% would take again", or "No ratings yet". */
export function formatReviewSummary({
  reviewCount,
  takeAgainPct,
}: Pick<Schemas['EntrySummary'], 'reviewCount' | 'takeAgainPct'>): string {
  if (reviewCount === 0) return i18n.t('common.noRatings');
  return joinDetails(
    i18n.t('ratings.reviewCount', { count: reviewCount }),
    takeAgainPct !== null && i18n.t('ratings.wouldTakeAgain', { percent: formatPercent(takeAgainPct) }),
  );
}
