import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { GpaReplica } from '../../stores/gpa/GpaReplica';
import { setReplicas } from '../../stores/gpa/replicas';
import { isOffline$ } from '../../stores/network';
import { getAccountId, GUEST_ACCOUNT_ID, session$ } from '../../stores/session';
import { EMPTY_RECORD } from '../../utils/gpa/record';
import type { GpaScale } from '../../utils/gpa/types';
import { RESYNC_EVENT, subscribeToEvent } from '../socket';
import { buildAccountKey } from '../storage';
import { syncGpa } from './edits';
import { offerGuestImport } from './guestImport';
import { createGpaServer } from './server';

const RETRY_INTERVAL_MS = 15_000;

function createReplica(accountId: string, initialScale: GpaScale): GpaReplica {
  const key = buildAccountKey(accountId, 'gpa:v1');
  return new GpaReplica({
    storage: { read: () => AsyncStorage.getItem(key), write: (text) => AsyncStorage.setItem(key, text) },
    server: accountId === GUEST_ACCOUNT_ID ? null : createGpaServer(accountId),
    canSendEdits: () => session$.user.peek()?.status !== 'suspended',
    createId: randomUUID,
    initialScale,
  });
}

/** Keeps the signed-in account's record open and in sync, until the returned function is called. */
export function startGpaSync(): () => void {
  const guest = createReplica(GUEST_ACCOUNT_ID, EMPTY_RECORD.scale);
  let current = guest;
  let accountId = GUEST_ACCOUNT_ID;

  async function openAccount(): Promise<void> {
    const user = session$.user.peek();
    if (current !== guest) void current.close();
    accountId = getAccountId();
    current = user ? createReplica(user.id, user.gpaScale) : guest;
    setReplicas({ current, guest });
    if (!user) return;
    await current.load();
    await syncGpa();
  }

  function retryFailures(): void {
    const { syncStatus, hasWriteFailed } = current.getState();
    if (hasWriteFailed) void current.save();
    if (syncStatus === 'failed') void syncGpa();
  }

  void guest.load();
  void openAccount();
  const retryTimer = setInterval(retryFailures, RETRY_INTERVAL_MS);
  const stopFunctions = [
    session$.user.onChange(
      () => void (accountId === getAccountId() ? syncGpa() : openAccount().then(offerGuestImport)),
    ),
    isOffline$.onChange(syncGpa),
    subscribeToEvent(RESYNC_EVENT, syncGpa),
    subscribeToEvent('gpa:changed', syncGpa),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    clearInterval(retryTimer);
    void Promise.all([current.close(), guest.close()]);
  };
}
