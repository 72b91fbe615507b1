import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ComposerAuthor } from '../../../components/timeline/ComposerAuthor';
import { PollFields } from '../../../components/timeline/PollFields';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { FormTextField } from '../../../components/ui/TextField';
import { PhotoField } from '../../../components/uploads/PhotoField';
import { useIsReadOnly } from '../../../hooks/account/useIsReadOnly';
import { useAlertPermissionPrompt } from '../../../hooks/notifications/useAlertPermissionPrompt';
import { emptyPostForm, postFormSchema, postLimits } from '../../../hooks/timeline/postFormSchema';
import { usePhotoUploads } from '../../../hooks/uploads/usePhotoUploads';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { postTypeValues } from '../../../services/api/schema.gen';
import { publishPost } from '../../../services/timeline/posts';
import { askConfirmation, showToast } from '../../../stores/overlays';

export function ComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const askForAlertPermission = useAlertPermissionPrompt();
  const { form, submit, discardDraft } = useDraftForm({
    draftName: 'post',
    schema: postFormSchema,
    defaultValues: emptyPostForm,
    onSubmit: async (request, idempotencyKey) => {
      const post = await publishPost(request, idempotencyKey);
      showToast({ message: t('timeline.composer.published'), tone: 'success' });
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home', params: { publishedPostId: post.id } }));
      askForAlertPermission();
    },
  });
  const { control } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: urls, onChange: setUrls } = useController({ control, name: 'imageUrls' }).field;
  const photos = usePhotoUploads({ urls, onChange: setUrls, maxCount: postLimits.imageUrls.maxItems });
  const hasPhotos = urls.length > 0 || photos.hasPending;
  const hasLink = useWatch({ control, name: 'link', compute: (link: string) => link.trim() !== '' });
  const hasText = useWatch({ control, name: 'text', compute: (text: string) => text !== '' });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('timeline.composer.discardTitle'),
      message: t('timeline.composer.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    navigation.goBack();
  }

  const discardButton = (hasText || hasLink || hasPhotos) && (
    <IconButton icon="trash-outline" label={t('timeline.composer.discard')} onPress={confirmDiscard} />
  );
  return (
    <ScrollScreen
      header={<Header isForm title={t('timeline.composer.title')} actions={discardButton} />}
      footer={
        <Button
          label={t('timeline.composer.publish')}
          onPress={submit}
          isLoading={form.formState.isSubmitting}
          isDisabled={isReadOnly || photos.hasPending}
        />
      }
    >
      <SegmentedControl
        label={t('timeline.composer.typeLabel')}
        options={postTypeValues.map((value) => ({ value, label: t(`timeline.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <ComposerAuthor />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t(`timeline.composer.textLabels.${type}`)}
        placeholder={t(`timeline.composer.placeholders.${type}`)}
        characterLimit={postLimits.text.maxLength}
      />
      {type === 'poll' && <PollFields form={form} />}
      {!hasPhotos && (
        <FormTextField
          control={control}
          name="link"
          label={t('common.optionalLabel', { label: t('timeline.composer.link') })}
          hint={hasLink ? t('timeline.composer.attachmentHint') : undefined}
          placeholder="example.edu/notes"
          leading={<Icon name="link-outline" tone="muted" />}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {!hasLink && (
        <PhotoField
          label={t('common.optionalLabel', { label: t('uploads.photos') })}
          hint={t('timeline.composer.attachmentHint')}
          uploads={photos}
        />
      )}
    </ScrollScreen>
  );
}
