import type { Page } from '@playwright/test';
import { createStudent } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import {
  chooseStars,
  createApprovedProfessor,
  createSurname,
  findDemoId,
  finishReview,
  reviewProfessor,
} from './support/ratings';

async function chooseCourse(page: Page) {
  await pressButton(page, 'Course, Choose');
  await page.getByRole('dialog').getByRole('searchbox').fill('bio110');
  await pressButton(page, 'BIO 110 · Cell Biology');
}

function findFigure(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

test('a guest who taps Rate signs in and reaches the review form', async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp(`/professors/${await findDemoId('professor', 'Mohammed Al-Harbi')}`);

  await pressButton(page, 'Rate');
  await signInWithCode(page, student.user.email);

  await expect(findText(page, 'Rate Mohammed Al-Harbi')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post review' })).toBeVisible();
});

test("the first review sets a professor's averages", async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp(
    `/professors/${await createApprovedProfessor(student, `Nadia ${createSurname()}`)}`,
    student,
  );
  await expect(findText(page, 'No ratings yet')).toBeVisible();

  await pressButton(page, 'Rate');
  await chooseCourse(page);
  await finishReview(page);

  for (const label of ['Quality 5.0', 'Difficulty 3.0', 'Take again 100%', 'Reviews 1']) {
    await expect(findFigure(page, label)).toBeVisible();
  }
});

test('rating again opens the review prefilled and updates it', async ({ openApp }) => {
  const student = await createStudent();
  const professorId = await createApprovedProfessor(student, `Nadia ${createSurname()}`);
  const review = await reviewProfessor(student, professorId);
  const page = await openApp(`/professors/${professorId}`, student);

  await pressButton(page, 'Rate');
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(review.text);
  await chooseStars(page, 'Quality', 2);
  await pressButton(page, 'Save changes');

  await expect(findFigure(page, 'Quality 2.0')).toBeVisible();
  await expect(findFigure(page, 'Reviews 1')).toBeVisible();
});

test('a missing course is suggested inside the review form', async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp(
    `/professors/${await createApprovedProfessor(student, `Nadia ${createSurname()}`)}`,
    student,
  );

  await pressButton(page, 'Rate');
  await pressButton(page, 'Course, Choose');
  await pressButton(page, /Add a course/);
  await page.getByRole('textbox', { name: 'Course title' }).fill('Volcanology');
  await page.getByRole('textbox', { name: 'Course code' }).fill('GEOL 410');
  await pressButton(page, 'Add course');
  await finishReview(page);

  await expect(findText(page, /^GEOL 410 · Fall/)).toBeVisible();
});

test('a misspelt name leads through compare and save to a review', async ({ openApp }) => {
  const student = await createStudent();
  await createApprovedProfessor(student, 'Khadija Al-Zahrani');
  const page = await openApp('/ratings', student);

  await page.getByRole('searchbox').fill('khadeeja alzahrany');
  await findText(page, 'Khadija Al-Zahrani').first().click();
  await pressButton(page, 'Compare');
  await page.getByRole('dialog').getByRole('searchbox').fill('lina hadad');
  await page.getByRole('dialog').getByText('Lina Haddad').click();
  await expect(page.getByLabel(/^Lina Haddad · Quality \d/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save');
  await expect(findText(page, /^Saved\./)).toBeVisible();
  await pressButton(page, 'Rate');
  await chooseCourse(page);
  await finishReview(page);
  await expect(findFigure(page, 'Quality 5.0')).toBeVisible();

  await page.goto('/saved');
  await expect(page.getByRole('button', { name: /5\.0.*Khadija Al-Zahrani|Khadija Al-Zahrani.*5\.0/ })).toBeVisible();
});
