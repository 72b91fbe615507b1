import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approvedProfessor, moderator } from '../../../tests/moderationBuilders';
import { getCurrentRoute, getSentBodies, renderApp, server } from '../../../tests/renderApp';

const source = { ...approvedProfessor, id: 'professor-2', name: 'Leena Hadad' };

async function renderMerge() {
  server.onGet('/search').reply(200, { items: [source, approvedProfessor] });
  server.onPost('/moderation/actions').reply(204);
  const params = { type: 'professor', id: source.id, name: source.name, universityId: 'university-1' };
  await renderApp('MergeEntry', { user: moderator, params });
  return screen.findByRole('button', { name: 'Merge into Lina Haddad' });
}

test('the source is not offered as its own target', async () => {
  await renderMerge();

  expect(screen.queryByRole('button', { name: 'Merge into Leena Hadad' })).toBeNull();
});

test('a confirmed merge is sent and closes the screen', async () => {
  fireEvent.press(await renderMerge());

  fireEvent.press(await screen.findByLabelText('Merge'));

  await waitFor(() => expect(getCurrentRoute()?.name).not.toBe('MergeEntry'));
  expect(getSentBodies('post', '/moderation/actions')).toEqual([
    { action: 'merge', targetType: 'professor', targetId: source.id, mergeIntoId: approvedProfessor.id },
  ]);
});

test('a cancelled merge sends nothing', async () => {
  fireEvent.press(await renderMerge());

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByText('Merge into Lina Haddad?')).toBeNull());
  expect(getSentBodies('post', '/moderation/actions')).toEqual([]);
});
