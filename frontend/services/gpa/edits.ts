import { i18n } from '../../locales/i18n';
import { getReplicas } from '../../stores/gpa/replicas';
import { isOffline$ } from '../../stores/network';
import { showToast } from '../../stores/overlays';
import type { GpaEdit } from '../../utils/gpa/types';

export async function syncGpa(): Promise<void> {
  if (!isOffline$.peek()) await getReplicas().current.sync();
}

/** Applies edits on the device and starts a sync. It resolves after the write to storage, without the network. */
export async function editGpa(...edits: GpaEdit[]): Promise<void> {
  await getReplicas().current.applyEdits(edits);
  void syncGpa();
}

export function deleteWithUndo(deletion: GpaEdit, restoration: GpaEdit, name: string): void {
  const replica = getReplicas().current;
  void editGpa(deletion);
  showToast({
    message: i18n.t('gpa.deleted', { name }),
    // The toast can outlast a sign-out.
    action: { label: i18n.t('common.undo'), onPress: () => replica === getReplicas().current && editGpa(restoration) },
  });
}
