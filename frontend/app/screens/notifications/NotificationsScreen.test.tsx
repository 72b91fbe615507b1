import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeNotifier } from '../../../dev/fakes/notifier';
import { createDeferredReply } from '../../../tests/deferredReply';
import { emitServerEvent } from '../../../tests/fakeSocket';
import { buildNotification, mockNotifications } from '../../../tests/notifications';
import { buildUser, getCurrentRoute, getSentBodies, renderApp, server } from '../../../tests/renderApp';

const user = buildUser();

test('a tap opens the item and marks its notifications read', async () => {
  mockNotifications([
    buildNotification({ kind: 'entry_approved', actor: undefined, targetType: 'course', targetId: 'course-1' }),
  ]);
  await renderApp('Notifications', { user });

  fireEvent.press(await screen.findByText('Your suggestion was approved'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Course', params: { id: 'course-1' } });
  await waitFor(() => expect(getSentBodies('post', '/notifications/read')).toEqual([{ targetId: 'course-1' }]));
});

test('Mark all as read sends no filter', async () => {
  mockNotifications([buildNotification()]);
  await renderApp('Notifications', { user });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(getSentBodies('post', '/notifications/read')).toEqual([{}]));
});

test("a notification is worded in the app's language", async () => {
  mockNotifications([buildNotification({ kind: 'content_hidden', subjectType: 'post', actor: undefined })]);
  await renderApp('Notifications', { user, language: 'ar' });

  expect(await screen.findByText('أُخفي منشورك')).toBeOnTheScreen();
});

test("a blocked permission offers the system's settings", async () => {
  mockNotifications([]);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('Notifications', {
    user,
    device: { notifier: { ...fakeNotifier, getPermission: async () => 'blocked' } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a notification that arrives during the first load is shown', async () => {
  const firstLoad = createDeferredReply();
  server.onGet('/notifications').reply(firstLoad.reply);
  await renderApp('Notifications', { user });
  mockNotifications([buildNotification()]);
  emitServerEvent('notification:new', buildNotification());

  firstLoad.send([200, { items: [], nextPage: null }]);

  expect(await screen.findByText('Is it available?')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderApp('Notifications');

  expect(await screen.findByText('Sign in to see this')).toBeOnTheScreen();
});
