import { useEffect } from 'react';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { getDevice } from '../../services/device';
import { navigationRef } from '../../services/navigation';
import { checkForAlerts } from '../../services/notifications/alerts';
import { getVisibleTargetId, openTarget } from '../../services/notifications/targets';
import { RESYNC_EVENT } from '../../services/socket';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';
import { useSocketEvent } from '../useSocketEvent';
import { useAlertPermission } from './useAlertPermission';
import { markTargetRead, refetchNotifications, useUnreadNotificationCount } from './useNotifications';

/** Each of these steps runs again on the next event or start, so a failure needs no message. */
function ignoreFailure(): void {}

async function saveDeviceToken(): Promise<void> {
  const body = await getDevice().notifier.getDeviceToken();
  if (body) await api.put('/me/device-token', { body });
}

function useServerEvents(): void {
  useSocketEvent<Schemas['Notification']>('notification:new', ({ targetId }) => {
    if (targetId === getVisibleTargetId()) markTargetRead(targetId);
    else refetchNotifications();
  });
  useSocketEvent<Schemas['NotificationFilter']>('notification:read', ({ id, targetId }) => {
    refetchNotifications();
    if (!id) getDevice().notifier.dismissAlerts(targetId).catch(ignoreFailure);
  });
  useSocketEvent('push:alert', () => checkForAlerts().catch(ignoreFailure));
  // The socket reconnects whenever the app comes to the foreground.
  useSocketEvent(RESYNC_EVENT, () => {
    const targetId = getVisibleTargetId();
    if (targetId) markTargetRead(targetId);
    else refetchNotifications();
    checkForAlerts().catch(ignoreFailure);
  });
}

function useReadOnOpen(hasUnread: boolean): void {
  useEffect(() => {
    if (!hasUnread) return undefined;
    return navigationRef.addListener('state', () => {
      const targetId = getVisibleTargetId();
      if (targetId) markTargetRead(targetId);
    });
  }, [hasUnread]);
}

function useOpenOnTap(isSignedIn: boolean): void {
  useEffect(() => {
    if (!isSignedIn) return undefined;
    let unsubscribe: (() => void) | undefined;
    function subscribe(): void {
      unsubscribe ??= getDevice().notifier.subscribeToTaps((target) => {
        openTarget(target);
        markTargetRead(target.targetId);
      });
    }
    // A tap that started the app is reported at once, so the navigator has to be ready first.
    const stopWaiting = navigationRef.addListener('ready', subscribe);
    if (navigationRef.isReady()) subscribe();
    return () => {
      stopWaiting();
      unsubscribe?.();
    };
  }, [isSignedIn]);
}

/** Keeps the badges, the system's alerts and the device token in step with the signed-in account. */
export function useNotificationDelivery(): void {
  const user = useUser();
  const userId = user?.id;
  const { data: unreadCount = 0, isSuccess, fetchStatus } = useUnreadNotificationCount();
  const isCountCurrent = !user || (isSuccess && fetchStatus === 'idle');
  const isOffline = useIsOffline();
  const permission = useAlertPermission();
  const isAlerting = permission === 'granted' && user?.hasNotifications === true;

  useServerEvents();
  useReadOnOpen(unreadCount > 0);
  useOpenOnTap(user !== null);

  useEffect(() => {
    // A missing or cached 0 would remove the alerts that the background check raised.
    if (isCountCurrent) getDevice().notifier.setBadgeCount(unreadCount).catch(ignoreFailure);
  }, [unreadCount, isCountCurrent, isAlerting]);
  useEffect(() => {
    // Unregistering while the permission loads would race with the registration that follows it.
    if (permission) getDevice().notifier.setBackgroundCheck(isAlerting).catch(ignoreFailure);
  }, [permission, isAlerting]);
  useEffect(() => {
    if (isAlerting && !isOffline) saveDeviceToken().catch(ignoreFailure);
  }, [isAlerting, isOffline, userId]);
  useEffect(() => {
    // At start-up the socket can connect before this hook listens, so the first check does not wait for it.
    (userId ? checkForAlerts() : getDevice().notifier.dismissAlerts()).catch(ignoreFailure);
  }, [userId]);
}
