import { getCalendars } from 'expo-localization';
import { Image } from 'expo-image';
import { loadDrafts } from '../../stores/drafts';
import { endSession, getAccountId, updateUser } from '../../stores/session';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { getDevice } from '../device';
import { resetToHome } from '../navigation';
import { removeAccountData } from '../storage';

export async function updateProfile(update: Schemas['UserUpdate']): Promise<Schemas['User']> {
  const user = await api.patch('/me', { body: update });
  await updateUser(user);
  return user;
}

/** Fetches the role, status and settings, and tells the server the phone's time zone. */
export async function refreshProfile(): Promise<Schemas['User']> {
  const user = await api.get('/me');
  await updateUser(user);
  const timezone = getCalendars()[0]?.timeZone;
  if (!timezone || timezone === user.timezone || user.status === 'suspended') return user;
  // The server refuses a second change within 7 days; a later refresh tries again.
  return updateProfile({ timezone }).catch(() => user);
}

/** Ends the session and removes everything of the account from the device. */
export async function signOut(): Promise<void> {
  const accountId = getAccountId();
  // Sign-out also works offline: the only copy of the token is removed, and the session expires by itself.
  const revocation = api.post('/auth/sign-out').catch(() => undefined);
  resetToHome();
  await endSession('signedOut');
  await removeAccountData(accountId);
  getDevice().removeCachedFiles();
  await Promise.all([loadDrafts(), Image.clearDiskCache(), revocation]);
}
