import type { Notifier } from '../../services/notifications/notifier';

/** The browser preview has no notification center: permission is granted and alerts go nowhere. */
export const fakeNotifier: Notifier = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve(),
  getDeviceToken: () => Promise.resolve(null),
  showAlert: () => Promise.resolve(),
  dismissAlerts: () => Promise.resolve(),
  setBadgeCount: () => Promise.resolve(),
  subscribeToTaps: () => () => undefined,
  setBackgroundCheck: () => Promise.resolve(),
};
