import { callApi, createAccount, createEmail, createStudent } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { dropNextResponse } from './support/network';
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

test('sign-in can be repeated after the code request lost its response', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp('/sign-in');
  await dropNextResponse(page, 'POST', '/auth/code');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send me a code');
  await findText(page, /can't reach Zameel/).waitFor();

  await signInWithCode(page, email);

  await expect(findText(page, 'Set up your profile')).toBeVisible();
});

test('onboarding keeps its values while the connection drops and returns', async ({ openApp }) => {
  const page = await openApp('/onboarding', await createAccount());
  await chooseUniversity(page, 'Palm Coast');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Dalia');
  await page.context().setOffline(true);
  await findText(page, "You're offline").waitFor();
  await page.context().setOffline(false);

  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Dalia' })).toBeVisible();
});
