import { differenceInDays, differenceInHours, differenceInMinutes, format, isSameYear } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { getLanguage, i18n } from './i18n';

type DateInput = Date | string | number;

// date-fns gives Gregorian dates and Latin digits on every phone, which Intl does not.
function formatLocalized(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: getLanguage() === 'ar' ? ar : enUS });
}

/** "10 January", with the year when it is not the current one. */
export function formatDate(date: DateInput): string {
  return formatLocalized(date, isSameYear(date, Date.now()) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "January 2027". */
export function formatMonth(date: DateInput): string {
  return formatLocalized(date, 'MMMM yyyy');
}

/** "2:15 PM". */
export function formatTime(date: DateInput): string {
  return formatLocalized(date, 'h:mm a');
}

/** "12 min ago", or the date after a week. */
export function formatAge(date: DateInput): string {
  const now = Date.now();
  const [minutes, hours, days] = [
    differenceInMinutes(now, date),
    differenceInHours(now, date),
    differenceInDays(now, date),
  ];
  if (minutes < 1) return i18n.t('common.time.now');
  if (hours < 1) return i18n.t('common.time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('common.time.hoursAgo', { count: hours });
  return days < 7 ? i18n.t('common.time.daysAgo', { count: days }) : formatDate(date);
}

/** "1,500". */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Returns the Arabic name of a catalog entry in the Arabic app, when it has one. */
export function getLocalizedName(entry: { name: string; nameAr?: string }): string {
  return (getLanguage() === 'ar' && entry.nameAr) || entry.name;
}
