import { i18n } from '../../locales/i18n';
import { askConfirmation, showToast } from '../../stores/overlays';
import { runSignedIn } from '../account/access';
import { api } from '../api/client';
import { showError } from '../api/errors';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';

export function confirmBlock(user: Schemas['UserSummary']): void {
  runSignedIn(() => void blockIfConfirmed(user).catch(showError));
}

async function blockIfConfirmed({ id, displayName: name }: Schemas['UserSummary']): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('moderation.block.confirmTitle', { name }),
    message: i18n.t('moderation.block.confirmMessage'),
    confirmLabel: i18n.t('moderation.block.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await api.put('/blocks/{id}', { path: { id } });
  showToast({ message: i18n.t('moderation.block.done', { name }), tone: 'success' });
  // A block changes posts, comments, listings, chats and notifications.
  await queryClient.invalidateQueries();
}

export async function unblockUser({ id, displayName: name }: Schemas['UserSummary']): Promise<void> {
  await api.delete('/blocks/{id}', { path: { id } });
  showToast({ message: i18n.t('moderation.block.undone', { name }), tone: 'success' });
  await queryClient.invalidateQueries();
}
