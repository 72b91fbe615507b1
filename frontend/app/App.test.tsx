import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../services/account/profile';
import { listStoredKeys } from '../services/storage';
import { session$ } from '../stores/session';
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
