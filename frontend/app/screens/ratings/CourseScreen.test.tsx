import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourse, replyWithItems } from '../../../tests/ratingsFixtures';
import { getCurrentRoute, renderApp, server } from '../../../tests/renderApp';

async function openCourse() {
  const professors = ['a', 'b', 'c', 'd'].map((id) => ({
    id,
    name: `Professor ${id}`,
    nameAr: '',
    avgQuality: 4,
    avgDifficulty: 3,
    takeAgainPct: 80,
    reviewCount: 5,
  }));
  server.onGet('/courses/course-1').reply(200, buildCourse({ professors }));
  replyWithItems('/reviews', []);
  await renderApp('Course', { params: { id: 'course-1' } });
  await screen.findByText('Linear Algebra');
}

test('See all shows the professors after the first three', async () => {
  await openCourse();
  expect(screen.queryByText('Professor d')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'See all' }));

  expect(screen.getByText('Professor d')).toBeOnTheScreen();
});

test('Compare opens the top three professors within the course', async () => {
  await openCourse();

  fireEvent.press(screen.getByRole('button', { name: 'Compare' }));

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ ids: 'a,b,c', courseId: 'course-1' }));
});
