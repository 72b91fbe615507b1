import { createStudent } from './support/accounts';
import { expect, findText, pressButton, test } from './support/fixtures';
import { commentOnNewPost } from './support/notifications';

test('a comment raises the badge, and its notification opens the post and clears the badge', async ({ openApp }) => {
  const author = await createStudent();
  const page = await openApp('/', author);
  await page.getByRole('button', { name: 'Notifications', exact: true }).waitFor();

  await commentOnNewPost(author, 'Reem S.', 'I can send you mine tonight.');
  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /Reem S\. commented on your post/);

  await expect(page).toHaveURL(/\/posts\//);
  await expect(findText(page, 'I can send you mine tonight.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
