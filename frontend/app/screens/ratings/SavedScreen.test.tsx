import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildProfessorSummary,
  buildReview,
  getLastQuery,
  replyWithItems,
  replyWithProfessor,
} from '../../../tests/ratingsFixtures';
import { buildUser, renderApp, setOffline } from '../../../tests/renderApp';

test('a saved professor that was never opened on this phone is readable offline', async () => {
  replyWithItems('/me/saved-entries', [buildProfessorSummary()]);
  replyWithProfessor({ isSaved: true });
  replyWithItems('/reviews', [buildReview()]);
  await renderApp('Saved', { user: buildUser() });
  await waitFor(() => expect(getLastQuery('/reviews')).toBeDefined());
  setOffline(true);

  fireEvent.press(screen.getByText('Mohammed Al-Harbi'));

  expect(await screen.findByText(buildReview().text)).toBeOnTheScreen();
});

test('an empty list explains how to save', async () => {
  replyWithItems('/me/saved-entries', []);

  await renderApp('Saved', { user: buildUser() });

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
