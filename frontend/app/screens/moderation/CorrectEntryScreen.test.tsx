import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { moderator, pendingProfessor } from '../../../tests/moderationBuilders';
import { getSentBodies, renderApp, server } from '../../../tests/renderApp';

async function saveName(name: string) {
  server.onPost('/moderation/actions').reply(204);
  await renderApp('CorrectEntry', { user: moderator, params: { entry: pendingProfessor } });
  fireEvent.changeText(await screen.findByLabelText('Full name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('only the edited field is sent', async () => {
  await saveName('Lina Haddad');

  await waitFor(() =>
    expect(getSentBodies('post', '/moderation/actions')).toEqual([
      { action: 'correct', targetType: 'professor', targetId: pendingProfessor.id, changes: { name: 'Lina Haddad' } },
    ]),
  );
});

test('an empty name shows an error', async () => {
  await saveName('');

  expect(await screen.findByText('Write at least 2 characters')).toBeOnTheScreen();
});
