import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import { ignoreNotFound, showError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import { updateCachedEntry } from '../../services/ratings/entries';
import { buildDraftName, MY_REVIEWS_KEY, REVIEW_LIST_KEY } from '../../services/reviews/reviews';
import { removeDraft } from '../../stores/drafts';
import { askConfirmation, showToast } from '../../stores/overlays';
import { getAccountId } from '../../stores/session';
import { updatePagedItems } from '../usePagedQuery';

type Review = Schemas['Review'];

/** The first key part of every query that shows an average or a review. */
const AFFECTED_FEATURES = ['entries', 'reviews', 'saved', 'search', 'profile'];

/** Shows the user's review of an entry, or its absence, at once, and refetches what it affects. */
export function applyOwnReview(targetId: string, myReview: Review | undefined): void {
  const replacements = myReview ? [myReview] : [];
  updateCachedEntry(targetId, { myReview });
  updatePagedItems<Review>([...REVIEW_LIST_KEY, targetId], (reviews) =>
    reviews.flatMap((review) => (review.isMine ? replacements : review)),
  );
  updatePagedItems<Schemas['MyReview']>(MY_REVIEWS_KEY, (items) =>
    items.flatMap((item) =>
      item.review.targetId === targetId ? replacements.map((review) => ({ ...item, review })) : item,
    ),
  );
  for (const feature of AFFECTED_FEATURES) refreshQueries([feature]);
}

/** Asks, then deletes the user's review. Resolves to whether the review is gone. */
export async function confirmAndDeleteReview({ id, targetId }: Review): Promise<boolean> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('reviews.deletion.title'),
    message: i18n.t('reviews.deletion.message'),
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await api.delete('/reviews/{id}', { path: { id } }).catch(ignoreNotFound);
  } catch (error) {
    showError(error);
    return false;
  }
  await removeDraft(getAccountId(), buildDraftName(targetId));
  applyOwnReview(targetId, undefined);
  showToast({ message: i18n.t('reviews.deletion.done'), tone: 'success' });
  return true;
}
