import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { checkInBackground } from '../notifications/alerts';
import type { NotificationTarget, Notifier } from '../notifications/notifier';

const CHANNEL_ID = 'activity';
const TASK_NAME = 'check-notifications';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const CHECK_INTERVAL_MINUTES = 15;

/** Android needs the channel before it shows the permission prompt or an alert. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

// The system can start the app for this task alone, with no component mounted, so it is defined on import.
TaskManager.defineTask(TASK_NAME, () =>
  checkInBackground().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export const phoneNotifier: Notifier = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // On Android, `granted` can be true while the app's notifications are disabled, and no prompt changes that.
    return canAskAgain && !granted ? 'askable' : 'blocked';
  },

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // Expo Go and Android builds without a Firebase configuration have no token; local alerts need none.
      return null;
    }
  },

  async showAlert({ title, body, targetType, targetId }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: targetId,
      content: { title, body, sound: true, data: { targetType, targetId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAlerts(targetId) {
    return targetId ? Notifications.dismissNotificationAsync(targetId) : Notifications.dismissAllNotificationsAsync();
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as NotificationTarget);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  async setBackgroundCheck(isEnabled) {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
    if (isEnabled) await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: CHECK_INTERVAL_MINUTES });
    else await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  },
};
