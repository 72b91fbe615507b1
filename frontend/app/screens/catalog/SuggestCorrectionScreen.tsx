import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryFields } from '../../../components/catalog/EntryFields';
import { SubmitButton } from '../../../components/catalog/SubmitButton';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { isRemoved, QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { FormTextField } from '../../../components/ui/TextField';
import { buildCurrentEntry, type CurrentEntry, useCorrectionForm } from '../../../hooks/catalog/useCorrectionForm';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import { buildEntryQuery } from '../../../services/ratings/entries';

const skeleton = (
  <Skeleton className="gap-6">
    <SkeletonBlock className="h-[72px] rounded-button" />
    <SkeletonBlock className="h-12 rounded-input" />
    <SkeletonBlock className="h-12 rounded-input" />
    <SkeletonBlock className="h-[120px] rounded-input" />
  </Skeleton>
);

function CorrectionForm({ entry, header }: { entry: CurrentEntry; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useCorrectionForm(entry);
  return (
    <ScrollScreen
      header={header}
      footer={<SubmitButton label={t('catalog.correction.submit')} control={form.control} onSubmit={submit} />}
    >
      <Notice icon="create-outline" message={t('catalog.correction.notice')} />
      <EntryFields form={form} type={entry.type} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.optionalLabel', { label: t('catalog.correction.note') })}
        placeholder={t('catalog.correction.noteExample')}
        characterLimit={limits.CorrectionRequest.note.maxLength}
        multiline
      />
    </ScrollScreen>
  );
}

export function SuggestCorrectionScreen({
  route,
}: StaticScreenProps<{ type: Schemas['EntryType']; id: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(buildEntryQuery(route.params.type, route.params.id));
  const header = <Header isForm title={t('catalog.correction.title')} />;
  if (query.data && !isRemoved(query)) {
    const entry = buildCurrentEntry(query.data);
    // When a refetch changes the entry, the form starts again from it, or from the user's draft.
    return <CorrectionForm key={JSON.stringify(entry)} entry={entry} header={header} />;
  }
  return (
    <ScrollScreen header={header}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  );
}
