import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { confirmAndDeleteReview } from '../../hooks/reviews/reviewWrites';
import { useReviewForm } from '../../hooks/reviews/useReviewForm';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import type { Entry } from '../../services/ratings/entries';
import { formatShortName } from '../../services/ratings/labels';
import { buildDraftName } from '../../services/reviews/reviews';
import { getDraft } from '../../stores/drafts';
import { getAccountId } from '../../stores/session';
import { SCORE_NAMES } from '../../utils/reviews/scores';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StatusLabel } from '../ui/StatusLabel';
import { FormTextField } from '../ui/TextField';
import { CourseField } from './CourseField';
import { GradeField, TagsField, TakeAgainField, TermField } from './ProfessorFields';
import { ScoreField } from './ScoreField';

export function ReviewForm({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { form, submit, discardDraft } = useReviewForm(entry);
  const { control, formState } = form;
  const { myReview } = entry;
  const name = formatShortName(entry);

  const header = (
    <Header isForm title={t('reviews.form.title', { name })} actions={myReview && <DeleteButton review={myReview} />} />
  );
  const footer = (
    <View className="gap-2">
      {Object.keys(formState.errors).length > 0 && (
        <StatusLabel icon="alert-circle" tone="danger" label={t('reviews.form.incomplete')} />
      )}
      <Button
        label={t(myReview ? 'reviews.form.saveChanges' : 'reviews.form.post')}
        isLoading={formState.isSubmitting}
        isDisabled={isReadOnly}
        onPress={submit}
      />
    </View>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <StatusLabel icon="eye-off-outline" label={t('reviews.form.anonymous')} />
      {myReview?.status === 'hidden' && (
        <Notice icon="eye-off-outline" tone="warning" title={t('common.hidden')} message={t('reviews.hiddenMessage')} />
      )}
      <DraftNotice targetId={entry.id} onDiscard={discardDraft} />
      {SCORE_NAMES[entry.type].map((scoreName) => (
        <ScoreField key={scoreName} control={control} name={scoreName} />
      ))}
      {entry.type === 'professor' && (
        <>
          <CourseField control={control} professor={entry} />
          <TermField control={control} />
          <TakeAgainField control={control} />
        </>
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t(`reviews.form.placeholders.${entry.type}`)}
        hint={t('reviews.form.textHint', { limit: limits.ReviewCreation.text.minLength })}
        characterLimit={limits.ReviewCreation.text.maxLength}
        multiline
      />
      {entry.type === 'professor' && (
        <>
          <TagsField control={control} />
          <GradeField control={control} />
        </>
      )}
    </ScrollScreen>
  );
}

function DraftNotice({ targetId, onDiscard }: { targetId: string; onDiscard: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(() => getDraft(getAccountId(), buildDraftName(targetId)) !== undefined);
  if (!isShown) return null;

  function discard(): void {
    onDiscard();
    setIsShown(false);
  }

  return (
    <Notice icon="document-text-outline" message={t('reviews.form.draftRestored')}>
      <Button variant="link" label={t('reviews.form.discardDraft')} onPress={discard} className="-mb-3" />
    </Notice>
  );
}

function DeleteButton({ review }: { review: Schemas['Review'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();

  async function deleteReview(): Promise<void> {
    if ((await confirmAndDeleteReview(review)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('reviews.deletion.action')}
      isDisabled={isReadOnly}
      onPress={deleteReview}
    />
  );
}
