import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { callApi, createStudent } from './support/accounts';
import { createStudentWithQuestions } from './support/assistant';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { dropNextResponse } from './support/network';

async function sendQuestion(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Ask a study question' }).fill(question);
  await pressButton(page, 'Send');
}

async function countModelCalls(question: string) {
  const calls = await callApi<{ messages: { content: string }[] }[]>(null, 'GET', '/dev/model-calls');
  return calls.filter(({ messages }) => messages.at(-1)?.content === question).length;
}

/** Rows are recycled, so the last answer is the lowest one, and not the last in the page. */
async function isLastAnswerAboveComposer(page: Page) {
  const composerTop = await page.getByRole('textbox').evaluate((field) => field.getBoundingClientRect().top);
  const bottoms = await page
    .getByRole('button', { name: 'Copy answer' })
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().bottom));
  return bottoms.length > 0 && Math.max(...bottoms) <= composerTop;
}

test('a student agrees, asks a starter question and finds the answer after a restart', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudent());

  await pressButton(page, 'Agree and continue');
  await pressButton(page, 'Explain eigenvalues with an example');

  await expect(findText(page, '29 left today')).toBeVisible();
  await page.reload();
  await expect(findText(page, 'Start from the definition')).toBeVisible();
});

test("a guest's starter question is asked after sign-in and consent", async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp('/assistant');

  await pressButton(page, 'Explain eigenvalues with an example');
  await signInWithCode(page, student.user.email);
  await pressButton(page, 'Agree and continue');

  await expect(findText(page, 'Start from the definition')).toBeVisible();
});

test('the 31st question of a day shows the limit and makes no model call', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(29));
  const [lastQuestion, refusedQuestion] = [randomUUID(), randomUUID()];
  await sendQuestion(page, lastQuestion);
  await expect(findText(page, '0 left today')).toBeVisible();

  const refusal = page.waitForResponse((response) => response.status() === 429);
  await sendQuestion(page, refusedQuestion);
  await refusal;

  await expect(findText(page, 'Daily limit reached, resets at midnight')).toBeVisible();
  expect([await countModelCalls(lastQuestion), await countModelCalls(refusedQuestion)]).toEqual([1, 0]);
});

test('a retry after a lost response shows the answer without a second model call', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(0));
  const question = randomUUID();
  await page.getByRole('textbox').waitFor();
  await dropNextResponse(page, 'POST', '/assistant');
  await sendQuestion(page, question);

  await pressButton(page, 'Try again');

  await expect(findText(page, 'Start from the definition')).toHaveCount(1);
  expect(await countModelCalls(question)).toBe(1);
});

test('a new question in a long conversation scrolls into view with its answer', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(12));
  await expect(findText(page, 'Question 12')).toBeInViewport();

  await sendQuestion(page, 'What is a determinant?');

  await expect(findText(page, '17 left today')).toBeVisible();
  await expect(findText(page, 'What is a determinant?')).toBeInViewport();
});

test('the last answer stays in view when the list loses height, as under a keyboard', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(12));
  await expect(findText(page, 'Question 12')).toBeInViewport();
  await expect.poll(() => isLastAnswerAboveComposer(page)).toBe(true);

  await page.setViewportSize({ width: 390, height: 540 });

  await expect.poll(() => isLastAnswerAboveComposer(page)).toBe(true);
});

test('the waiting indicator is in view while the model answers', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(4));
  await findText(page, 'Question 4').waitFor();
  await page.route('**/assistant', () => undefined);

  await sendQuestion(page, 'What is a determinant?');

  await expect(findText(page, 'Thinking…')).toBeInViewport();
});

test('scrolling up loads the start of a long conversation', async ({ openApp }) => {
  const page = await openApp('/assistant', await createStudentWithQuestions(12));
  await findText(page, 'Question 12').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, 'Question 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
