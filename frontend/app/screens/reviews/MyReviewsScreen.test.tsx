import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfessorSummary, buildReview, replyWithItems } from '../../../tests/ratingsFixtures';
import { buildUser, renderApp, server } from '../../../tests/renderApp';

test('a deleted review leaves the list, even when the refetch fails', async () => {
  replyWithItems('/me/reviews', [{ review: buildReview({ isMine: true }), target: buildProfessorSummary() }]);
  server.onDelete('/reviews/review-1').reply(() => {
    server.onGet('/me/reviews').networkError();
    return [200, buildReview()];
  });
  await renderApp('MyReviews', { user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete review' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
