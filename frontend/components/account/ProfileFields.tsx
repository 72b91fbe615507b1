import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileValues } from '../../hooks/account/useProfileForm';
import { limits } from '../../services/api/limits.gen';
import { UniversityPicker } from '../search/UniversityPicker';
import { FormTextField } from '../ui/TextField';

type ProfileFieldsProps = { control: Control<ProfileValues>; onSubmit: () => void };

/** The university and display name, for onboarding and for editing the profile. */
export function ProfileFields({ control, onSubmit }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="university"
        render={({ field, fieldState }) => (
          <UniversityPicker
            label={t('account.university')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        characterLimit={limits.UserUpdate.displayName.maxLength}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
