import { getAccountId, loadSession, session$ } from '../../stores/session';
import { loadSettings } from '../../stores/settings';
import { api } from '../api/client';
import { getDevice } from '../device';
import { navigationRef } from '../navigation';
import { buildAccountKey, readStored, writeStored } from '../storage';
import { describeAlert } from './describeNotification';
import { getVisibleTargetId } from './targets';

const MAX_ALERTS_PER_CHECK = 5;

let lastCheck: Promise<unknown> = Promise.resolve();

async function showNewAlerts(): Promise<void> {
  const user = session$.user.peek();
  const { notifier } = getDevice();
  if (!user) return;
  const key = buildAccountKey(user.id, 'checked-notification-ids:v1');
  const [{ items }, checkedIds] = await Promise.all([api.get('/notifications'), readStored<string[]>(key)]);
  if (user.id !== getAccountId()) return;
  await writeStored(
    key,
    items.map(({ id }) => id),
  );
  // The first check after sign-in only notes what is there.
  if (!checkedIds || !user.hasNotifications || (await notifier.getPermission()) !== 'granted') return;

  const newItems = items.filter(
    ({ id, isRead, targetId }) => !isRead && !checkedIds.includes(id) && targetId !== getVisibleTargetId(),
  );
  for (const item of newItems.slice(0, MAX_ALERTS_PER_CHECK).reverse()) {
    const { excerpt, targetType, targetId } = item;
    await notifier.showAlert({ title: describeAlert(item), body: excerpt, targetType, targetId });
  }
}

/** Raises one alert for each new unread notification. Checks run in turn, so that none alerts twice. */
export function checkForAlerts(): Promise<void> {
  const check = lastCheck.then(showNewAlerts);
  lastCheck = check.catch(() => undefined);
  return check;
}

/** The periodic check, which also runs when the system has started the app without its screens. */
export async function checkInBackground(): Promise<void> {
  if (!navigationRef.isReady()) await Promise.all([loadSettings(), loadSession()]);
  if (!session$.user.peek()) return;
  await checkForAlerts();
  const { count } = await api.get('/notifications/unread-count');
  await getDevice().notifier.setBadgeCount(count);
}
