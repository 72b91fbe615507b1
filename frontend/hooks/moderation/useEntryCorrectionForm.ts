import type { Schemas } from '../../services/api/types';
import { EMPTY_ENTRY, entrySchema, type EntryValues } from '../catalog/entrySchema';
import { listChanges } from '../catalog/useCorrectionForm';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { applyActions } from './decisionWrites';

/** Sends only the edited fields, so that it does not undo another moderator's change to the others. */
export function useEntryCorrectionForm(
  entry: Schemas['EntryPreview'],
  onSaved: () => void,
): DraftForm<EntryValues, EntryValues> {
  const { id, type, name, nameAr, department, code, countryCode, university = null } = entry;
  const city =
    type === 'university' ? { id: '', name: entry.city, nameAr: '', countryCode, lat: null, lng: null } : null;
  const current = { ...EMPTY_ENTRY, type, name, nameAr, department, code, university, city };
  return useDraftForm({
    draftName: `correct-entry:${id}`,
    schema: entrySchema,
    defaultValues: current,
    onSubmit: async (values) => {
      await applyActions({ action: 'correct', targetType: type, targetId: id, changes: listChanges(current, values) });
      onSaved();
    },
  });
}
