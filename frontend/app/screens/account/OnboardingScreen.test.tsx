import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, getCurrentRoute, renderApp } from '../../../tests/renderApp';

beforeEach(() =>
  renderApp('Onboarding', { user: buildUser({ displayName: '', universityId: null, university: undefined }) }),
);

test.each(['Choose your university', 'Write at least 2 characters'])(
  'an empty form gets the error "%s"',
  async (message) => {
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test.each([
  ['Terms', 'Terms'],
  ['Privacy policy', 'Privacy'],
])('the link "%s" opens its document', (name, routeName) => {
  fireEvent.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute()?.name).toBe(routeName);
});
