import { i18n } from '../../locales/i18n';
import { outbox$ } from '../../stores/chat/outbox';
import { hasUnsyncedGpaEdits } from '../../stores/gpa/syncStatus';
import { askConfirmation } from '../../stores/overlays';
import { signOut } from './profile';

function findUnsavedData(): 'grades' | 'messages' | 'both' | undefined {
  const hasUnsentMessages = outbox$.peek().length > 0;
  if (hasUnsyncedGpaEdits()) return hasUnsentMessages ? 'both' : 'grades';
  return hasUnsentMessages ? 'messages' : undefined;
}

/** Signs out, and asks first when that would delete GPA edits or messages that the server does not have. */
export async function requestSignOut(): Promise<void> {
  const unsavedData = findUnsavedData();
  const canSignOut =
    !unsavedData ||
    (await askConfirmation({
      title: i18n.t(`profile.unsynced.${unsavedData}.title`),
      message: i18n.t(`profile.unsynced.${unsavedData}.message`),
      confirmLabel: i18n.t('profile.unsynced.confirm'),
      isDestructive: true,
    }));
  if (canSignOut) await signOut();
}
