import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfessorSummary, getLastQuery } from '../../../tests/ratingsFixtures';
import { renderApp, server } from '../../../tests/renderApp';

const PATH = '/universities/university-1/professors';

test.each([
  ['All departments', 'Law', { department: 'Law' }],
  ['Top rated', 'Easiest', { sort: 'easiest' }],
])('choosing in the "%s" menu requests that list', async (chipLabel, optionLabel, expectedQuery) => {
  server
    .onGet(PATH)
    .reply(200, { items: [buildProfessorSummary()], nextPage: null, departments: ['Law', 'Mathematics'] });
  await renderApp('UniversityEntries', { params: { id: 'university-1', type: 'professor' } });

  fireEvent.press(await screen.findByRole('button', { name: chipLabel }));
  fireEvent.press(await screen.findByText(optionLabel));

  await waitFor(() => expect(getLastQuery(PATH)).toMatchObject(expectedQuery));
});

test('a row of the easiest order shows its difficulty', async () => {
  server.onGet(PATH).reply(200, { items: [buildProfessorSummary({ avgDifficulty: 2 })], nextPage: null });

  await renderApp('UniversityEntries', { params: { id: 'university-1', type: 'professor' } });

  expect(await screen.findByText(/Difficulty 2\.0/)).toBeOnTheScreen();
});
