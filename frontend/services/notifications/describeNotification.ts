import { i18n } from '../../locales/i18n';
import type { Schemas } from '../api/types';

const CONTENT_TYPES = ['post', 'comment', 'listing', 'message', 'review'] as const;

/** Returns the notification's headline in the app's language. */
export function describeNotification({ kind, subjectType, actor }: Schemas['Notification']): string {
  if (kind === 'content_hidden' || kind === 'content_restored') {
    return i18n.t(`notifications.${kind}.${CONTENT_TYPES.find((type) => type === subjectType) ?? 'other'}`);
  }
  return i18n.t(`notifications.kinds.${kind}`, { name: actor?.displayName ?? '' });
}

/** Returns the headline for a lock screen, which must not show that the phone's owner wrote a review. */
export function describeAlert(notification: Schemas['Notification']): string {
  const isReview = notification.subjectType === 'review';
  return describeNotification(isReview ? { ...notification, subjectType: 'user' } : notification);
}
