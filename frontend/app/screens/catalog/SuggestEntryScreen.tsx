import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryFields } from '../../../components/catalog/EntryFields';
import { LikelyDuplicates } from '../../../components/catalog/LikelyDuplicates';
import { SubmitButton } from '../../../components/catalog/SubmitButton';
import { UniversityPicker } from '../../../components/search/UniversityPicker';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useSuggestionForm } from '../../../hooks/catalog/useSuggestionForm';
import type { SuggestEntryParams } from '../../../services/catalog/suggest';

const TYPES = ['professor', 'course', 'university'] as const;

export function SuggestEntryScreen({ route }: StaticScreenProps<SuggestEntryParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const { form, submit, chooseDuplicate } = useSuggestionForm(params);
  const {
    field: { value: type, onChange: setType },
  } = useController({ control: form.control, name: 'type' });
  const isTypeFixed = Boolean(params.callbackId && params.type);
  const isUniversityFixed = Boolean(params.callbackId && params.university);

  function changeType(newType: typeof type): void {
    setType(newType);
    form.clearErrors();
  }

  return (
    <ScrollScreen
      header={<Header isForm title={t(`catalog.titles.${type}`)} />}
      footer={<SubmitButton label={t(`catalog.submit.${type}`)} control={form.control} onSubmit={submit} />}
    >
      {!isTypeFixed && (
        <SegmentedControl
          label={t('catalog.fields.type')}
          options={TYPES.map((value) => ({ value, label: t(`catalog.types.${value}`) }))}
          value={type}
          onChange={changeType}
        />
      )}
      {type !== 'university' && !isUniversityFixed && (
        <Controller
          control={form.control}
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
      )}
      <EntryFields
        form={form}
        type={type}
        belowName={<LikelyDuplicates control={form.control} onChoose={chooseDuplicate} />}
      />
      <Notice icon="shield-checkmark-outline" message={t('catalog.approvalNotice')} />
    </ScrollScreen>
  );
}
