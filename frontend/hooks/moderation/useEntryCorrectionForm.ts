import { z } from 'zod';
import { createTextSchema } from '../../locales/validation';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { applyActions } from '../../services/moderation/decisions';
import { type DraftForm, useDraftForm } from '../useDraftForm';

export type EntryValues = Record<'name' | 'nameAr' | 'department' | 'code', string>;

export const TEXT_FIELDS: Record<Schemas['EntryType'], (keyof EntryValues)[]> = {
  university: ['name', 'nameAr'],
  professor: ['name', 'nameAr', 'department'],
  course: ['code', 'name'],
};

function createSchema(type: Schemas['EntryType']): z.ZodType<EntryValues, EntryValues> {
  const { name, nameAr, department, code } = limits.EntryChanges;
  return z.object({
    name: createTextSchema(name),
    nameAr: createTextSchema(nameAr),
    department: createTextSchema(department),
    code: type === 'course' ? createTextSchema(code) : z.string(),
  });
}

/** Sends only the edited fields, so that it does not undo another moderator's change to the others. */
export function useEntryCorrectionForm(
  entry: Schemas['EntryPreview'],
  onSaved: () => void,
): DraftForm<EntryValues, EntryValues> {
  const { id, type, name, nameAr, department, code } = entry;
  return useDraftForm({
    draftName: `correct-entry:${id}`,
    schema: createSchema(type),
    defaultValues: { name, nameAr, department, code },
    onSubmit: async (values) => {
      const editedFields = TEXT_FIELDS[type].filter((field) => values[field] !== entry[field]);
      const changes = Object.fromEntries(editedFields.map((field) => [field, values[field]]));
      await applyActions({ action: 'correct', targetType: type, targetId: id, changes });
      onSaved();
    },
  });
}
