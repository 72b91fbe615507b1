import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../../tests/buildPost';
import { buildUser, getCurrentRoute, renderApp, server } from '../../../tests/renderApp';

const COMMENTS_PATH = '/posts/post-1/comments';

async function openPost(post = buildPost()) {
  server.onGet('/posts/post-1').reply(200, post);
  server.onGet(COMMENTS_PATH).reply(200, { items: [], nextPage: null });
  await renderApp('Post', { params: { id: 'post-1' }, user: buildUser() });
  await screen.findByText('No comments yet');
}

function sendComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a comment'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a sent comment moves from the input to the list', async () => {
  const comment = { id: 'comment-1', postId: 'post-1', authorId: 'user-1', authorName: 'Layla H.', text: 'Thanks' };
  server.onPost(COMMENTS_PATH).reply(201, { ...comment, status: 'visible', createdAt: '2027-01-01T00:00:00Z' });
  await openPost();

  sendComment('Thanks');

  expect(await screen.findByText('Thanks')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
});

test('a failed comment stays in the input', async () => {
  server.onPost(COMMENTS_PATH).networkError();
  await openPost();

  sendComment('Thanks');

  await screen.findByText(/can't reach Zameel/);
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Thanks');
});

test('the author deletes the post after confirming', async () => {
  server.onDelete('/posts/post-1').reply(204);
  await openPost(buildPost({ authorId: 'user-1' }));

  fireEvent.press(screen.getByRole('button', { name: /Options for the post/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete this post?');
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await screen.findByText('Post deleted');
  expect(getCurrentRoute()?.name).not.toBe('Post');
});

test("another user's post offers Report and no Delete", async () => {
  await openPost();

  fireEvent.press(screen.getByRole('button', { name: /Options for the post/ }));

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a hidden post has no comment input', async () => {
  await openPost(buildPost({ authorId: 'user-1', status: 'hidden' }));

  expect(screen.queryByLabelText('Write a comment')).toBeNull();
});

test('a link to a deleted post says that it is gone', async () => {
  server.onGet('/posts/post-1').reply(404, { code: 'not_found' });

  await renderApp('Post', { params: { id: 'post-1' } });

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
