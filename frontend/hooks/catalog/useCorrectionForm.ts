import { useNavigation } from '@react-navigation/native';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Entry } from '../../services/ratings/entries';
import { showToast } from '../../stores/overlays';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { EMPTY_ENTRY, entrySchema, type EntryValues } from './entrySchema';

export type CurrentEntry = EntryValues & { id: string };

/** Returns an entry as the starting values of a correction. */
export function buildCurrentEntry(entry: Entry): CurrentEntry {
  const { type, id } = entry;
  if (entry.type === 'course') {
    return { ...EMPTY_ENTRY, type, id, name: entry.title, code: entry.code, university: entry.university };
  }
  const { name, nameAr } = entry;
  if (entry.type === 'professor') {
    return { ...EMPTY_ENTRY, type, id, name, nameAr, department: entry.department, university: entry.university };
  }
  const { city, countryCode, lat, lng } = entry;
  return { ...EMPTY_ENTRY, type, id, name, nameAr, city: { id: '', name: city, countryCode, lat, lng } };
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
