import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '../../../services/api/types';
import { getDevice } from '../../../services/device';
import { queryClient } from '../../../services/queryClient';
import { buildOptions, buildPoll, buildPost } from '../../../tests/buildPost';
import { createDeferredReply } from '../../../tests/deferredReply';
import { emitServerEvent } from '../../../tests/fakeSocket';
import { buildUser, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';
import { recordRenderedTexts } from '../../../tests/renderedTexts';

const votedPoll = buildPoll({ pollOptions: buildOptions(1, 1, 0), votedOptionIndex: 0, pollRevision: 2 });

async function openHome(items: Schemas['Post'][], options: Parameters<typeof renderApp>[1] = { user: buildUser() }) {
  server.onGet('/posts').reply(200, { items, nextPage: null });
  await renderApp('Home', options);
  await screen.findByText(items[0]?.text ?? 'No posts yet. Start the conversation.');
}

function getLastTimelineQuery() {
  return server.history.get.filter(({ url }) => url === '/posts').at(-1)?.params;
}

test('an empty timeline leads to the composer', async () => {
  await openHome([]);

  fireEvent.press(screen.getByRole('button', { name: 'Write a post' }));

  expect(getCurrentRoute()?.name).toBe('Composer');
});

test("the timeline starts at the user's university", async () => {
  await openHome([buildPost()]);

  expect(getLastTimelineQuery()).toEqual({ universityId: 'university-1' });
});

test('All campuses drops the university filter', async () => {
  await openHome([buildPost()]);

  fireEvent.press(screen.getByRole('radio', { name: 'All campuses' }));

  await waitFor(() => expect(getLastTimelineQuery()).toEqual({}));
});

test('a like shows before the server answers', async () => {
  server.onPut('/posts/post-1/like').reply(createDeferredReply().reply);
  await openHome([buildPost()]);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Like, 3' }));

  expect(await screen.findByRole('checkbox', { name: 'Like, 4' })).toBeChecked();
});

test('a failed like rolls back', async () => {
  server.onPut('/posts/post-1/like').networkError();
  await openHome([buildPost()]);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Like, 3' }));

  await screen.findByText(/can't reach Zameel/);
  expect(await screen.findByRole('checkbox', { name: 'Like, 3' })).not.toBeChecked();
});

test('a changed vote shows before the server answers', async () => {
  server.onPost('/posts/post-1/vote').reply(createDeferredReply().reply);
  await openHome([votedPoll]);

  fireEvent.press(screen.getByRole('radio', { name: 'Lounge, 50%' }));

  expect(await screen.findByRole('radio', { name: 'Lounge, 100%' })).toBeChecked();
});

test('a vote that arrives after the close shows the final result', async () => {
  server.onPost('/posts/post-1/vote').reply(409, { code: 'poll_closed' });
  server.onGet('/posts/post-1').reply(200, { ...votedPoll, isPollClosed: true });
  await openHome([votedPoll]);

  fireEvent.press(screen.getByRole('radio', { name: 'Lounge, 50%' }));

  expect(await screen.findByText('2 votes · final result')).toBeOnTheScreen();
});

test('a vote re-renders no other row', async () => {
  server.onPost('/posts/post-1/vote').reply(200, votedPoll);
  await openHome([buildPoll(), buildPost({ id: 'post-2', text: 'Another row' })]);
  await screen.findByText('Another row');
  const listRenderedTexts = recordRenderedTexts();

  fireEvent.press(screen.getByRole('radio', { name: 'Library' }));

  await screen.findByRole('radio', { name: 'Library, 50%' });
  expect(listRenderedTexts()).toContain('Where do you study?');
  expect(listRenderedTexts()).not.toContain('Another row');
});

test('a poll:update event changes the counts', async () => {
  await openHome([votedPoll]);

  emitServerEvent('poll:update', { postId: 'post-1', pollOptions: buildOptions(1, 3, 0), pollRevision: 4 });

  expect(await screen.findByRole('radio', { name: 'Lounge, 75%' })).toBeOnTheScreen();
});

test('a like survives a refetch that started before it', async () => {
  server.onPut('/posts/post-1/like').reply(200, buildPost({ isLiked: true, likeCount: 4 }));
  await openHome([buildPost()]);
  const staleRefetch = createDeferredReply();
  server.onGet('/posts').reply(staleRefetch.reply);
  emitServerEvent('resync', {});
  fireEvent.press(screen.getByRole('checkbox', { name: 'Like, 3' }));
  await waitFor(() => expect(queryClient.getMutationCache().getAll()[0]?.state.status).toBe('success'));

  staleRefetch.send([200, { items: [buildPost(), buildPost({ id: 'post-2', text: 'Another row', likeCount: 0 })] }]);

  await screen.findByText('Another row');
  expect(screen.getByRole('checkbox', { name: 'Like, 4' })).toBeChecked();
});

test('a guest who votes is asked to sign in', async () => {
  await openHome([buildPoll()], {});

  fireEvent.press(screen.getByRole('radio', { name: 'Library' }));

  expect(getCurrentRoute()?.name).toBe('SignIn');
});

test('sharing hands the deep link to the share sheet', async () => {
  await openHome([buildPost()]);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(getDevice().sharer.shareText).toHaveBeenCalledWith('The library is open late\nzameel://posts/post-1');
});

test('Post is disabled offline', async () => {
  await openHome([buildPost()]);

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});
