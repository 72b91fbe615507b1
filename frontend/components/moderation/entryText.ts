import { getCountryName } from '../../locales/countries';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { joinDetails } from '../../utils/text';

type Entry = Schemas['EntryPreview'] | Schemas['EntrySummary'];

/** "MATH 201 · Linear Algebra", or a name. */
export function formatEntryName(entry: Entry): string {
  return joinDetails(entry.code, getLocalizedName(entry));
}

/** The department and university of a professor, the university of a course, or the city of a university. */
export function formatEntryDetails(entry: Entry): string {
  if (entry.type === 'university') return joinDetails(entry.city, getCountryName(entry.countryCode));
  return joinDetails(
    entry.type === 'professor' && entry.department,
    entry.university && getLocalizedName(entry.university),
  );
}
