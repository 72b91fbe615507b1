import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import type { Schemas } from '../services/api/types';
import { getDevice } from '../services/device';
import { readStored, removeStored, writeStored } from '../services/storage';

type User = Schemas['User'];
type Session = {
  token: string | null;
  user: User | null;
  /** The account whose session the server last rejected. Its drafts stay until it signs in again. */
  expiredAccountId: string | null;
};

export const GUEST_ACCOUNT_ID = 'guest';
const USER_KEY = 'session-user:v1';

export const session$ = observable<Session>({ token: null, user: null, expiredAccountId: null });

/** Returns the signed-in user, or null for a guest. */
export function useUser(): User | null {
  return useSelector(session$.user);
}

/** Returns the ID that stored data is keyed by. Inside a Legend State selector or observer it is tracked. */
export function getAccountId(): string {
  return session$.user.get()?.id ?? GUEST_ACCOUNT_ID;
}

export async function loadSession(): Promise<void> {
  const { tokenStorage } = getDevice();
  const [token, user] = await Promise.all([tokenStorage.read(), readStored<User>(USER_KEY)]);
  // The iOS keychain survives a reinstall; a token without its user belongs to an earlier install.
  if (token && !user) await tokenStorage.remove();
  session$.set({ token: user ? token : null, user: token && user ? user : null, expiredAccountId: null });
}

export async function startSession(token: string, user: User): Promise<void> {
  await Promise.all([getDevice().tokenStorage.write(token), writeStored(USER_KEY, user)]);
  session$.set({ token, user, expiredAccountId: null });
}

export async function replaceToken(token: string): Promise<void> {
  session$.token.set(token);
  await getDevice().tokenStorage.write(token);
}

/** Stores the server's latest copy of the user, unless that account has signed out since the request. */
export async function updateUser(user: User): Promise<void> {
  if (user.id !== getAccountId()) return;
  session$.user.set(user);
  await writeStored(USER_KEY, user);
}

export async function endSession(reason: 'signedOut' | 'expired'): Promise<void> {
  const expiredAccountId = reason === 'expired' ? getAccountId() : null;
  session$.set({ token: null, user: null, expiredAccountId });
  await Promise.all([getDevice().tokenStorage.remove(), removeStored(USER_KEY)]);
}
