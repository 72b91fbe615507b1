import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Schemas } from '../../services/api/types';
import { type Account, callApi, createStudent, signInAs } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { answerOnlyInParallel, dropNextResponse, stallApi, waitUntilStored } from './support/network';

/** Reviews a new professor, so that the review is the only one on the page. */
async function reviewNewProfessor(author: Account, text: string) {
  const universityId = author.user.universityId;
  const suggest = (entry: object) =>
    callApi<{ id: string }>(author, 'POST', '/suggestions', { universityId, ...entry });
  const professor = await suggest({ type: 'professor', name: `Nadia ${randomUUID()}`, department: 'Law' });
  const course = await suggest({ type: 'course', name: 'Contracts', code: `LAW ${randomUUID().slice(0, 8)}` });
  const target = { targetType: 'professor', targetId: professor.id };
  await callApi(await signInAs('moderator'), 'POST', '/moderation/actions', { action: 'approve', ...target });
  const review = {
    scores: { quality: 4, difficulty: 2 },
    text,
    courseId: course.id,
    term: '2026-fall',
    wouldTakeAgain: true,
  };
  await callApi(author, 'POST', '/reviews', { ...target, ...review });
  return `/professors/${professor.id}`;
}

async function requestDeletion(page: Page) {
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete my account and data');
  await expect(findText(page, 'Deletion requested')).toBeInViewport();
}

test('after a confirmed deletion is processed, the reviews of the student no longer appear', async ({ openApp }) => {
  const student = await createStudent();
  const reviewText = 'Clear lectures and fair exams, every single week.';
  const professorPath = await reviewNewProfessor(student, reviewText);
  await expect(findText(await openApp(professorPath), reviewText)).toBeVisible();

  await requestDeletion(await openApp('/profile', student));
  await callApi(null, 'POST', `/dev/process-deletion?email=${student.user.email}`);

  const guestPage = await openApp(professorPath);
  await expect(findText(guestPage, 'No ratings yet').first()).toBeVisible();
  await expect(findText(guestPage, reviewText)).toHaveCount(0);
});

test('signing in again cancels a deletion request and says so', async ({ openApp }) => {
  const student = await createStudent();
  await requestDeletion(await openApp('/profile', student));
  const page = await openApp('/sign-in');

  await signInWithCode(page, student.user.email);

  await expect(findText(page, 'Welcome back. Your deletion request is cancelled.')).toBeVisible();
});

test('an export is one JSON file with what the student wrote', async ({ openApp }) => {
  const student = await createStudent({ hasAssistantConsent: true });
  await callApi(student, 'POST', '/assistant', { text: 'ما هي المصفوفة؟' });
  const page = await openApp('/profile', student);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export my data');

  const data: Schemas['DataExport'] = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(student.user.email);
  expect(data.records.assistantTurns?.[0]?.text).toBe('ما هي المصفوفة؟');
});

test('sign-out revokes the session and leaves nothing of the account on the device', async ({ openApp }) => {
  const student = await createStudent({ hasAssistantConsent: true });
  await callApi(student, 'POST', '/assistant', { text: 'zzquestion' });
  const page = await openApp('/assistant', student);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole('textbox').fill('zzdraft');
  await expect.poll(readStorage).toContain('zzquestion');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressButton(page, 'Sign out');

  await expect.poll(readStorage).not.toMatch(new RegExp(`zzquestion|zzdraft|${student.user.id}|${student.token}`));
  await expect.poll(() => callApi(student, 'GET', '/me').catch(String)).toContain('401');
});

test('switching to Arabic mirrors the layout and survives a restart', async ({ openApp }) => {
  const page = await openApp('/profile');

  await pressButton(page, 'Language, English');
  await pressButton(page, 'العربية');
  await expect(findText(page, 'اللغة').first()).toBeVisible();
  await page.reload();

  await expect(findText(page, 'انضم إلى زملائك')).toBeVisible();
  const tabs = page.getByRole('tab');
  const [firstTab, lastTab] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
  expect(firstTab?.x).toBeGreaterThan(lastTab?.x ?? Infinity);
});

const COLD_LINKS = [
  { path: '/profile', requestPath: '/me/counts', storedText: 'listingCount', buttonName: 'Listings 0' },
  { path: '/contact', requestPath: '/config', storedText: 'operatorContact', buttonName: 'Copy address' },
];

for (const { path, requestPath, storedText, buttonName } of COLD_LINKS) {
  test(`a cold link to ${path} needs one request`, async ({ openApp }) => {
    const page = await openApp('about:blank', await createStudent());
    await answerOnlyInParallel(page, [requestPath]);

    await page.goto(path);

    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
  });

  test(`${path} draws from the cache while the API is stalled`, async ({ openApp }) => {
    const page = await openApp(path, await createStudent());
    await waitUntilStored(page, storedText);
    await stallApi(page);

    await page.reload();

    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
  });
}

test('a deletion request whose response was lost can be sent again', async ({ openApp }) => {
  const page = await openApp('/profile', await createStudent());
  await dropNextResponse(page, 'POST', '/deletion-requests');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete my account and data');
  await findText(page, /can't reach Zameel/).waitFor();

  await pressButton(page, 'Delete my account and data');

  await expect(findText(page, 'Deletion requested')).toBeVisible();
});
