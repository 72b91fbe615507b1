import type { Page } from '@playwright/test';
import { createAccount, createStudent } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { createApprovedProfessor, createSurname, finishReview } from './support/ratings';

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function openKingSaudUniversity(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await findText(page, 'King Saud University').click();
}

test('a guest finds King Saud University by its Arabic name and sees it on the map', async ({ openApp }) => {
  const page = await openApp('/ratings');

  await openKingSaudUniversity(page, 'جامعة الملك سعود');

  await expect(page.getByRole('button', { name: /^Map around Riyadh/ })).toBeVisible();
});

test('a guest finds a university by acronym, signs in, suggests a professor and reviews them', async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp('/ratings');
  await openKingSaudUniversity(page, 'KSU');

  await pressButton(page, 'Add a professor');
  await signInWithCode(page, student.user.email);
  await expect(page.getByRole('button', { name: 'University, King Saud University' })).toBeVisible();
  await fillField(page, 'Full name', `Nadia ${createSurname()}`);
  await pressButton(page, 'Add professor');

  await pressButton(page, 'Rate');
  await pressButton(page, 'Course, Choose');
  await pressButton(page, /Add a course/);
  await fillField(page, 'Course code', 'GEOL 410');
  await fillField(page, 'Course title', 'Volcanology');
  await pressButton(page, 'Add course');
  await finishReview(page);

  await expect(findText(page, /^GEOL 410 · Fall/)).toBeVisible();
});

test('a new student whose university is missing suggests it and finishes onboarding', async ({ openApp }) => {
  const universityName = `${createSurname()} Polytechnic`;
  const page = await openApp('/onboarding', await createAccount());

  await pressButton(page, 'University, Choose a university');
  await page.getByRole('searchbox').fill(universityName);
  await pressButton(page, /Can't find it\?/);
  await pressButton(page, 'City, Choose a city');
  await page.getByRole('searchbox', { name: 'City name' }).fill('جده');
  await pressButton(page, 'Jeddah, Saudi Arabia');
  await pressButton(page, 'Add university');
  await expect(page.getByRole('button', { name: `University, ${universityName}` })).toBeVisible();
  await fillField(page, 'Display name', 'Dalia');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Dalia' })).toBeVisible();
});

test('a name in the other script offers the listed professor as a likely duplicate', async ({ openApp }) => {
  const page = await openApp('/suggest', await createStudent());

  await fillField(page, 'Full name', 'محمد الحربي');
  await findText(page, 'Mohammed Al-Harbi').click();

  await expect(page).toHaveURL(/\/professors\//);
});

test("a student sends a correction from a professor's screen", async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp(
    `/professors/${await createApprovedProfessor(student, `Nadia ${createSurname()}`)}`,
    student,
  );

  await page.getByRole('button', { name: 'More options' }).first().click();
  await findText(page, 'Suggest a correction').click();
  await fillField(page, 'Department (optional)', 'Earth Sciences');
  await pressButton(page, 'Send correction');

  await expect(findText(page, 'Thanks. A moderator will check your correction.')).toBeVisible();
});
