import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createDeferredReply } from '../../../tests/deferredReply';
import {
  buildUser,
  closeApp,
  getCurrentRoute,
  getSentBodies,
  renderApp,
  server,
  setOffline,
} from '../../../tests/renderApp';
import { recordRenderedTexts } from '../../../tests/renderedTexts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const reply = { id: 'reply-1', role: 'assistant', text: 'Energy is conserved.', createdAt: '2027-01-10T09:00:00Z' };
const question = { ...reply, id: 'question-1', role: 'user', text: 'What is the first law?' };

async function openAssistant({ turns = [] as object[], remainingCount = 30, user = buildUser() } = {}) {
  server.onGet('/assistant/turns').reply(200, { items: turns, nextPage: null });
  server.onGet('/assistant/quota').reply(200, { dailyLimit: 30, remainingCount, resetsAt: new Date().toISOString() });
  await renderApp('Assistant', { user });
  await screen.findByText(new RegExp(`^${remainingCount} left`));
}

function getInput() {
  return screen.getByLabelText('Ask a study question');
}

function sendQuestion(text = question.text) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function chooseFromMenu(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'More options' }));
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a guest who picks a starter question is asked to sign in', async () => {
  await renderApp('Assistant');

  fireEvent.press(screen.getByRole('button', { name: 'Help me e-mail my professor' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('the input appears only after consent is saved', async () => {
  server.onPatch('/me').reply(200, buildUser());
  await openAssistant({ user: buildUser({ hasAssistantConsent: false }) });
  expect(screen.queryByLabelText('Ask a study question')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));

  expect(await screen.findByLabelText('Ask a study question')).toBeOnTheScreen();
  expect(getSentBodies('patch', '/me')).toEqual([{ hasAssistantConsent: true }]);
});

test('withdrawing consent brings the consent screen back', async () => {
  server.onPatch('/me').reply(200, buildUser({ hasAssistantConsent: false }));
  await openAssistant();

  await chooseFromMenu('Stop sending to OpenAI');

  expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
});

test('a sent question shows with a waiting indicator', async () => {
  server.onPost('/assistant').reply(createDeferredReply().reply);
  await openAssistant();

  sendQuestion();

  expect(await screen.findByText('Thinking…')).toBeOnTheScreen();
  expect(await screen.findByText(question.text)).toBeOnTheScreen();
});

test('a reply joins the conversation and empties the input', async () => {
  server.onPost('/assistant').reply(201, reply);
  await openAssistant();

  sendQuestion();

  expect(await screen.findByText(reply.text)).toBeOnTheScreen();
  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
});

test('a retry after a failure repeats the question with the same idempotency key', async () => {
  server.onPost('/assistant').replyOnce(503, { code: 'assistant_failed' }).onPost('/assistant').reply(201, reply);
  await openAssistant();
  sendQuestion();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await screen.findByText(reply.text);
  const [first, second] = server.history.post.map(({ data, headers }) => [data, headers?.['Idempotency-Key']]);
  expect(second).toEqual(first);
});

test('a failed question is still in the input after a restart', async () => {
  server.onPost('/assistant').networkError();
  await openAssistant();
  sendQuestion();
  await screen.findByRole('button', { name: 'Try again' });

  closeApp();
  await openAssistant();

  expect(getInput()).toHaveDisplayValue(question.text);
});

test('the daily limit is explained and offers no retry', async () => {
  server.onPost('/assistant').reply(429, { code: 'daily_limit' });
  await openAssistant({ remainingCount: 1 });

  sendQuestion();

  expect(await screen.findByText('Daily limit reached, resets at midnight')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('offline, the history stays readable and the input is disabled', async () => {
  await openAssistant({ turns: [reply, question] });
  await screen.findByText(reply.text);

  setOffline(true);

  expect(screen.getByText(reply.text)).toBeOnTheScreen();
  expect(getInput()).toBeDisabled();
});

test('a keystroke re-renders no turn', async () => {
  await openAssistant({ turns: [reply, question] });
  await screen.findByText(question.text);
  const listRenderedTexts = recordRenderedTexts();

  fireEvent.changeText(getInput(), 'W');

  await screen.findByDisplayValue('W');
  expect(listRenderedTexts()).not.toContain(question.text);
});

test('a reply can be copied', async () => {
  await openAssistant({ turns: [reply, question] });

  fireEvent.press(await screen.findByRole('button', { name: 'Copy answer' }));

  await screen.findByText('Answer copied');
  expect(setStringAsync).toHaveBeenCalledWith(reply.text);
});

test('a confirmed clear returns to the starter questions', async () => {
  server.onDelete('/assistant/turns').reply(204);
  await openAssistant({ turns: [reply, question] });
  await screen.findByText(reply.text);

  await chooseFromMenu('Clear history');
  fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(await screen.findByText('What are you studying?')).toBeOnTheScreen();
});

test('a server without a model shows the assistant as off', async () => {
  server.onGet('/config').reply(200, { hasAssistant: false });

  await renderApp('Assistant', { user: buildUser() });

  expect(await screen.findByText('The assistant is off')).toBeOnTheScreen();
});
