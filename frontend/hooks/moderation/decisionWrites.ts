import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import { askConfirmation, showToast } from '../../stores/overlays';
import { updatePagedItems } from '../usePagedQuery';
import { DECISIONS_KEY, QUEUE_KEY } from './queries';

type ActionRequest = Schemas['ModerationActionRequest'];
export type ModerationTarget = Pick<ActionRequest, 'targetType' | 'targetId'>;

/** Applies the actions in order. A decided item leaves the queue at once, without waiting for a refetch. */
export async function applyActions(...requests: ActionRequest[]): Promise<void> {
  for (const body of requests) {
    await api.post('/moderation/actions', { body });
    showToast({ message: i18n.t(`moderation.outcomes.${body.action}`), tone: 'success' });
  }
  const decidedIds = requests.filter(({ action }) => action !== 'correct').map(({ targetId }) => targetId);
  updatePagedItems<Schemas['QueueItem']>(QUEUE_KEY, (items) =>
    items.filter(({ targetId }) => !decidedIds.includes(targetId)),
  );
  refetchAfterDecision();
}

export async function reverseDecision(id: string): Promise<void> {
  await api.post('/moderation/decisions/{id}/reversal', { path: { id } });
  showToast({ message: i18n.t('moderation.log.reversed'), tone: 'success' });
  updatePagedItems<Schemas['Decision']>(DECISIONS_KEY, (decisions) =>
    decisions.map((decision) => (decision.id === id ? { ...decision, reversal: undefined } : decision)),
  );
  refetchAfterDecision();
}

/** A decision can change any list, average or search result. */
function refetchAfterDecision(): void {
  refreshQueries([]);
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

export type MergeOperand = { id: string; name: string };

/** Resolves to whether the merge took place. */
export async function mergeIfConfirmed(
  type: Schemas['EntryType'],
  source: MergeOperand,
  target: MergeOperand,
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
