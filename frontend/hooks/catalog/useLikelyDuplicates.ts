import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { buildDuplicatesQuery } from '../../services/catalog/duplicates';
import { useDebouncedValue } from '../useDebouncedValue';
import type { EntryValues } from './entrySchema';

const MIN_TEXT_LENGTH = 3;

function useSearchText(text: string): string {
  return useDebouncedValue(text.trim().slice(0, limits.SearchText.maxLength));
}

/** Returns the listed entries that resemble what the form holds. A failed lookup gives none and blocks nothing. */
export function useLikelyDuplicates(control: Control<EntryValues>): Schemas['EntrySummary'][] {
  const [type, university, typedName, typedCode] = useWatch({ control, name: ['type', 'university', 'name', 'code'] });
  const name = useSearchText(typedName);
  const code = useSearchText(type === 'course' ? typedCode : '');
  const universityId = type === 'university' ? undefined : university?.id;
  const isEnabled = (name + code).length >= MIN_TEXT_LENGTH && (type === 'university' || universityId !== undefined);
  const { data } = useQuery({
    ...buildDuplicatesQuery({ type, name, code, universityId }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled ? (data?.filter((entry) => entry.type === type) ?? []) : [];
}
