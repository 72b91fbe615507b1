import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfessorSummary } from '../../tests/ratingsFixtures';
import { buildUser, getCurrentRoute, renderApp, server } from '../../tests/renderApp';

const cedarHills = buildProfessorSummary({
  type: 'university',
  name: 'Cedar Hills Institute',
  city: 'Amman',
  countryCode: 'JO',
});

async function searchUniversities(text: string) {
  server.onGet('/search').reply(({ params }) => {
    const isMatch = params.type === 'university' && params.q === 'cedar';
    return [200, { items: isMatch ? [cedarHills] : [], nextPage: null }];
  });
  await renderApp('Onboarding', { user: buildUser({ universityId: null, university: undefined }) });
  fireEvent.press(await screen.findByRole('button', { name: /Choose a university$/ }));
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

test('the chosen university fills the field and the search closes', async () => {
  await searchUniversities('cedar');
  fireEvent.press(await screen.findByRole('radio', { name: /Amman · Jordan/ }));

  expect(screen.getByRole('button', { name: /, Cedar Hills Institute$/ })).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('a missing university can be suggested under the typed name', async () => {
  await searchUniversities('Dune College');
  fireEvent.press(await screen.findByRole('button', { name: /Can't find it/ }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'SuggestEntry',
      params: { type: 'university', name: 'Dune College' },
    }),
  );
});
