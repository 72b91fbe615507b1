import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryFields } from '../../../components/catalog/EntryFields';
import { SubmitButton } from '../../../components/catalog/SubmitButton';
import { CardHeading } from '../../../components/moderation/CardHeading';
import { TARGET_ICONS } from '../../../components/moderation/icons';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { useEntryCorrectionForm } from '../../../hooks/moderation/useEntryCorrectionForm';
import type { Schemas } from '../../../services/api/types';
import { formatEntryName } from '../../../services/ratings/labels';
import { formatEntryDetails } from '../../../services/search/entryDetails';

export function CorrectEntryScreen({ route }: StaticScreenProps<{ entry: Schemas['EntryPreview'] }>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submit } = useEntryCorrectionForm(entry, () => navigation.isFocused() && navigation.goBack());

  return (
    <ScrollScreen
      header={<Header title={t('moderation.entries.correct')} isForm />}
      footer={<SubmitButton label={t('common.save')} control={form.control} onSubmit={submit} />}
    >
      <CardHeading
        icon={TARGET_ICONS[entry.type]}
        title={formatEntryName(entry)}
        subtitle={formatEntryDetails(entry)}
      />
      <EntryFields form={form} type={entry.type} />
    </ScrollScreen>
  );
}
