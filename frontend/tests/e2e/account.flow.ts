import { callApi, createEmail, createStudent } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { chooseUniversity } from './support/search';

test('a new user signs in with a code, sets up a profile and lands on Home', async ({ openApp }) => {
  const page = await openApp('/sign-in');

  await signInWithCode(page, createEmail());
  await chooseUniversity(page, 'Palm Coast');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Dalia');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Dalia' })).toBeVisible();
});

test('a session that the server revokes leads to sign-in, and then back to the same screen', async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp('/terms', student);
  await page.getByRole('button', { name: 'Back' }).waitFor();

  await callApi(student, 'POST', '/auth/sign-out');
  await expect(findText(page, 'Please sign in again. What you wrote is saved.')).toBeVisible();
  await signInWithCode(page, student.user.email);

  await expect(page).toHaveURL(/\/terms$/);
});
