import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, renderApp, server, setOffline } from '../../../tests/renderApp';

async function saveDisplayName(name: string) {
  await renderApp('EditProfile', { user: buildUser() });
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['L', 'Write at least 2 characters'],
  ['L'.repeat(31), 'Keep it to 30 characters'],
])('the name %s gets the error "%s"', async (name, message) => {
  await saveDisplayName(name);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  server.onPatch('/me').networkError();

  await saveDisplayName('Lulu');

  await screen.findByText(/can't reach Zameel/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Lulu');
});

test('saving is disabled offline', async () => {
  await renderApp('EditProfile', { user: buildUser() });

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
