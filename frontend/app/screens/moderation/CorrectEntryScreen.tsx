import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeading } from '../../../components/moderation/CardHeading';
import { formatEntryDetails, formatEntryName } from '../../../components/moderation/entryText';
import { TARGET_ICONS } from '../../../components/moderation/icons';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { FormTextField } from '../../../components/ui/TextField';
import { useIsReadOnly } from '../../../hooks/account/useIsReadOnly';
import { TEXT_FIELDS, useEntryCorrectionForm } from '../../../hooks/moderation/useEntryCorrectionForm';
import type { Schemas } from '../../../services/api/types';

export function CorrectEntryScreen({ route }: StaticScreenProps<{ entry: Schemas['EntryPreview'] }>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { form, submit } = useEntryCorrectionForm(entry, navigation.goBack);

  return (
    <ScrollScreen
      header={<Header title={t('moderation.entries.correct')} isForm />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isReadOnly}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <CardHeading
        icon={TARGET_ICONS[entry.type]}
        title={formatEntryName(entry)}
        subtitle={formatEntryDetails(entry)}
      />
      {TEXT_FIELDS[entry.type].map((field) => (
        <FormTextField
          key={field}
          control={form.control}
          name={field}
          label={t(`moderation.fields.${field}`)}
          autoCapitalize={field === 'code' ? 'characters' : 'words'}
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
    </ScrollScreen>
  );
}
