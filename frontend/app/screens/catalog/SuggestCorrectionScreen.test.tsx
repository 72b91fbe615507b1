import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, getSentBodies, renderApp, server } from '../../../tests/renderApp';

const PROFESSOR = {
  id: 'professor-1',
  name: 'Lina Hadad',
  nameAr: '',
  department: 'Law',
  university: buildUser().university,
};

async function openScreen() {
  await renderApp('SuggestCorrection', { params: { type: 'professor', id: PROFESSOR.id }, user: buildUser() });
}

test('only the changed field is sent', async () => {
  server.onGet('/professors/professor-1').reply(200, PROFESSOR);
  server.onPost('/corrections').reply(201, {});
  await openScreen();
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Lina Haddad');

  fireEvent.press(screen.getByRole('button', { name: 'Send correction' }));

  await screen.findByText(/A moderator will check your correction/);
  expect(getSentBodies('post', '/corrections')).toEqual([
    { targetType: 'professor', targetId: PROFESSOR.id, changes: { name: 'Lina Haddad' }, note: '' },
  ]);
});

test('an unchanged form gets an inline error', async () => {
  server.onGet('/professors/professor-1').reply(200, PROFESSOR);
  await openScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Send correction' }));

  expect(await screen.findByText(/Change a field, or write a note/)).toBeOnTheScreen();
});

test('a removed entry shows the removed state', async () => {
  server.onGet('/professors/professor-1').reply(404, { code: 'not_found' });

  await openScreen();

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
