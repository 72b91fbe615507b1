import { act, waitFor } from '@testing-library/react-native';
import { fakeNotifier } from '../../dev/fakes/notifier';
import { navigationRef } from '../../services/navigation';
import { checkForAlerts, checkInBackground } from '../../services/notifications/alerts';
import type { Notifier } from '../../services/notifications/notifier';
import { openTarget } from '../../services/notifications/targets';
import { emitServerEvent } from '../../tests/fakeSocket';
import { buildNotification, mockNotifications } from '../../tests/notifications';
import { buildUser, closeApp, getCurrentRoute, getSentBodies, renderApp } from '../../tests/renderApp';

type StartOptions = { route?: string; params?: object; hasNotifications?: boolean; notifier?: Partial<Notifier> };

async function startApp({ route = 'Notifications', params, hasNotifications = true, ...options }: StartOptions = {}) {
  const notifier = {
    ...fakeNotifier,
    showAlert: jest.fn(fakeNotifier.showAlert),
    setBadgeCount: jest.fn(fakeNotifier.setBadgeCount),
    ...options.notifier,
  };
  mockNotifications([]);
  await renderApp(route, { params, user: buildUser({ hasNotifications }), device: { notifier } });
  await checkForAlerts();
  return notifier;
}

async function deliverNotification(notification = buildNotification()) {
  mockNotifications([notification]);
  emitServerEvent('notification:new', notification);
  emitServerEvent('push:alert', { title: 'Omar K.', body: notification.excerpt });
  await checkForAlerts();
}

test('a pushed message raises one alert', async () => {
  const notifier = await startApp();

  await deliverNotification();

  expect(jest.mocked(notifier.showAlert).mock.calls).toEqual([
    [{ title: 'Omar K. sent you a message', body: 'Is it available?', targetType: 'chat', targetId: 'chat-1' }],
  ]);
});

test('the chat on screen raises no alert', async () => {
  const notifier = await startApp({ route: 'Chat', params: { id: 'chat-1' } });

  await deliverNotification();

  expect(notifier.showAlert).not.toHaveBeenCalled();
});

test('an account with notifications off gets no alert', async () => {
  const notifier = await startApp({ hasNotifications: false });

  await deliverNotification();

  expect(notifier.showAlert).not.toHaveBeenCalled();
});

test('the badge counts without the permission', async () => {
  const notifier = await startApp({ notifier: { getPermission: async () => 'blocked' } });

  await deliverNotification();

  await waitFor(() => expect(notifier.setBadgeCount).toHaveBeenLastCalledWith(1));
  expect(notifier.showAlert).not.toHaveBeenCalled();
});

test('an alert does not say that the user wrote a review', async () => {
  const notifier = await startApp();

  await deliverNotification(buildNotification({ kind: 'content_hidden', subjectType: 'review', actor: undefined }));

  expect(notifier.showAlert).toHaveBeenCalledWith(expect.objectContaining({ title: 'Something you wrote was hidden' }));
});

test('the background check alerts with no screen mounted', async () => {
  const notifier = await startApp();
  closeApp();
  mockNotifications([buildNotification()]);

  await checkInBackground();

  expect(notifier.showAlert).toHaveBeenCalledTimes(1);
});

test('the tap that started the app opens its item', async () => {
  const subscribeToTaps: Notifier['subscribeToTaps'] = (listener) => {
    listener({ targetType: 'post', targetId: 'post-1' });
    return () => undefined;
  };

  await startApp({ notifier: { subscribeToTaps } });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Post', params: { id: 'post-1' } }));
});

test('the device token is saved once alerts are allowed', async () => {
  const deviceToken = { token: 'device-1', platform: 'ios' } as const;

  await startApp({ notifier: { getDeviceToken: async () => deviceToken } });

  await waitFor(() => expect(getSentBodies('put', '/me/device-token')).toEqual([deviceToken]));
});

test('the badge is not cleared while the unread count loads', async () => {
  const setBadgeCount = jest.fn(fakeNotifier.setBadgeCount);
  mockNotifications([buildNotification()]);

  await renderApp('Profile', { user: buildUser(), device: { notifier: { ...fakeNotifier, setBadgeCount } } });

  await waitFor(() => expect(setBadgeCount).toHaveBeenCalledWith(1));
  expect(setBadgeCount).not.toHaveBeenCalledWith(0);
});

test('the background check is not unregistered while the permission loads', async () => {
  const setBackgroundCheck = jest.fn(fakeNotifier.setBackgroundCheck);

  await startApp({ notifier: { setBackgroundCheck } });

  await waitFor(() => expect(setBackgroundCheck.mock.calls).toEqual([[true]]));
});

test.each([
  ['another chat opens above the open one', 'chat-2', ['chat-1', 'chat-2']],
  ['the open chat is not opened twice', 'chat-1', ['chat-1']],
])('%s', async (_name, targetId, expectedIds) => {
  await startApp({ route: 'Chat', params: { id: 'chat-1' } });

  act(() => openTarget({ targetType: 'chat', targetId }));

  const chatRoutes = navigationRef.getRootState()?.routes.filter(({ name }) => name === 'Chat');
  expect(chatRoutes?.map(({ params }) => params)).toEqual(expectedIds.map((id) => ({ id })));
});
