import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { type ChosenEntry, deliverChosenEntry, type SuggestEntryParams } from '../../services/catalog/suggest';
import { refreshQueries } from '../../services/queryRefresh';
import { showToast } from '../../stores/overlays';
import { useUser } from '../../stores/session';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { EMPTY_ENTRY, entrySchema, type EntryValues } from './entrySchema';

type SuggestionForm = DraftForm<EntryValues, EntryValues> & { chooseDuplicate: (entry: ChosenEntry) => void };

const COURSE_CODE = /^\p{L}{2,5}[\s-]?\p{N}{2,4}\p{L}?$/u;

/** Empties the inputs that the chosen type hides, whose errors nobody could see. */
function clearHiddenFields(values: EntryValues): EntryValues {
  return {
    ...values,
    code: values.type === 'course' ? values.code : '',
    nameAr: values.type === 'course' ? '' : values.nameAr,
    department: values.type === 'professor' ? values.department : '',
  };
}

const suggestionSchema = z.custom<EntryValues>().transform(clearHiddenFields).pipe(entrySchema);

function buildSuggestion({
  type,
  name,
  nameAr,
  department,
  code,
  university,
  city,
}: EntryValues): Schemas['Suggestion'] {
  if (type === 'university') return { type, name, nameAr, cityId: city?.id };
  if (type === 'professor') return { type, name, nameAr, department, universityId: university?.id };
  return { type, name, code, universityId: university?.id };
}

export function useSuggestionForm({ type, name = '', university, callbackId }: SuggestEntryParams): SuggestionForm {
  const navigation = useNavigation();
  const user = useUser();
  const isCourseCode = (type ?? 'course') === 'course' && COURSE_CODE.test(name);

  function closeWithEntry(entry: ChosenEntry): void {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    deliverChosenEntry(entry, callbackId);
  }

  const draftForm = useDraftForm({
    // One draft for each starting point, so that an abandoned draft does not replace a new search's text,
    // or the type that a waiting form has fixed.
    draftName: [callbackId ? 'nested-suggestion' : 'suggestion', type, university?.id, name].join(':'),
    schema: suggestionSchema,
    defaultValues: {
      ...EMPTY_ENTRY,
      ...(isCourseCode ? { code: name } : { name }),
      type: type ?? (isCourseCode ? 'course' : 'professor'),
      university: university ?? user?.university ?? null,
    },
    onSubmit: async (values, idempotencyKey) => {
      const entry = await api.post('/suggestions', { body: buildSuggestion(values), idempotencyKey });
      refreshQueries(['search']);
      refreshQueries(['entries']);
      showToast({
        message: i18n.t(entry.status === 'pending' ? 'catalog.suggested' : 'catalog.alreadyListed'),
        tone: 'success',
      });
      closeWithEntry(entry);
    },
  });

  function chooseDuplicate(entry: ChosenEntry): void {
    draftForm.discardDraft();
    closeWithEntry(entry);
  }

  return { ...draftForm, chooseDuplicate };
}
