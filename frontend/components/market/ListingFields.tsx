import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../services/api/limits.gen';
import { listingConditionValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import type { ListingValues } from '../../services/market/schemas';
import { maskIsbn, maskPrice } from '../../utils/market/masks';
import type { InputProps } from '../ui/Input';
import { Select } from '../ui/Select';
import { FormTextField } from '../ui/TextField';
import { CurrencySelect } from './CurrencySelect';
import { ScanButton } from './ScanButton';

type ListingFieldsProps = { form: UseFormReturn<ListingValues, unknown, Schemas['ListingInput']> };

/** Every field of a listing but its photos. */
export function ListingFields({ form: { control, setFocus, setValue } }: ListingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const conditions = listingConditionValues.map((value) => ({ value, label: t(`market.conditions.${value}`) }));

  function getOptionalLabel(name: 'author' | 'isbn' | 'courseCode' | 'description'): string {
    return t('common.optionalLabel', { label: t(`market.fields.${name}`) });
  }

  function getNextFieldProps(
    name: keyof ListingValues,
  ): Pick<InputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(name) };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('market.fields.title')}
        autoCapitalize="words"
        {...getNextFieldProps('price')}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="price"
          applyMask={maskPrice}
          label={t('market.fields.price')}
          hint={t('market.form.priceHint')}
          inputMode="decimal"
          className="flex-1"
          {...getNextFieldProps('isbn')}
        />
        <Controller
          control={control}
          name="currency"
          rules={{ deps: 'price' }}
          render={({ field }) => <CurrencySelect value={field.value} onChange={field.onChange} className="flex-1" />}
        />
      </View>
      <Controller
        control={control}
        name="condition"
        render={({ field }) => (
          <Select
            label={t('market.fields.condition')}
            hint={t(`market.conditionHints.${field.value}`)}
            options={conditions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="isbn"
        applyMask={maskIsbn}
        label={getOptionalLabel('isbn')}
        hint={t('market.form.isbnHint')}
        // A number pad has no X, which can end an ISBN-10.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        trailing={
          <View className="-me-3">
            <ScanButton onScan={(isbn) => setValue('isbn', maskIsbn(isbn), { shouldValidate: true })} />
          </View>
        }
        {...getNextFieldProps('courseCode')}
      />
      <FormTextField
        control={control}
        name="courseCode"
        label={getOptionalLabel('courseCode')}
        hint={t('market.form.courseCodeHint')}
        placeholder="MATH 101"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps('author')}
      />
      <FormTextField
        control={control}
        name="author"
        label={getOptionalLabel('author')}
        autoCapitalize="words"
        {...getNextFieldProps('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={getOptionalLabel('description')}
        placeholder={t('market.form.descriptionPlaceholder')}
        characterLimit={limits.ListingInput.description.maxLength}
        multiline
      />
    </>
  );
}
