import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../services/api/types';
import { type Account, callApi, createStudent, signInAs } from './support/accounts';
import { expect, findText, pressButton, test } from './support/fixtures';
import { scrollToCard } from './support/moderation';
import { createPost } from './support/posts';

function createSpamPost(author: Account) {
  return createPost(author, { text: `Essays written for you, order ${randomUUID().slice(0, 8)}` });
}

async function openPostMenu(page: Page, post: Schemas['Post']) {
  const card = await scrollToCard(page, post.text);
  await card.getByRole('button', { name: /^Options for the post/ }).click();
}

async function reportPost(page: Page, post: Schemas['Post']) {
  await openPostMenu(page, post);
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(page, 'Send report');
  await expect(findText(page, 'Thanks. A moderator will take a look.')).toBeVisible();
}

function suggestProfessor(student: Account, name: string) {
  const suggestion = { type: 'professor', name, universityId: student.user.universityId };
  return callApi<Schemas['SuggestedEntry']>(student, 'POST', '/suggestions', suggestion);
}

test('a post that three accounts report leaves the timeline and enters the queue', async ({ openApp }) => {
  const post = await createSpamPost(await createStudent());
  await reportPost(await openApp('/', await createStudent()), post);
  await reportPost(await openApp('/', await createStudent()), post);
  const home = await openApp('/', await createStudent());

  await reportPost(home, post);

  await expect(findText(home, post.text)).toHaveCount(0);
  const moderation = await openApp('/profile', await signInAs('moderator'));
  await pressButton(moderation, 'Moderation');
  const card = await scrollToCard(moderation, post.text);
  await expect(card).toContainText('Hidden');
  await expect(card).toContainText('3 reports');
});

test('a suggested professor is corrected, approved and found in search', async ({ openApp }) => {
  await suggestProfessor(await createStudent(), 'Thuraya Balkhayr');
  const moderation = await openApp('/moderation', await signInAs('moderator'));
  await moderation.getByRole('radio', { name: 'Entries' }).click();

  await (await scrollToCard(moderation, 'Thuraya Balkhayr')).getByRole('button', { name: 'More options' }).click();
  await pressButton(moderation, 'Correct the details');
  await moderation.getByRole('textbox', { name: 'Full name' }).fill('Thuraya Belkhair');
  await pressButton(moderation, 'Save');
  await (await scrollToCard(moderation, 'Thuraya Belkhair')).getByRole('button', { name: 'Approve' }).click();
  await expect(findText(moderation, 'Approved')).toBeVisible();

  const ratings = await openApp('/ratings');
  await ratings.getByRole('searchbox').fill('thuraya');
  await expect(findText(ratings, 'Thuraya Belkhair')).toBeVisible();
});

test("a blocked user's post is gone until they are unblocked", async ({ openApp }) => {
  const post = await createSpamPost(await createStudent({ displayName: 'Marwan D.' }));
  const page = await openApp('/', await createStudent());

  await openPostMenu(page, post);
  await pressButton(page, 'Block Marwan D.');
  await pressButton(page, 'Block');
  await expect(findText(page, post.text)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Blocked users');
  await pressButton(page, 'Unblock');
  await expect(findText(page, "You haven't blocked anyone")).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(findText(page, post.text)).toHaveCount(1);
});

test('the app is read-only from a suspension until it is reversed', async ({ openApp }) => {
  const author = await createStudent({ displayName: 'Wissam T.' });
  const post = await createSpamPost(author);
  await callApi(await createStudent(), 'POST', '/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  const moderation = await openApp('/moderation', await signInAs('moderator'));
  const home = await openApp('/', author);
  const banner = home.getByRole('alert').filter({ hasText: 'Your account is suspended' });
  const postButton = home.getByRole('button', { name: 'Post', exact: true });
  await expect(postButton).toBeEnabled();

  await (await scrollToCard(moderation, post.text)).getByRole('button', { name: /suspend the author/ }).click();
  await moderation.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(banner).toBeVisible();
  await expect(postButton).toBeDisabled();

  await moderation.getByRole('radio', { name: 'Log' }).click();
  await moderation.getByRole('checkbox', { name: 'Suspended now' }).click();
  await (await scrollToCard(moderation, 'Wissam T.')).getByRole('button', { name: 'Reinstate' }).click();
  await expect(banner).toHaveCount(0);
  await expect(postButton).toBeEnabled();
});

test("a duplicate professor's page becomes the page that it is merged into", async ({ openApp }) => {
  const [student, moderator] = await Promise.all([createStudent(), signInAs('moderator')]);
  const kept = await suggestProfessor(student, 'Mutasim Qaddoura');
  const duplicate = await suggestProfessor(student, 'Mutassem Kaddoura');
  for (const { id } of [kept, duplicate]) {
    await callApi(moderator, 'POST', '/moderation/actions', {
      action: 'approve',
      targetType: 'professor',
      targetId: id,
    });
  }
  const page = await openApp(`/professors/${duplicate.id}`, moderator);

  await pressButton(page, 'More options');
  await pressButton(page, 'Merge with a duplicate');
  await pressButton(page, `Merge into ${kept.name}`);
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();

  await expect(page.getByRole('heading', { name: kept.name, exact: true })).toBeVisible();
  await expect(findText(page, duplicate.name)).toHaveCount(0);
});
