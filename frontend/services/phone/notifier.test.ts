import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { checkInBackground } from '../notifications/alerts';
import { phoneNotifier } from './notifier';

jest.mock('../notifications/alerts', () => ({ checkInBackground: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { Available, Restricted } = BackgroundTask.BackgroundTaskStatus;
const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
const target = { targetType: 'chat', targetId: 'chat-1' } as const;
const alert = { ...target, title: 'Omar K. sent you a message', body: 'Is it available?' };

function buildResponse() {
  return { notification: { request: { content: { data: target } } } } as never;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('the permission response %j is %s', async (response, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as never);

  expect(await phoneNotifier.getPermission()).toBe(expected);
});

test('the device token names its platform', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'device-1' });

  expect(await phoneNotifier.getDeviceToken()).toEqual({ token: 'device-1', platform: Platform.OS });
});

test('a build without push support has no device token', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('removed from Expo Go'));

  expect(await phoneNotifier.getDeviceToken()).toBeNull();
});

test('an alert is immediate, and uses the created channel on Android', async () => {
  await phoneNotifier.showAlert(alert);

  const [channelId] = jest.mocked(Notifications.setNotificationChannelAsync).mock.lastCall ?? [];
  const trigger = Platform.OS === 'android' ? { channelId } : null;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(expect.objectContaining({ trigger }));
});

test("dismissing a target removes that target's alert", async () => {
  await phoneNotifier.showAlert(alert);

  await phoneNotifier.dismissAlerts(target.targetId);

  const [{ identifier }] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('the tap that started the app is reported and cleared', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(buildResponse());
  const listener = jest.fn();

  phoneNotifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  phoneNotifier.subscribeToTaps(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0](buildResponse());

  expect(listener.mock.calls).toEqual([[target]]);
});

test('the background check registers the task that the import defined', async () => {
  jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValue(Available);

  await phoneNotifier.setBackgroundCheck(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('no task is registered where background tasks are restricted', async () => {
  jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValue(Restricted);

  await phoneNotifier.setBackgroundCheck(true);

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('a failed background check is reported to the system', async () => {
  jest.mocked(checkInBackground).mockRejectedValue(new Error('network'));

  expect(await runTask({} as never)).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
