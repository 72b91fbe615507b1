import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfessorSummary, buildUniversity, replyWithItems } from '../../../tests/ratingsFixtures';
import { renderApp, server } from '../../../tests/renderApp';

const params = { id: 'university-1' };

test('the overall score, its three parts and the top professors are shown', async () => {
  server.onGet('/universities/university-1').reply(200, buildUniversity());
  replyWithItems('/universities/university-1/professors', [buildProfessorSummary()]);

  await renderApp('University', { params });

  expect(await screen.findByText('Mohammed Al-Harbi')).toBeOnTheScreen();
  for (const label of ['Overall 4.0', 'Facilities 4.4', 'Programs 4.1', 'Student life 3.5']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the lists are requested before the university has loaded', async () => {
  server.onGet().reply(() => new Promise(() => undefined));

  await renderApp('University', { params });

  expect(server.history.get.map(({ url }) => url)).toEqual(
    expect.arrayContaining(['/reviews', '/universities/university-1/professors', '/universities/university-1/courses']),
  );
});

test('a list that failed to load can be tried again', async () => {
  server.onGet('/universities/university-1').reply(200, buildUniversity());
  replyWithItems('/reviews', []);
  server.onGet('/universities/university-1/professors').networkError();
  await renderApp('University', { params });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  replyWithItems('/universities/university-1/professors', [buildProfessorSummary()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Mohammed Al-Harbi')).toBeOnTheScreen();
});
