import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSignIn } from '../services/account/access';
import { signOut } from '../services/account/profile';
import { getDevice } from '../services/device';
import { navigationRef } from '../services/navigation';
import { listStoredKeys } from '../services/storage';
import { saveDraft } from '../stores/drafts';
import { showMenu } from '../stores/overlays';
import { endSession, session$ } from '../stores/session';
import { buildUser, closeApp, getCurrentRoute, renderApp, server } from '../tests/renderApp';

async function typeDisplayName(name: string) {
  await renderApp('Onboarding', { user: buildUser() });
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
}

function pressContinue() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('a 401 opens sign-in', async () => {
  server.onGet('/me').reply(401, { code: 'unauthenticated' });

  await renderApp('Terms', { user: buildUser() });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('a draft survives a 401 and a restart', async () => {
  server.onPatch('/me').reply(401, { code: 'unauthenticated' });
  await typeDisplayName('Lulu');
  pressContinue();
  await screen.findByText(/What you wrote is saved/);

  closeApp();
  await renderApp('Onboarding', { user: buildUser() });

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Lulu');
});

test("another account does not see the first account's draft", async () => {
  await typeDisplayName('Lulu');

  closeApp();
  await renderApp('Onboarding', { user: buildUser({ id: 'user-2', displayName: 'Omar K.' }) });

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Omar K.');
});

test('a double tap submits once', async () => {
  server.onPatch('/me').reply(200, buildUser());
  await typeDisplayName('Lulu');

  pressContinue();
  pressContinue();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  expect(server.history.patch).toHaveLength(1);
});

test('sign-out leaves no key of the account on the device', async () => {
  await typeDisplayName('Lulu');

  await act(signOut);

  expect((await listStoredKeys()).filter((key) => key.includes('user'))).toEqual([]);
});

test('sign-out removes the cached files', async () => {
  await renderApp('Terms', { user: buildUser() });

  await act(signOut);

  expect(getDevice().removeCachedFiles).toHaveBeenCalled();
});

test('a draft is not stored after its account signs out', async () => {
  await renderApp('Terms', { user: buildUser() });
  await act(signOut);

  await saveDraft('user-1', 'post', { values: 'Late text', idempotencyKey: 'key' });

  expect((await listStoredKeys()).filter((key) => key.includes('user-1'))).toEqual([]);
});

test('a form that is sent without a session opens sign-in', async () => {
  server.onPost('/posts').reply(401, { code: 'unauthenticated' });
  await renderApp('Composer');
  fireEvent.changeText(screen.getByLabelText('Your update'), 'The library is open late');

  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('an action is not resumed after its sign-in screen was closed', async () => {
  const action = jest.fn();
  server.onPatch('/me').reply(200, buildUser());
  await renderApp('Terms', { user: buildUser() });
  act(() => openSignIn(action));
  act(() => navigationRef.goBack());
  act(() => navigationRef.navigate('Onboarding'));

  pressContinue();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  expect(action).not.toHaveBeenCalled();
});

test('an open sheet closes when the session expires', async () => {
  await renderApp('Terms', { user: buildUser() });
  act(() => showMenu({ title: 'Post options', actions: [] }));

  await act(() => endSession('expired'));

  expect(screen.queryByText('Post options')).toBeNull();
});

test('a request that gets no response rechecks the connection', async () => {
  jest.mocked(NetInfo.refresh).mockClear();
  server.onGet('/me').networkError();

  await renderApp('Terms', { user: buildUser() });

  await waitFor(() => expect(NetInfo.refresh).toHaveBeenCalled());
});

test('a tab keeps its params when the user returns to it', async () => {
  await renderApp('Profile');
  act(() => navigationRef.navigate('Tabs', { screen: 'Home', params: { publishedPostId: 'post-1' } }));
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));

  expect(getCurrentRoute()?.params).toEqual({ publishedPostId: 'post-1' });
});

test('a renewed token replaces the stored one', async () => {
  server.onGet('/me').reply(200, buildUser(), { 'x-session-token': 'renewed-token' });

  await renderApp('Terms', { user: buildUser() });

  await waitFor(() => expect(session$.token.peek()).toBe('renewed-token'));
});

test('a token left in the keychain by an earlier install is removed', async () => {
  const remove = jest.fn();

  await renderApp('Terms', { device: { tokenStorage: { read: async () => 'old-token', write: jest.fn(), remove } } });

  expect(remove).toHaveBeenCalled();
});

test('a write that is refused as suspended turns the app read-only', async () => {
  server.onPatch('/me').reply(403, { code: 'suspended' });
  await typeDisplayName('Lulu');

  pressContinue();

  await waitFor(() => expect(session$.user.peek()?.status).toBe('suspended'));
});
