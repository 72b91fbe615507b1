import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '../../../services/api/types';
import { buildComment, buildPost } from '../../../tests/buildPost';
import { createDeferredReply } from '../../../tests/deferredReply';
import { emitServerEvent } from '../../../tests/fakeSocket';
import { buildNotification } from '../../../tests/notifications';
import { buildUser, getCurrentRoute, renderApp, server } from '../../../tests/renderApp';
import { recordRenderedTexts } from '../../../tests/renderedTexts';

const COMMENTS_PATH = '/posts/post-1/comments';

async function openPost(post = buildPost(), comments: Schemas['Comment'][] = []) {
  server.onGet('/posts/post-1').reply(200, post);
  server.onGet(COMMENTS_PATH).reply(200, { items: comments, nextPage: null });
  await renderApp('Post', { params: { id: 'post-1' }, user: buildUser() });
  await screen.findByText(comments[0]?.text ?? 'No comments yet');
}

function sendComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a comment'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a sent comment moves from the input to the list', async () => {
  server.onPost(COMMENTS_PATH).reply(201, buildComment());
  await openPost();

  sendComment('Thanks');

  expect(await screen.findByText('Thanks')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
});

test('a sent comment survives a refetch that started before it', async () => {
  server.onPost(COMMENTS_PATH).reply(201, buildComment());
  await openPost();
  const staleRefetch = createDeferredReply();
  server.onGet(COMMENTS_PATH).reply(staleRefetch.reply);
  emitServerEvent('resync', {});
  sendComment('Thanks');
  await screen.findByText('Thanks');

  staleRefetch.send([200, { items: [buildComment({ id: 'comment-0', text: 'Room 3B' })], nextPage: null }]);

  await screen.findByText('Room 3B');
  expect(await screen.findByText('Thanks')).toBeOnTheScreen();
});

test('the comment count rises after a refetch of the post that started before the comment', async () => {
  server.onPost(COMMENTS_PATH).reply(201, buildComment());
  await openPost();
  const staleRefetch = createDeferredReply();
  server.onGet('/posts/post-1').reply(staleRefetch.reply);
  emitServerEvent('resync', {});
  sendComment('Thanks');
  await screen.findByText('Thanks');
  server.onGet('/posts/post-1').reply(200, buildPost({ commentCount: 1 }));

  staleRefetch.send([200, buildPost()]);

  expect(await screen.findByRole('button', { name: 'Comments, 1' })).toBeOnTheScreen();
});

test('a comment that the author is notified of appears in the open post', async () => {
  await openPost(buildPost({ authorId: 'user-1' }));
  server.onGet(COMMENTS_PATH).reply(200, { items: [buildComment({ text: 'Room 3B' })], nextPage: null });

  emitServerEvent('notification:new', buildNotification({ kind: 'comment', targetType: 'post', targetId: 'post-1' }));

  expect(await screen.findByText('Room 3B')).toBeOnTheScreen();
});

test('a keystroke re-renders no comment', async () => {
  await openPost(buildPost(), [buildComment()]);
  const listRenderedTexts = recordRenderedTexts();

  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'R');

  await screen.findByDisplayValue('R');
  expect(listRenderedTexts()).not.toContain('Thanks');
});

test('a failed comment stays in the input', async () => {
  server.onPost(COMMENTS_PATH).networkError();
  await openPost();

  sendComment('Thanks');

  await screen.findByText(/can't reach Zameel/);
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Thanks');
});

test.each([
  ['the author deletes the post after confirming', 204],
  ['a post that an earlier attempt deleted counts as deleted', 404],
])('%s', async (_, status) => {
  server.onDelete('/posts/post-1').reply(status, { code: 'not_found' });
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
