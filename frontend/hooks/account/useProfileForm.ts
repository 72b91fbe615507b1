import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { updateProfile } from '../../services/account/profile';
import { limits } from '../../services/api/limits.gen';
import { useUser } from '../../stores/session';
import { type DraftForm, useDraftForm } from '../useDraftForm';

const profileSchema = z.object({
  displayName: createTextSchema(limits.UserUpdate.displayName),
  university: z
    .object({ id: z.string(), name: z.string(), nameAr: z.string().optional() })
    .nullable()
    .refine((university): boolean => university !== null, { error: () => i18n.t('account.chooseUniversity') }),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm(onSaved: () => void): DraftForm<ProfileValues, ProfileValues> {
  const user = useUser();
  return useDraftForm({
    draftName: 'profile',
    schema: profileSchema,
    defaultValues: { displayName: user?.displayName ?? '', university: user?.university ?? null },
    onSubmit: async ({ displayName, university }) => {
      await updateProfile({ displayName, universityId: university?.id });
      onSaved();
    },
  });
}
