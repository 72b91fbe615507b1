import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, renderApp, server, setOffline } from '../../../tests/renderApp';

async function renderBlockedUser() {
  const items = [{ id: 'user-2', displayName: 'Nabil W.', blockedAt: '2027-01-01T12:00:00Z' }];
  server.onGet('/blocks').reply(() => [200, { items: server.history.delete.length ? [] : items }]);
  server.onDelete('/blocks/user-2').reply(204);
  await renderApp('BlockedUsers', { user: buildUser() });
  await screen.findByText('Nabil W.');
}

test('unblocking removes the user from the list', async () => {
  await renderBlockedUser();

  fireEvent.press(screen.getByRole('button', { name: 'Unblock' }));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('unblocking is disabled offline', async () => {
  await renderBlockedUser();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Unblock' })).toBeDisabled();
});
