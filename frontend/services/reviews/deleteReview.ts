import { i18n } from '../../locales/i18n';
import { removeDraft } from '../../stores/drafts';
import { askConfirmation, showToast } from '../../stores/overlays';
import { getAccountId } from '../../stores/session';
import { api } from '../api/client';
import { hasErrorCode, showError } from '../api/errors';
import type { Schemas } from '../api/types';
import { applyOwnReview, buildDraftName } from './reviews';

/** Asks, then deletes the user's review. Resolves to whether the review is gone. */
export async function confirmAndDeleteReview({ id, targetId }: Schemas['Review']): Promise<boolean> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('reviews.deletion.title'),
    message: i18n.t('reviews.deletion.message'),
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await api.delete('/reviews/{id}', { path: { id } });
  } catch (error) {
    // not_found means that an earlier attempt, or another device, already deleted it.
    if (!hasErrorCode(error, 'not_found')) {
      showError(error);
      return false;
    }
  }
  await removeDraft(getAccountId(), buildDraftName(targetId));
  applyOwnReview(targetId, undefined);
  showToast({ message: i18n.t('reviews.deletion.done'), tone: 'success' });
  return true;
}
