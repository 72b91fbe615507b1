import { loadDrafts } from '../stores/drafts';
import { getAccountId, loadSession, session$ } from '../stores/session';
import { loadSettings } from '../stores/settings';
import { promptForSignIn, watchAccountScreens } from './account/access';
import { watchConnectivity } from './connectivity';
import { persistQueryCache, resetQueryCache, restoreQueryCache } from './queryPersistence';
import { maintainSocket } from './socket';

/** Reads what the first screen needs from the device. It makes no network request. */
export async function loadStoredState(): Promise<void> {
  await Promise.all([loadSettings(), loadSession(), loadDrafts()]);
  await restoreQueryCache();
}

/** Starts the services that run as long as the app, until the returned function is called. */
export function startServices(): () => void {
  const stopFunctions = [
    watchConnectivity(),
    maintainSocket(),
    scopeCacheToAccount(),
    watchAccountScreens(),
    session$.expiredAccountId.onChange(({ value }) => value && promptForSignIn()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

function scopeCacheToAccount(): () => void {
  let accountId = getAccountId();
  let stopPersisting = persistQueryCache();
  const stopWatchingUser = session$.user.onChange(() => {
    if (accountId === getAccountId()) return;
    accountId = getAccountId();
    stopPersisting();
    // The reset comes first, so that the previous account's data is never saved as the new account's.
    resetQueryCache();
    stopPersisting = persistQueryCache();
  });
  return () => {
    stopWatchingUser();
    stopPersisting();
  };
}
