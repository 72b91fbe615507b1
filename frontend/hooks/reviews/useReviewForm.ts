import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { api } from '../../services/api/client';
import { hasErrorCode, showError } from '../../services/api/errors';
import { limits } from '../../services/api/limits.gen';
import { reviewTagValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import type { Entry } from '../../services/ratings/entries';
import { formatEntryName } from '../../services/ratings/labels';
import { buildDraftName } from '../../services/reviews/reviews';
import { showToast } from '../../stores/overlays';
import { SCORE_NAMES } from '../../utils/reviews/scores';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { applyOwnReview } from './reviewWrites';

export type ReviewValues = {
  /** 0 is a score that is not chosen yet. */
  scores: Record<string, number>;
  text: string;
  course: { id: string; label: string } | null;
  term: string | null;
  wouldTakeAgain: boolean | null;
  grade: string | null;
  tags: Schemas['ReviewTag'][];
};

function createSchema(type: Entry['type']): z.ZodType<ReviewValues, ReviewValues> {
  const isAnswered = (value: unknown): boolean => type !== 'professor' || value !== null;
  return z.object({
    scores: z.record(z.string(), z.number().min(1, i18n.t('reviews.form.chooseStars'))),
    text: createTextSchema(limits.ReviewCreation.text),
    course: z
      .object({ id: z.string(), label: z.string() })
      .nullable()
      .refine(isAnswered, i18n.t('reviews.form.chooseCourse')),
    term: z.string().nullable().refine(isAnswered, i18n.t('reviews.form.chooseTerm')),
    wouldTakeAgain: z.boolean().nullable().refine(isAnswered, i18n.t('reviews.form.chooseAnswer')),
    grade: z.string().nullable(),
    tags: z.array(z.enum(reviewTagValues)),
  });
}

function buildInitialValues({ type, myReview }: Entry): ReviewValues {
  return {
    scores: myReview?.scores ?? Object.fromEntries(SCORE_NAMES[type].map((name) => [name, 0])),
    text: myReview?.text ?? '',
    course: myReview?.course ? { id: myReview.course.id, label: formatEntryName(myReview.course) } : null,
    term: myReview?.term ?? null,
    wouldTakeAgain: myReview?.wouldTakeAgain ?? null,
    grade: myReview?.grade ?? null,
    tags: myReview?.tags ?? [],
  };
}

function sendReview(entry: Entry, values: ReviewValues, idempotencyKey: string): Promise<Schemas['Review']> {
  const { course, term, wouldTakeAgain, ...otherValues } = values;
  const body = {
    ...otherValues,
    courseId: course?.id,
    term: term ?? undefined,
    wouldTakeAgain: wouldTakeAgain ?? undefined,
  };
  return entry.myReview
    ? api.patch('/reviews/{id}', { path: { id: entry.myReview.id }, body })
    : api.post('/reviews', { body: { ...body, targetType: entry.type, targetId: entry.id }, idempotencyKey });
}

/** The form that creates the user's review of entry, or edits `entry.myReview`. */
export function useReviewForm(entry: Entry): DraftForm<ReviewValues, ReviewValues> {
  const navigation = useNavigation();
  return useDraftForm({
    draftName: buildDraftName(entry.id),
    schema: createSchema(entry.type),
    defaultValues: buildInitialValues(entry),
    onSubmit: async (values, idempotencyKey) => {
      const review = await sendReview(entry, values, idempotencyKey);
      const isPublic = review.status === 'visible' && entry.status === 'approved';
      const successKey = entry.myReview ? 'reviews.form.updated' : 'reviews.form.posted';
      showToast({ message: i18n.t(isPublic ? successKey : 'reviews.form.savedPrivately'), tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
      applyOwnReview(entry.id, review);
    },
    onError: (error) => {
      // Another device wrote or deleted the review. The form keeps its values and switches between editing and creating.
      if (hasErrorCode(error, 'review_exists'))
        applyOwnReview(entry.id, (error.body as Schemas['ReviewConflict']).review);
      if (hasErrorCode(error, 'not_found')) applyOwnReview(entry.id, entry.myReview);
      showError(error);
    },
  });
}
