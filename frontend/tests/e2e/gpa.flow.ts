import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { assertConvergence, stepsArbitrary } from '../gpa/twoDeviceSimulation';
import { createStudent } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { connectGpaServer, createStudentWithTerms, rejectNextEdit, type TermRow } from './support/gpa';
import { answerOnlyInParallel, dropNextResponse, stallApi, waitUntilStored } from './support/network';

const FALL_TERM: TermRow = ['Fall 2026', ['Algebra', 3, 'A'], ['Physics', 4, 'B']];

function findGauge(page: Page, gpa: string) {
  return page.getByRole('img', { name: `Cumulative ${gpa}`, exact: true });
}

function chooseTile(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function startTerm(page: Page, name: string) {
  await pressButton(page, 'Add term');
  await page.getByRole('textbox', { name: 'Term name' }).fill(name);
  await pressButton(page, 'Add its courses');
}

async function fillCourse(page: Page, name: string, credits: string, grade: string) {
  await page.getByRole('textbox', { name: 'Course name' }).fill(name);
  await chooseTile(page, credits);
  await chooseTile(page, grade);
}

test('a 3-credit A and a 4-credit B show 3.43', async ({ openApp }) => {
  const page = await openApp('/gpa', await createStudent());
  await startTerm(page, 'Fall 2026');
  await fillCourse(page, 'Algebra', '3', 'A');
  await pressButton(page, 'Add another');
  await expect(page.getByRole('textbox', { name: 'Course name' })).toBeFocused();
  await expect(page.getByRole('textbox', { name: 'Course name' })).toBeEmpty();
  await fillCourse(page, 'Physics', '4', 'B');
  await pressButton(page, 'Save');

  await expect(findGauge(page, '3.43')).toBeVisible();
  await expect(findText(page, 'Synced')).toBeVisible();
});

test('excluding the B shows 4.00 and moves the point of the chart', async ({ openApp }) => {
  const page = await openApp('/gpa', await createStudentWithTerms([FALL_TERM]));
  const point = page
    .getByRole('img', { name: /^Cumulative GPA by term/ })
    .locator('circle')
    .first();
  const initialY = Number(await point.getAttribute('cy'));

  await page.getByRole('switch', { name: 'Count Physics' }).click();

  await expect(findGauge(page, '4.00')).toBeVisible();
  await expect.poll(async () => Number(await point.getAttribute('cy'))).toBeLessThan(initialY);
});

test('an offline edit reaches a second device', async ({ openApp }) => {
  const account = await createStudentWithTerms([FALL_TERM]);
  const [phone, tablet] = [await openApp('/gpa', account), await openApp('/gpa', account)];
  await findGauge(phone, '3.43').waitFor();
  await phone.context().setOffline(true);
  await pressButton(phone, 'Add course');
  await fillCourse(phone, 'Chemistry', '3', 'A');
  await pressButton(phone, 'Save');
  await expect(findText(phone, '1 edit to sync')).toBeVisible();
  await expect(findGauge(tablet, '3.43')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(findGauge(tablet, '3.60')).toBeVisible();
  await expect(findText(phone, 'Synced')).toBeVisible();
});

test("a guest's term joins an account that already has terms", async ({ openApp }) => {
  const account = await createStudentWithTerms([FALL_TERM]);
  const page = await openApp('/gpa');
  await startTerm(page, 'Spring 2027');
  await fillCourse(page, 'Chemistry', '3', 'A');
  await pressButton(page, 'Save');
  await findGauge(page, '4.00').waitFor();

  await page.goto('/sign-in');
  await signInWithCode(page, account.user.email);
  await pressButton(page, 'Add to my account');

  await expect(findGauge(await openApp('/gpa', account), '3.60')).toBeVisible();
});

test("a term that the account's starting GPA covers is imported without being counted", async ({ openApp }) => {
  const starting = { gpa: 3, credits: 20, scale: '4.0' } as const;
  const account = await createStudentWithTerms([], [{ type: 'update_settings', settings: { starting } }]);
  const page = await openApp('/gpa');
  await startTerm(page, 'Fall 2026');
  await fillCourse(page, 'Chemistry', '3', 'A');
  await pressButton(page, 'Save');
  await findGauge(page, '4.00').waitFor();
  await page.goto('/sign-in');
  await signInWithCode(page, account.user.email);
  await pressButton(page, 'Add to my account');

  await pressButton(page, 'Up to and including Fall 2026');

  const secondDevice = await openApp('/gpa', account);
  await findText(secondDevice, 'Chemistry').waitFor();
  await expect(findGauge(secondDevice, '3.00')).toBeVisible();
});

test('a cold link to the GPA needs one request', async ({ openApp }) => {
  const page = await openApp('about:blank', await createStudentWithTerms([FALL_TERM]));
  await answerOnlyInParallel(page, ['/gpa/terms']);

  await page.goto('/gpa');

  await expect(findGauge(page, '3.43')).toBeVisible();
});

test('the GPA draws from the device while the API is stalled', async ({ openApp }) => {
  const page = await openApp('/gpa', await createStudentWithTerms([FALL_TERM]));
  await waitUntilStored(page, 'Physics');
  await stallApi(page);

  await page.reload();

  await expect(findGauge(page, '3.43')).toBeVisible();
});

test('a course is saved without waiting for a stalled API', async ({ openApp }) => {
  const page = await openApp('/gpa', await createStudentWithTerms([FALL_TERM]));
  await pressButton(page, 'Add course');
  await stallApi(page);
  await fillCourse(page, 'Chemistry', '3', 'A');

  await pressButton(page, 'Save');

  await expect(findGauge(page, '3.60')).toBeVisible();
});

test('a course whose response was lost is counted once', async ({ openApp }) => {
  const page = await openApp('/gpa', await createStudentWithTerms([FALL_TERM]));
  await pressButton(page, 'Add course');
  await dropNextResponse(page, 'PUT', '/gpa/terms');
  await fillCourse(page, 'Chemistry', '3', 'A');

  await pressButton(page, 'Save');

  await findText(page, 'Synced').waitFor();
  await expect(findGauge(page, '3.60')).toBeVisible();
});

test('a rejected edit is in view on a small phone that is scrolled down', async ({ openApp }) => {
  const account = await createStudentWithTerms([['Spring 2026', ['Calculus', 3, 'B+']], FALL_TERM]);
  const page = await openApp('/gpa', account);
  await page.setViewportSize({ width: 320, height: 640 });
  await rejectNextEdit(page, account);

  await page.getByRole('switch', { name: 'Count Physics' }).click();

  await expect(findText(page, "1 edit couldn't be synced")).toBeInViewport({ ratio: 1 });
});

test('a retake that is chosen in the dropdown replaces the earlier attempt', async ({ openApp }) => {
  const firstTerm: TermRow = ['Fall 2026', ['Calculus', 3, 'F'], ['History', 3, 'B']];
  const page = await openApp('/gpa', await createStudentWithTerms([firstTerm, ['Spring 2027', ['Calculus', 3, 'A']]]));
  await pressButton(page, /^Calculus · A/);

  await page.getByRole('combobox').click({ position: { x: 8, y: 6 } });
  await findText(page, 'Calculus · F · Fall 2026').click();
  await pressButton(page, 'Save');

  await expect(findGauge(page, '3.50')).toBeVisible();
});

test('a term can be added under reduced motion', async ({ openApp }) => {
  const page = await openApp('about:blank');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/gpa');

  await startTerm(page, 'Fall 2026');

  await expect(page.getByRole('heading', { name: 'Add course' })).toBeVisible();
});

test('random edits, faults and replays on two devices converge on the real server', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    assertConvergence(steps, connectGpaServer(await createStudent())),
  );

  await expect(fc.assert(property, { seed: 2, numRuns: 40 })).resolves.toBeUndefined();
});
