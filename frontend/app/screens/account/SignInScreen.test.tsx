import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { session$ } from '../../../stores/session';
import { buildUser, getCurrentRoute, getSentBodies, renderApp, server, setOffline } from '../../../tests/renderApp';

function replyWithSession(path: string, user = buildUser(), isDeletionCancelled = false) {
  server.onPost(path).reply(200, { token: 'new-token', user, isDeletionCancelled });
}

async function submitEmail(email: string) {
  await renderApp('SignIn');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code: string) {
  server.onPost('/auth/code').reply(204);
  await submitEmail('layla@example.edu');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

test('an address without @ gets an inline error', async () => {
  await submitEmail('layla');

  expect(await screen.findByText('Enter an address like you@university.edu')).toBeOnTheScreen();
});

test('a mail failure is shown beside the address', async () => {
  server.onPost('/auth/code').reply(503, { code: 'mail_unavailable' });

  await submitEmail('layla@example.edu');

  expect(await screen.findByText(/couldn't send the e-mail/)).toBeOnTheScreen();
});

test('a code in Arabic digits is sent in ASCII digits', async () => {
  await enterCode('٤٠٨ ٢١٥');

  await waitFor(() =>
    expect(getSentBodies('post', '/auth/verify')).toEqual([{ email: 'layla@example.edu', code: '408215' }]),
  );
});

test('a wrong code gets an inline error', async () => {
  server.onPost('/auth/verify').reply(400, { code: 'invalid_code' });

  await enterCode('000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

test('a returning user lands on Home', async () => {
  replyWithSession('/auth/verify');

  await enterCode('408215');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
});

test('a new user goes to onboarding', async () => {
  replyWithSession('/auth/verify', buildUser({ displayName: '', universityId: null, university: undefined }));

  await enterCode('408215');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a sign-in that cancels a deletion request says so', async () => {
  replyWithSession('/auth/verify', buildUser(), true);

  await enterCode('408215');

  expect(await screen.findByText(/deletion request is cancelled/)).toBeOnTheScreen();
});

test("Google's ID token starts a session", async () => {
  server.onGet('/config').reply(200, { hasGoogleSignIn: true });
  replyWithSession('/auth/google');
  await renderApp('SignIn', { device: { requestGoogleIdToken: async () => 'id-token' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

  await waitFor(() => expect(session$.token.peek()).toBe('new-token'));
});

test('sending a code is disabled offline', async () => {
  await renderApp('SignIn');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});
