import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScoreBadge } from '../../../components/ui/ScoreBadge';
import { createDeferredReply } from '../../../tests/deferredReply';
import { buildProfessorSummary } from '../../../tests/ratingsFixtures';
import { buildUser, closeApp, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';

jest.mock('../../../components/ui/ScoreBadge', () => ({
  ScoreBadge: jest.fn(jest.requireActual('../../../components/ui/ScoreBadge').ScoreBadge),
}));

const lina = buildProfessorSummary({
  name: 'Lina Haddad',
  department: 'Physics',
  score: 4.6,
  reviewCount: 48,
  takeAgainPct: 92,
});
const topRated = buildProfessorSummary({ id: 'professor-2', name: 'Omar Nassar' });

beforeEach(() => {
  server.onGet('/universities/university-1/professors').reply(200, { items: [topRated], nextPage: null });
  server.onGet('/search').reply(({ params }) => {
    const items = params.q.startsWith('lina') ? [lina] : [];
    return [200, { items, nextPage: null }];
  });
});

async function typeSearch(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function listSearchParameters() {
  return server.history.get.filter(({ url }) => url === '/search').map(({ params }) => params);
}

test('a student starts with the top rated professors of their university', async () => {
  await renderApp('Ratings', { user: buildUser() });

  expect(await screen.findByText('Omar Nassar')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Top rated professors' })).toBeOnTheScreen();
});

test('a result shows its score, department, university and reviews', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');

  expect(await screen.findByRole('button', { name: /Lina Haddad/ })).toHaveTextContent(
    /4\.6.*Physics · Palm Coast University.*48 reviews · 92% would take again/,
  );
});

test('several quick keystrokes make one request', async () => {
  await renderApp('Ratings', { user: buildUser() });
  const field = await screen.findByRole('searchbox');
  ['l', 'li', 'lin', 'lina'].forEach((text) => fireEvent.changeText(field, text));
  await screen.findByText('Lina Haddad');

  expect(listSearchParameters()).toEqual([{ q: 'lina' }]);
});

test('a keystroke re-renders no row', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');
  await screen.findByText('Lina Haddad');
  jest.mocked(ScoreBadge).mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'lina h');

  expect(ScoreBadge).not.toHaveBeenCalled();
});

test('a new search re-renders no row that stays in the results', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');
  await screen.findByText('Lina Haddad');
  server.onGet('/search').reply(200, { items: [lina, { ...topRated, score: 2 }], nextPage: null });
  jest.mocked(ScoreBadge).mockClear();

  await typeSearch('lina h');

  await screen.findByText('Omar Nassar');
  expect(jest.mocked(ScoreBadge).mock.calls.map(([{ score }]) => score)).not.toContain(lina.score);
});

test('a slow search shows that the previous results are being replaced', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');
  await screen.findByText('Lina Haddad');
  server.onGet('/search').reply(createDeferredReply().reply);

  await typeSearch('omar');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('Lina Haddad')).toBeOnTheScreen();
});

test('the type and my university narrow the search', async () => {
  await renderApp('Ratings', { user: buildUser() });
  fireEvent.press(await screen.findByRole('radio', { name: 'Professors' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'My university' }));
  await typeSearch('lina');
  await screen.findByText('Lina Haddad');

  expect(listSearchParameters()).toEqual([{ q: 'lina', type: 'professor', universityId: 'university-1' }]);
});

test('a filtered search with no matches offers to clear the filters', async () => {
  await renderApp('Ratings', { user: buildUser() });
  fireEvent.press(await screen.findByRole('radio', { name: 'Professors' }));
  await typeSearch('zzz');
  fireEvent.press(await screen.findByRole('button', { name: 'Search everywhere' }));

  await waitFor(() => expect(listSearchParameters().at(-1)).toEqual({ q: 'zzz' }));
});

test("Can't find it? opens Suggest Entry with the typed name", async () => {
  await renderApp('Ratings', { user: buildUser() });
  await typeSearch('Rami Zaki');
  await screen.findByText('No matches');
  fireEvent.press(screen.getByRole('button', { name: /Can't find it/ }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'SuggestEntry', params: { name: 'Rami Zaki' } }));
});

test('a search whose result was opened is offered after a restart', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');
  fireEvent.press(await screen.findByText('Lina Haddad'));
  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Professor', params: { id: 'professor-1' } }));
  closeApp();

  await renderApp('Ratings');
  fireEvent.press(await screen.findByRole('button', { name: 'lina' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('lina');
});

test('offline, a new search does not keep the results of the previous one', async () => {
  await renderApp('Ratings');
  await typeSearch('lina');
  await screen.findByText('Lina Haddad');
  setOffline(true);
  await typeSearch('omar');

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText('Lina Haddad')).toBeNull();
});
