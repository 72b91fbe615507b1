import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approvedProfessor, buildContent, moderator, pendingProfessor } from '../../../tests/moderationBuilders';
import { buildUser, getSentBodies, renderApp, server, setOffline } from '../../../tests/renderApp';

const post = { targetType: 'post', targetId: 'post-1' };
const reportedPost = {
  ...post,
  content: buildContent(),
  reasons: [{ reason: 'spam', reportCount: 2, notes: ['Posted twice'] }],
};
const professor = { targetType: 'professor', targetId: pendingProfessor.id };

async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function renderQueue(items: object[], section = 'Reports') {
  server.onPost('/moderation/actions').reply(204);
  server
    .onGet('/moderation/queue')
    .reply(() => [200, { items: getSentBodies('post', '/moderation/actions').length ? [] : items }]);
  await renderApp('Moderation', { user: moderator });
  await press(section, 'radio');
}

async function renderLog(decision: object) {
  const items = [
    { id: 'decision-1', ...post, isAutomatic: false, changes: [], createdAt: '2027-01-01T00:00:00Z', ...decision },
  ];
  server.onGet('/moderation/decisions').reply(200, { items });
  await renderQueue([], 'Log');
}

function expectActions(...actions: object[]) {
  return waitFor(() => expect(getSentBodies('post', '/moderation/actions')).toEqual(actions));
}

test('a student who opens the link sees no queue', async () => {
  await renderApp('Moderation', { user: buildUser() });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

test('a reported item shows its text, reasons and notes', async () => {
  await renderQueue([reportedPost]);

  expect(await screen.findByText('Cheap essays')).toBeOnTheScreen();
  expect(screen.getByText(/Spam.*2 reports/)).toBeOnTheScreen();
  expect(screen.getByText('Posted twice')).toBeOnTheScreen();
});

test('hiding an item removes it from the queue', async () => {
  await renderQueue([reportedPost]);

  await press('Hide');

  await expectActions({ ...post, action: 'hide' });
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a decided item leaves the queue also when the refetch fails', async () => {
  await renderQueue([reportedPost]);
  await screen.findByText('Cheap essays');
  server.onGet('/moderation/queue').networkError();

  await press('Hide');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a hidden item can be restored', async () => {
  await renderQueue([{ ...reportedPost, content: buildContent({ isHidden: true }) }]);

  await press('Restore');

  await expectActions({ ...post, action: 'restore' });
});

test('a failed decision leaves the item in the queue', async () => {
  await renderQueue([reportedPost]);
  server.onPost('/moderation/actions').reply(409, { code: 'item_hidden' });

  await press('Dismiss');

  expect(await screen.findByText(/hidden in the meantime/)).toBeOnTheScreen();
  expect(screen.getByText('Cheap essays')).toBeOnTheScreen();
});

test("suspending a review's author also hides the review, after a confirmation", async () => {
  const review = { targetType: 'review', targetId: 'review-1' };
  await renderQueue([{ ...reportedPost, ...review, content: buildContent({ author: undefined }) }]);

  await press('Hide and suspend the author');
  await screen.findByText("Suspend this review's author?");
  await press('Suspend');

  await expectActions({ ...review, action: 'hide' }, { ...review, action: 'suspend' });
});

test('decisions are disabled offline', async () => {
  await renderQueue([reportedPost]);
  await screen.findByText('Cheap essays');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Hide' })).toBeDisabled();
});

test('a pending entry can be merged into a likely duplicate', async () => {
  server.onGet('/search/duplicates').reply(200, { items: [approvedProfessor] });
  await renderQueue([{ ...professor, entry: pendingProfessor, reasons: [] }], 'Entries');

  await press('Merge into Lina Haddad');
  await screen.findByText('Merge into Lina Haddad?');
  fireEvent.press(screen.getByLabelText('Merge'));

  await expectActions({ ...professor, action: 'merge', mergeIntoId: approvedProfessor.id });
});

test("a student's correction can be applied", async () => {
  const target = { targetType: 'correction', targetId: 'correction-1' };
  const correction = {
    id: target.targetId,
    note: '',
    changes: [{ field: 'department', oldValue: 'Mathematics', newValue: 'Physics' }],
  };
  await renderQueue([{ ...target, entry: approvedProfessor, correction, reasons: [] }], 'Edits');
  await screen.findByText('Before: Mathematics');

  await press('Apply');

  await expectActions({ ...target, action: 'approve' });
});

test('a logged suspension can be reversed', async () => {
  server.onPost('/moderation/decisions/decision-1/reversal').reply(204);
  await renderLog({ action: 'suspend', reversal: 'reinstate' });

  await press('Reinstate');

  expect(await screen.findByText('Decision reversed')).toBeOnTheScreen();
});

test('the log says that an item was deleted', async () => {
  await renderLog({ action: 'hide' });

  expect(await screen.findByText(/since deleted/)).toBeOnTheScreen();
});
