import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendMessage } from '../../../services/chat/sender';
import { hasUnsyncedGpaEdits } from '../../../stores/gpa/syncStatus';
import { session$ } from '../../../stores/session';
import { settings$ } from '../../../stores/settings';
import { buildUser, getCurrentRoute, getSentBodies, renderApp, server } from '../../../tests/renderApp';

jest.mock('../../../stores/gpa/syncStatus', () => ({
  ...jest.requireActual('../../../stores/gpa/syncStatus'),
  hasUnsyncedGpaEdits: jest.fn(),
}));

const departingUser = buildUser({ deletionRequestedAt: '2030-01-10T09:00:00Z', deletionDueAt: '2030-01-24T09:00:00Z' });

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a guest sees the invitation and the device settings, and no account rows', async () => {
  await renderApp('Profile');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete my data')).toBeNull();
});

test('a count opens its list', async () => {
  server.onGet('/me/counts').reply(200, { reviewCount: 7, listingCount: 3, postCount: 12, savedCount: 5 });
  await renderApp('Profile', { user: buildUser() });

  await pressButton('Listings 3');

  expect(getCurrentRoute()?.name).toBe('MyListings');
});

test.each([
  ['student', 0],
  ['moderator', 1],
] as const)('a %s has %i Moderation rows', async (role, rowCount) => {
  await renderApp('Profile', { user: buildUser({ role }) });

  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(rowCount);
});

test('the coming-soon row has no action', async () => {
  await renderApp('Profile', { user: buildUser() });

  expect(screen.getByText('Coming soon: Hire Me, Groups')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Coming soon/ })).toBeNull();
});

test('a saved name shows on the profile', async () => {
  server.onPatch('/me').reply(200, buildUser({ displayName: 'Layla Haddad' }));
  await renderApp('Profile', { user: buildUser() });
  await pressButton('Edit profile');

  fireEvent.changeText(await screen.findByLabelText('Display name'), ' Layla Haddad ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Layla Haddad' })).toBeOnTheScreen();
  expect(getSentBodies('patch', '/me')).toEqual([{ displayName: 'Layla Haddad', universityId: 'university-1' }]);
});

test('choosing an appearance applies it', async () => {
  await renderApp('Profile');

  await pressButton('Appearance, Dark');
  await pressButton('Light');

  expect(settings$.appearance.peek()).toBe('light');
});

test('choosing Arabic asks the phone for a right-to-left layout', async () => {
  const applyLayoutDirection = jest.fn();
  await renderApp('Profile', { device: { applyLayoutDirection } });

  await pressButton('Language, English');
  await pressButton('العربية');

  await waitFor(() => expect(applyLayoutDirection).toHaveBeenLastCalledWith(true));
});

test('an export is shared as one JSON file', async () => {
  const data = { exportedAt: '2027-01-10T12:00:00Z', records: { posts: [] } };
  const sharer = { shareText: jest.fn(), shareJsonFile: jest.fn() };
  server.onGet('/me/export').reply(200, data);
  await renderApp('Profile', { user: buildUser(), device: { sharer } });

  await pressButton('Export my data');

  await waitFor(() =>
    expect(sharer.shareJsonFile).toHaveBeenCalledWith('zameel-2027-01-10.json', JSON.stringify(data, null, 2)),
  );
});

test('sign-out waits for a confirmation while GPA edits are unsynced', async () => {
  jest.mocked(hasUnsyncedGpaEdits).mockReturnValueOnce(true);
  await renderApp('Profile', { user: buildUser() });

  await pressButton('Sign out');
  await screen.findByText("Some grades aren't backed up");
  expect(session$.user.peek()).not.toBeNull();

  await pressButton('Sign out anyway');
  await waitFor(() => expect(session$.user.peek()).toBeNull());
});

test('sign-out waits for a confirmation while a message is unsent', async () => {
  await renderApp('Profile', { user: buildUser() });
  act(() => sendMessage('chat-1', 'Is it still available?'));

  await pressButton('Sign out');

  expect(await screen.findByText("Some messages haven't been sent")).toBeOnTheScreen();
  expect(session$.user.peek()).not.toBeNull();
});

test('a confirmed deletion shows its date on the profile', async () => {
  server.onPost('/deletion-requests').reply(201, departingUser);
  await renderApp('Profile', { user: buildUser() });

  await pressButton('Delete my data');
  await pressButton('Delete my account and data');

  expect(await screen.findByText(/will be deleted on 24 January 2030/)).toBeOnTheScreen();
});

test('cancelling a deletion removes the notice', async () => {
  server.onDelete('/deletion-requests').reply(200, buildUser());
  await renderApp('Profile', { user: departingUser });

  await pressButton('Cancel deletion');

  await waitFor(() => expect(screen.queryByText('Deletion requested')).toBeNull());
});
