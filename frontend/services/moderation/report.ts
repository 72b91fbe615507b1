import { i18n } from '../../locales/i18n';
import { reportTarget$, type ReportTarget } from '../../stores/moderation/reportSheet';
import { askConfirmation, showToast } from '../../stores/overlays';
import { session$ } from '../../stores/session';
import { runAsStudent, runSignedIn } from '../account/access';
import { api } from '../api/client';
import { showError } from '../api/errors';
import type { Schemas } from '../api/types';
import { navigationRef } from '../navigation';
import { queryClient } from '../queryClient';

export type MergeSource = { type: 'professor' | 'course'; id: string; name: string; universityId: string };

export function openReportSheet(target: ReportTarget): void {
  const openSheet = (): void => void reportTarget$.set(target);
  // A suspended user cannot report, but the sheet still lets them block.
  if (target.author && session$.user.peek()?.status === 'suspended') openSheet();
  else runAsStudent(openSheet);
}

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

/** Opens the screen on which a moderator chooses the entry that source is merged into. */
export function openMerge(source: MergeSource): void {
  navigationRef.navigate('MergeEntry', source);
}
