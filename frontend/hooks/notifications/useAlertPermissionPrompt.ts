import { useCallback } from 'react';
import { readStored, writeStored } from '../../services/storage';
import { useUser } from '../../stores/session';
import { requestAlertPermission, useAlertPermission } from './useAlertPermission';

const HAS_ASKED_KEY = 'has-asked-alert-permission:v1';

async function requestPermissionOnce(): Promise<void> {
  if (await readStored<boolean>(HAS_ASKED_KEY)) return;
  await writeStored(HAS_ASKED_KEY, true);
  await requestAlertPermission();
}

/** Returns a function to call after an action that others may answer. It shows the system's prompt once per install. */
export function useAlertPermissionPrompt(): () => void {
  const isAskable = useAlertPermission() === 'askable';
  const hasNotifications = useUser()?.hasNotifications;
  return useCallback(() => {
    // The action itself has succeeded, and Profile offers the prompt again.
    if (isAskable && hasNotifications) requestPermissionOnce().catch(() => undefined);
  }, [isAskable, hasNotifications]);
}
