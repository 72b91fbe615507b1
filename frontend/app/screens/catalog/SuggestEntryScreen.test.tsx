import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSuggestEntry } from '../../../services/catalog/suggest';
import {
  buildUser,
  closeApp,
  getCurrentRoute,
  getSentBodies,
  renderApp,
  server,
  setOffline,
} from '../../../tests/renderApp';

const RIYADH = { id: '108410', name: 'Riyadh', nameAr: 'الرياض', region: '', countryCode: 'SA', lat: 24.7, lng: 46.7 };
const LISTED_PROFESSOR = {
  id: 'professor-1',
  type: 'professor',
  name: 'Yousef Darwish',
  department: 'Law',
  status: 'approved',
  score: null,
  reviewCount: 0,
  takeAgainPct: null,
};

function openScreen(params?: object) {
  return renderApp('SuggestEntry', { params, user: buildUser() });
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function replyWithEntry(type: string) {
  const entry = { id: 'entry-1', type, name: 'New entry', status: 'pending' };
  server.onPost('/suggestions').reply(201, entry);
  return entry;
}

test("a professor is suggested at the student's own university", async () => {
  replyWithEntry('professor');
  await openScreen({ name: 'Ali Hassan' });
  fireEvent.changeText(screen.getByLabelText('Department (optional)'), 'Law');

  pressButton('Add professor');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Professor', params: { id: 'entry-1' } }));
  expect(getSentBodies('post', '/suggestions')).toEqual([
    { type: 'professor', name: 'Ali Hassan', nameAr: '', department: 'Law', universityId: 'university-1' },
  ]);
});

test('search text that is a course code fills the code field', async () => {
  await openScreen({ name: 'phys 102' });

  expect(screen.getByLabelText('Course code')).toHaveDisplayValue('phys 102');
});

test('a course without a code gets an inline error', async () => {
  await openScreen({ type: 'course', name: 'Mechanics' });

  pressButton('Add course');

  expect(await screen.findByText('Enter the code from your timetable')).toBeOnTheScreen();
});

test('a university is sent with the city from the lookup', async () => {
  replyWithEntry('university');
  server.onGet('/cities').reply(200, { items: [RIYADH] });
  await openScreen({ type: 'university', name: 'Desert Rose University' });
  pressButton('City, Choose a city');
  fireEvent.press(await screen.findByRole('button', { name: 'Riyadh, Saudi Arabia' }));

  pressButton('Add university');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('University'));
  expect(getSentBodies('post', '/suggestions')).toMatchObject([{ type: 'university', cityId: RIYADH.id }]);
});

test('a likely duplicate opens without a suggestion', async () => {
  server.onGet('/search/duplicates').reply(200, { items: [LISTED_PROFESSOR] });
  await openScreen({ name: 'Yusuf Darwish' });

  fireEvent.press(await screen.findByText('Yousef Darwish'));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Professor', params: { id: 'professor-1' } }));
  expect(getSentBodies('post', '/suggestions')).toEqual([]);
});

test('the form that asked for an entry receives it', async () => {
  const entry = replyWithEntry('professor');
  const onChosen = jest.fn();
  await renderApp('Profile', { user: buildUser() });
  act(() => openSuggestEntry({ type: 'professor', name: 'Ali Hassan', onChosen }));

  fireEvent.press(await screen.findByRole('button', { name: 'Add professor' }));

  await waitFor(() => expect(onChosen).toHaveBeenCalledWith(entry));
});

test('typed text survives a failed request and a restart', async () => {
  server.onPost('/suggestions').networkError();
  await openScreen();
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ali Hassan');
  pressButton('Add professor');
  await screen.findByText(/can't reach Zameel/);

  closeApp();
  await openScreen();

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ali Hassan');
});

test('submitting is disabled offline', async () => {
  await openScreen();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Add professor' })).toBeDisabled();
});

test("an invalid value in another type's field does not block the form", async () => {
  replyWithEntry('professor');
  await openScreen({ type: 'course', name: 'Ali Hassan' });
  fireEvent.changeText(screen.getByLabelText('Course code'), 'X'.repeat(100));
  fireEvent.press(screen.getByText('Professor'));

  pressButton('Add professor');

  await waitFor(() => expect(getSentBodies('post', '/suggestions')).toHaveLength(1));
});

test('an abandoned draft does not change the type that a waiting form needs', async () => {
  await openScreen({ type: 'university' });
  fireEvent.press(screen.getByText('Professor'));
  closeApp();

  await openScreen({ type: 'university', callbackId: 'callback-1' });

  expect(screen.getByRole('button', { name: 'Add university' })).toBeOnTheScreen();
});
