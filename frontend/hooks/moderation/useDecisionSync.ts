import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import { useSocketEvent } from '../useSocketEvent';

const DECISION_KINDS: Schemas['NotificationKind'][] = [
  'account_suspended',
  'account_restored',
  'content_hidden',
  'content_restored',
  'entry_approved',
  'entry_rejected',
  'entry_merged',
];

/** Refetches the account and the open screens when a decision about the user arrives, so it applies at once. */
export function useDecisionSync(): void {
  useSocketEvent<Schemas['Notification']>('notification:new', ({ kind }) => {
    if (DECISION_KINDS.includes(kind)) refreshQueries([]);
  });
}
