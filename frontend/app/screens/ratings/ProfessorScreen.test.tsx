import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusLabel } from '../../../components/ui/StatusLabel';
import type { Schemas } from '../../../services/api/types';
import { getDevice } from '../../../services/device';
import { queryClient } from '../../../services/queryClient';
import { createDeferredReply } from '../../../tests/deferredReply';
import {
  algebra,
  buildProfessor,
  buildReview,
  getLastQuery,
  replyWithItems,
  replyWithProfessor,
} from '../../../tests/ratingsFixtures';
import { buildUser, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';

jest.mock('../../../components/ui/StatusLabel', () => ({
  StatusLabel: jest.fn(jest.requireActual('../../../components/ui/StatusLabel').StatusLabel),
}));

async function openProfessor(changes: Partial<Schemas['Professor']> = {}, reviews = [buildReview()]) {
  replyWithProfessor(changes);
  replyWithItems('/reviews', reviews);
  await renderApp('Professor', { params: { id: 'professor-1' }, user: buildUser() });
  await screen.findByText('Mohammed Al-Harbi');
}

/** Refetches the screen, and returns the pending reply to the request for path. */
async function startStalledRefetch(path: string) {
  const deferredReply = createDeferredReply();
  server.onGet(path).reply(deferredReply.reply);
  server.resetHistory();
  void queryClient.invalidateQueries();
  await waitFor(() => expect(server.history.get.map(({ url }) => url)).toContain(path));
  return deferredReply;
}

async function waitUntilWritten() {
  await waitFor(() => expect(server.history.put).toHaveLength(1));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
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

test('a vote re-renders no other review', async () => {
  server.onPut('/reviews/review-1/helpful-vote').reply(200, { isHelpful: true, helpfulCount: 3 });
  await openProfessor({}, [buildReview(), buildReview({ id: 'review-2', helpfulCount: 7 })]);
  await screen.findByText('Helpful · 7');
  jest.mocked(StatusLabel).mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Helpful · 2' }));

  await screen.findByText('Helpful · 3');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(jest.mocked(StatusLabel).mock.calls.map(([{ label }]) => label)).not.toContain('Helpful · 7');
});

test('a late response that predates a vote does not erase it', async () => {
  server.onPut('/reviews/review-1/helpful-vote').reply(200, { isHelpful: true, helpfulCount: 3 });
  await openProfessor();
  await screen.findByText('Helpful · 2');
  const lateResponse = await startStalledRefetch('/reviews');
  replyWithItems('/reviews', [buildReview({ text: 'Edited.', isHelpful: true, helpfulCount: 3 })]);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Helpful · 2' }));
  await waitUntilWritten();

  await act(async () => lateResponse.send([200, { items: [buildReview({ text: 'Edited.' })], nextPage: null }]));

  await screen.findByText('Edited.');
  expect(screen.getByRole('checkbox', { name: 'Helpful · 3' })).toBeChecked();
});

test('a late response that predates a save does not erase it', async () => {
  server.onPut('/me/saved-entries/professor-1').reply(204);
  replyWithItems('/me/saved-entries', []);
  await openProfessor();
  const lateResponse = await startStalledRefetch('/professors/professor-1');
  replyWithProfessor({ department: 'Law', isSaved: true });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitUntilWritten();

  await act(async () => lateResponse.send([200, buildProfessor({ department: 'Law' })]));

  await screen.findByText('Law');
  expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

test('a failed vote is taken back', async () => {
  server.onPut('/reviews/review-1/helpful-vote').networkError();
  await openProfessor();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 2' }));

  await screen.findByText(/can't reach Zameel/);
  expect(await screen.findByRole('checkbox', { name: 'Helpful · 2' })).not.toBeChecked();
});

test('a vote and its removal that both fail leave no vote', async () => {
  const vote = createDeferredReply();
  server.onAny('/reviews/review-1/helpful-vote').reply(vote.reply);
  await openProfessor();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 2' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful · 3' }));
  await screen.findByRole('checkbox', { name: 'Helpful · 2' });

  vote.send([500]);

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
