import { screen } from '@testing-library/react-native';
import { buildPost } from '../../../tests/buildPost';
import { buildUser, renderApp, server } from '../../../tests/renderApp';

test('a hidden post is marked for its author', async () => {
  server.onGet('/me/posts').reply(200, { items: [buildPost({ authorId: 'user-1', status: 'hidden' })] });

  await renderApp('MyPosts', { user: buildUser() });

  expect(await screen.findByText('Hidden from other students')).toBeOnTheScreen();
});
