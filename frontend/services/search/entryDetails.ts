import { getCityName } from '../../locales/cities';
import { getCountryName } from '../../locales/countries';
import { getLocalizedName } from '../../locales/format';
import { joinDetails } from '../../utils/text';
import type { Schemas } from '../api/types';
import { formatDepartment } from '../ratings/labels';

type Entry = Schemas['EntryPreview'] | Schemas['EntrySummary'];

/** The department and university of a professor, the university of a course, or the city of a university. */
export function formatEntryDetails(entry: Entry, showsUniversity = true): string {
  if (entry.type === 'university') return joinDetails(getCityName(entry.city), getCountryName(entry.countryCode));
  return joinDetails(
    entry.type === 'professor' && formatDepartment(entry.department),
    showsUniversity && entry.university && getLocalizedName(entry.university),
  );
}
