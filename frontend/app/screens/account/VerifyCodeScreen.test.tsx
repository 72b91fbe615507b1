import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSentBodies, renderApp, server } from '../../../tests/renderApp';

const email = 'layla@example.edu';

beforeEach(() => renderApp('VerifyCode', { params: { email } }));

test('an incomplete code cannot be sent', () => {
  fireEvent.changeText(screen.getByLabelText('Code'), '40821');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a new code cannot be requested at once', () => {
  expect(screen.getByRole('button', { name: /^Send a new code in \d+\ss$/ })).toBeDisabled();
});

test('a code that did not reach the server can be sent again', async () => {
  server.onPost('/auth/verify').networkError();
  fireEvent.changeText(screen.getByLabelText('Code'), '408215');
  await screen.findByText(/can't reach Zameel/);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getSentBodies('post', '/auth/verify')).toHaveLength(2));
});
