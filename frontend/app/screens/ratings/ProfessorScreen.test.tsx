import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '../../../services/api/types';
import { getDevice } from '../../../services/device';
import { queryClient } from '../../../services/queryClient';
import { algebra, buildReview, getLastQuery, replyWithItems, replyWithProfessor } from '../../../tests/ratingsFixtures';
import { buildUser, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `zameel://${path}`,
}));

async function openProfessor(changes: Partial<Schemas['Professor']> = {}, reviews = [buildReview()]) {
  replyWithProfessor(changes);
  replyWithItems('/reviews', reviews);
  await renderApp('Professor', { params: { id: 'professor-1' }, user: buildUser() });
  await screen.findByText('Mohammed Al-Harbi');
}

test('the averages are shown with the university average', async () => {
  await openProfessor();

  expect(screen.getByLabelText('Quality 4.6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Take again 92%')).toBeOnTheScreen();
  expect(screen.getByText('The marker shows the university average, 3.7')).toBeOnTheScreen();
});

test('a professor with no reviews shows no zero', async () => {
  await openProfessor({ avgQuality: null, avgDifficulty: null, takeAgainPct: null, reviewCount: 0, courses: [] }, []);

  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).not.toBeOnTheScreen();
});

test('the own review is shown once, without its grade', async () => {
  const myReview = buildReview({ isMine: true, grade: 'B+' });
  await openProfessor({ myReview }, [myReview, buildReview({ id: 'review-2', text: 'Another view.' })]);
  await screen.findByText('Another view.');

  expect(screen.getAllByText(myReview.text)).toHaveLength(1);
  expect(screen.queryByText(/B\+/)).not.toBeOnTheScreen();
});

test('the author sees that their review is hidden', async () => {
  await openProfessor({ myReview: buildReview({ isMine: true, status: 'hidden' }) }, []);

  expect(screen.getByText(/Other students cannot see this review/)).toBeOnTheScreen();
});

test('a course chip filters the reviews', async () => {
  await openProfessor({ courses: [algebra, { ...algebra, id: 'course-2', code: 'MATH 101' }] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'MATH 101' }));

  await waitFor(() => expect(getLastQuery('/reviews')).toMatchObject({ courseId: 'course-2' }));
});

test('a helpful vote is counted', async () => {
  server.onPut('/reviews/review-1/helpful-vote').reply(200, { isHelpful: true, helpfulCount: 3 });
  await openProfessor();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 2' }));

  expect(await screen.findByRole('checkbox', { name: 'Helpful · 3' })).toBeChecked();
});

test('a failed vote is taken back', async () => {
  server.onPut('/reviews/review-1/helpful-vote').networkError();
  await openProfessor();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 2' }));

  await screen.findByText(/can't reach Zameel/);
  expect(await screen.findByRole('checkbox', { name: 'Helpful · 2' })).not.toBeChecked();
});

test('a vote and its removal that both fail leave no vote', async () => {
  let failRequests = () => {};
  const failure = new Promise<[number]>((resolve) => (failRequests = () => resolve([500])));
  server.onAny('/reviews/review-1/helpful-vote').reply(() => failure);
  await openProfessor();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 2' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 3' }));
  await screen.findByRole('checkbox', { name: 'Helpful · 2' });

  failRequests();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(screen.getByRole('checkbox', { name: 'Helpful · 2' })).not.toBeChecked();
});

test('Share sends the deep link', async () => {
  await openProfessor();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(getDevice().sharer.shareText).toHaveBeenCalledWith('Mohammed Al-Harbi\nzameel://professors/professor-1');
});

test('Rate is disabled offline', async () => {
  await openProfessor();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Rate' })).toBeDisabled();
});

test('Rate sends a guest to sign-in', async () => {
  replyWithProfessor();
  await renderApp('Professor', { params: { id: 'professor-1' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Rate' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('offline, a filter that is not cached shows no unfiltered reviews', async () => {
  await openProfessor();
  await screen.findByText(buildReview().text);
  setOffline(true);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Verified students' }));

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText(buildReview().text)).not.toBeOnTheScreen();
});
