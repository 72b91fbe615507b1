import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useCurrencies } from '../../hooks/market/useCurrencies';
import { usePhotoUploads } from '../../hooks/uploads/usePhotoUploads';
import { useDraftForm } from '../../hooks/useDraftForm';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { createListingSchema, type ListingValues } from '../../services/market/schemas';
import { askConfirmation } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryFallback } from '../ui/QueryFallback';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { PhotoField } from '../uploads/PhotoField';
import { ListingFields } from './ListingFields';

type ListingFormProps = {
  title: string;
  submitLabel: string;
  draftName: string;
  defaultValues: ListingValues;
  onSubmit: (input: Schemas['ListingInput'], idempotencyKey: string) => Promise<void>;
};

type FallbackProps = { title: string; query: Parameters<typeof QueryFallback>[0]['query'] };

/** What the form's screen shows until the query has data. */
export function ListingFormFallback({ title, query }: FallbackProps): ReactElement {
  const skeleton = (
    <Skeleton className="gap-7">
      <SkeletonBlock className="h-24 w-24 rounded-button" />
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} className="h-12 rounded-input" />
      ))}
    </Skeleton>
  );
  return (
    <ScrollScreen header={<Header isForm title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  );
}

function LoadedForm({
  title,
  submitLabel,
  currencies,
  ...options
}: ListingFormProps & { currencies: Schemas['Currency'][] }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const schema = useMemo(() => createListingSchema(currencies), [currencies]);
  const { form, submit, discardDraft } = useDraftForm({ ...options, schema });
  const { field: photoUrls } = useController({ control: form.control, name: 'photoUrls' });
  const maxCount = limits.ListingInput.photoUrls.maxItems;
  const photos = usePhotoUploads({ urls: photoUrls.value, maxCount, onChange: photoUrls.onChange });

  async function confirmStartOver(): Promise<void> {
    const label = t('market.form.startOver');
    const message = t('market.form.startOverMessage');
    if (!(await askConfirmation({ title: label, message, confirmLabel: label, isDestructive: true }))) return;
    photos.clearPendingPhotos();
    discardDraft();
  }

  const startOverButton = <IconButton icon="refresh" label={t('market.form.startOver')} onPress={confirmStartOver} />;
  return (
    <ScrollScreen
      header={<Header isForm title={title} actions={startOverButton} />}
      footer={
        <Button
          label={submitLabel}
          isDisabled={isReadOnly || photos.hasPending}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <PhotoField
        label={t('common.optionalLabel', { label: t('uploads.photos') })}
        hint={t('market.form.photosHint')}
        uploads={photos}
      />
      <ListingFields form={form} />
    </ScrollScreen>
  );
}

/** The screen that creates or edits a listing. It waits for the currencies, whose decimals validate the price. */
export function ListingForm(props: ListingFormProps): ReactElement {
  const currencies = useCurrencies();
  if (!currencies.data) return <ListingFormFallback title={props.title} query={currencies} />;
  return <LoadedForm {...props} currencies={currencies.data} />;
}
