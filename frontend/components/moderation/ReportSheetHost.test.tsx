import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Schemas } from '../../services/api/types';
import { openReportSheet } from '../../services/moderation/report';
import type { ReportTarget } from '../../stores/moderation/reportSheet';
import { reportTarget$ } from '../../stores/moderation/reportSheet';
import { buildUser, getCurrentRoute, getSentBodies, renderApp, server } from '../../tests/renderApp';

const post: ReportTarget = {
  targetType: 'post',
  targetId: 'post-1',
  author: { id: 'user-2', displayName: 'Nabil W.' },
};

async function openSheet(target: ReportTarget, user: Schemas['User'] | undefined) {
  await renderApp('Profile', { user });
  act(() => openReportSheet(target));
}

async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

afterEach(() => act(() => reportTarget$.set(undefined)));

test('a report is sent with its reason and note', async () => {
  server.onPost('/reports').reply(201);
  await openSheet(post, buildUser());

  await press('Spam', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Posted twice ');
  await press('Send report');

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(getSentBodies('post', '/reports')).toEqual([
    { targetType: 'post', targetId: 'post-1', reason: 'spam', note: 'Posted twice' },
  ]);
});

test('a report needs a reason', async () => {
  await openSheet(post, buildUser());

  await press('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('a refused report says why and keeps the note', async () => {
  server.onPost('/reports').reply(409, { code: 'already_reported' });
  await openSheet(post, buildUser());

  await press('Abuse', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Rude');
  await press('Send report');

  expect(await screen.findByText('You already reported this. Thank you.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Rude');
});

test('a review offers no block', async () => {
  await openSheet({ targetType: 'review', targetId: 'review-1' }, buildUser());

  await screen.findByText('Report this review');

  expect(screen.queryByRole('button', { name: /^Block (?!ed)/ })).toBeNull();
});

test('a guest is asked to sign in', async () => {
  await openSheet(post, undefined);

  expect(getCurrentRoute()?.name).toBe('SignIn');
});

test('a suspended user can block the author', async () => {
  server.onPut('/blocks/user-2').reply(204);
  await openSheet(post, buildUser({ status: 'suspended' }));

  await press('Block Nabil W.');
  await press('Block');

  expect(await screen.findByText('You blocked Nabil W.')).toBeOnTheScreen();
});
