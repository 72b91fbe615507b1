import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryValues } from '../../hooks/catalog/entrySchema';
import type { Schemas } from '../../services/api/types';
import type { InputProps } from '../ui/Input';
import { FormTextField } from '../ui/TextField';
import { CityField } from './CityField';

type EntryFieldsProps = { form: UseFormReturn<EntryValues>; type: Schemas['EntryType']; belowName?: ReactNode };

/** The fields that describe an entry of the given type. */
export function EntryFields({ form: { control, setFocus }, type, belowName }: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();

  function getInputProps(nextField?: 'name' | 'nameAr' | 'department'): InputProps {
    const returnKeyProps: InputProps = nextField
      ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) }
      : { returnKeyType: 'done' };
    return { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off', ...returnKeyProps };
  }

  return (
    <>
      {type === 'course' && (
        <FormTextField
          control={control}
          name="code"
          label={t('catalog.fields.code')}
          placeholder={t('catalog.examples.code')}
          {...getInputProps('name')}
          autoCapitalize="characters"
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t(`catalog.fields.${type}`)}
        placeholder={t(`catalog.examples.${type}`)}
        {...getInputProps(type === 'course' ? undefined : 'nameAr')}
      />
      {belowName}
      {type !== 'course' && (
        <FormTextField
          control={control}
          name="nameAr"
          label={t('common.optionalLabel', { label: t('catalog.fields.nameAr') })}
          {...getInputProps(type === 'professor' ? 'department' : undefined)}
        />
      )}
      {type === 'professor' && (
        <FormTextField
          control={control}
          name="department"
          label={t('common.optionalLabel', { label: t('catalog.fields.department') })}
          hint={t('catalog.fields.departmentHint')}
          {...getInputProps()}
        />
      )}
      {type === 'university' && <CityField control={control} />}
    </>
  );
}
