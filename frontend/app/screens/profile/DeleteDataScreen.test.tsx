import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';

test('a failed deletion request stays on the confirmation with an error', async () => {
  server.onPost('/deletion-requests').networkError();
  await renderApp('DeleteData', { user: buildUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Delete my account and data' }));

  expect(await screen.findByText(/can't reach Zameel/)).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('DeleteData');
});

test('deletion cannot be confirmed offline', async () => {
  await renderApp('DeleteData', { user: buildUser() });

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeDisabled();
});

test('a suspended student can request deletion', async () => {
  await renderApp('DeleteData', { user: buildUser({ status: 'suspended' }) });

  expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeEnabled();
});
