import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { showToast } from '../../stores/overlays';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { EMPTY_ENTRY, entrySchema, type EntryValues } from './entrySchema';

export type CurrentEntry = EntryValues & { id: string };

async function fetchCurrentEntry(type: Schemas['EntryType'], entryId: string): Promise<CurrentEntry> {
  const path = { id: entryId };
  if (type === 'university') {
    const { id, name, nameAr, city, countryCode, lat, lng } = await api.get('/universities/{id}', { path });
    return { ...EMPTY_ENTRY, type, id, name, nameAr, city: { id: '', name: city, countryCode, lat, lng } };
  }
  if (type === 'professor') {
    const { id, name, nameAr, department, university } = await api.get('/professors/{id}', { path });
    return { ...EMPTY_ENTRY, type, id, name, nameAr, department, university };
  }
  const { id, title, code, university } = await api.get('/courses/{id}', { path });
  return { ...EMPTY_ENTRY, type, id, name: title, code, university };
}

/** Loads an entry as the starting values of a correction. */
export function useCurrentEntry(type: Schemas['EntryType'], id: string): UseQueryResult<CurrentEntry> {
  return useQuery({
    queryKey: ['corrections', type, id],
    queryFn: () => fetchCurrentEntry(type, id),
    // The form copies these values once, so it must not start from an earlier visit's.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function listChanges(current: EntryValues, values: EntryValues): Schemas['EntryChanges'] {
  const changedFields = (['name', 'nameAr', 'department', 'code'] as const).filter(
    (field) => values[field] !== current[field],
  );
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, values[field]])),
    ...(values.city?.id && { cityId: values.city.id }),
  };
}

export function useCorrectionForm({ id, ...current }: CurrentEntry): DraftForm<EntryValues, EntryValues> {
  const navigation = useNavigation();
  return useDraftForm({
    draftName: `correction:${id}`,
    schema: entrySchema.refine((values) => values.note !== '' || Object.keys(listChanges(current, values)).length > 0, {
      path: ['note'],
      error: () => i18n.t('catalog.errors.empty_correction'),
    }),
    defaultValues: current,
    onSubmit: async (values, idempotencyKey) => {
      const body = { targetType: current.type, targetId: id, changes: listChanges(current, values), note: values.note };
      await api.post('/corrections', { body, idempotencyKey });
      showToast({ message: i18n.t('catalog.correction.sent'), tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
