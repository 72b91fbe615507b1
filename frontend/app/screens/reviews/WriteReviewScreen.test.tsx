import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildCourse, buildReview, replyWithProfessor } from '../../../tests/ratingsFixtures';
import { buildUser, closeApp, getSentBodies, renderApp, server } from '../../../tests/renderApp';

const TEXT = 'Well organised, and each topic builds on the last.';

async function openForm(targetType: 'professor' | 'course') {
  await renderApp('WriteReview', { params: { targetType, targetId: `${targetType}-1` }, user: buildUser() });
  await screen.findByLabelText('Your review');
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function fillCourseReview() {
  server.onGet('/courses/course-1').reply(200, buildCourse());
  await openForm('course');
  for (const [label, stars] of Object.entries({ Rating: 5, Difficulty: 3, Workload: 2 })) {
    fireEvent.press(within(screen.getByRole('slider', { name: label })).getByTestId(`star-${stars}`));
  }
  fireEvent.changeText(screen.getByLabelText('Your review'), TEXT);
}

test('an empty professor review names each missing answer', async () => {
  replyWithProfessor();
  await openForm('professor');

  pressButton('Post review');

  expect(await screen.findAllByText('Choose from 1 to 5 stars')).toHaveLength(2);
  for (const message of ['Choose the course', 'Choose the term', 'Choose yes or no', 'Write at least 30 characters']) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('a course review sends its three scores', async () => {
  server.onPost('/reviews').reply(201, buildReview());
  await fillCourseReview();

  pressButton('Post review');

  await screen.findByText(/Your review is posted/);
  expect(getSentBodies('post', '/reviews')).toMatchObject([
    { targetType: 'course', targetId: 'course-1', scores: { rating: 5, difficulty: 3, workload: 2 }, text: TEXT },
  ]);
});

test('a fourth tag is refused', async () => {
  replyWithProfessor({ myReview: buildReview({ isMine: true, tags: ['caring', 'inspiring', 'fair_exams'] }) });
  await openForm('professor');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tough grader' }));

  expect(await screen.findByText(/You can pick 3 tags/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tough grader' })).not.toBeChecked();
});

test('an edit keeps the answers that were not changed', async () => {
  replyWithProfessor({ myReview: buildReview({ isMine: true, grade: 'B+' }) });
  server.onPatch('/reviews/review-1').reply(200, buildReview());
  await openForm('professor');

  fireEvent.changeText(screen.getByLabelText('Your review'), TEXT);
  pressButton('Save changes');

  await screen.findByText('Your review is updated.');
  expect(getSentBodies('patch', '/reviews/review-1')).toEqual([
    {
      scores: { quality: 5, difficulty: 3 },
      text: TEXT,
      courseId: 'course-1',
      term: '2026-fall',
      wouldTakeAgain: true,
      grade: 'B+',
      tags: [],
    },
  ]);
});

test('a draft survives a failed request and a restart', async () => {
  server.onPost('/reviews').networkError();
  await fillCourseReview();
  pressButton('Post review');
  await screen.findByText(/can't reach Zameel/);

  closeApp();
  await openForm('course');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
});

test('a conflict turns the form into an edit and keeps the text', async () => {
  const myReview = buildReview({
    isMine: true,
    targetType: 'course',
    targetId: 'course-1',
    updatedAt: '2026-12-01T09:00:00Z',
  });
  await fillCourseReview();
  server.onPost('/reviews').reply(409, { code: 'review_exists', review: myReview });
  server.onGet('/courses/course-1').reply(200, buildCourse({ myReview }));

  pressButton('Post review');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled());
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
});
