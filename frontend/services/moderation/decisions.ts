import { i18n } from '../../locales/i18n';
import { askConfirmation, showToast } from '../../stores/overlays';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';

type ActionRequest = Schemas['ModerationActionRequest'];
export type ModerationTarget = Pick<ActionRequest, 'targetType' | 'targetId'>;

/** Applies the actions in order, and resolves once the screens show the result. */
export async function applyActions(...requests: ActionRequest[]): Promise<void> {
  for (const body of requests) {
    await api.post('/moderation/actions', { body });
    showToast({ message: i18n.t(`moderation.outcomes.${body.action}`), tone: 'success' });
  }
  await refetchAfterDecision();
}

export async function reverseDecision(id: string): Promise<void> {
  await api.post('/moderation/decisions/{id}/reversal', { path: { id } });
  showToast({ message: i18n.t('moderation.log.reversed'), tone: 'success' });
  await refetchAfterDecision();
}

/** A decision can change any list, average or search result. */
function refetchAfterDecision(): Promise<void> {
  return queryClient.invalidateQueries();
}

/** authorName is undefined for the author of a review. */
export function confirmSuspension(authorName: string | undefined): Promise<boolean> {
  return askConfirmation({
    title:
      authorName === undefined
        ? i18n.t('moderation.suspension.anonymousTitle')
        : i18n.t('moderation.suspension.title', { name: authorName }),
    message: i18n.t(
      authorName === undefined ? 'moderation.suspension.anonymousMessage' : 'moderation.suspension.message',
    ),
    confirmLabel: i18n.t('moderation.actions.suspend'),
    isDestructive: true,
  });
}

type NamedEntry = { id: string; name: string };

/** Resolves to whether the merge took place. */
export async function mergeIfConfirmed(
  type: Schemas['EntryType'],
  source: NamedEntry,
  target: NamedEntry,
): Promise<boolean> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('moderation.merge.confirmTitle', { name: target.name }),
    message: i18n.t('moderation.merge.confirmMessage', { source: source.name, target: target.name }),
    confirmLabel: i18n.t('moderation.actions.merge'),
    isDestructive: true,
  });
  if (isConfirmed)
    await applyActions({ action: 'merge', targetType: type, targetId: source.id, mergeIntoId: target.id });
  return isConfirmed;
}
