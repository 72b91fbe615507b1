import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schemas } from '../../../services/api/types';
import { type Account, callApi, signInAs } from './accounts';
import { findText, pressButton } from './fixtures';

const REVIEW_TEXT = 'Works every proof on the board and answers questions after class.';

/** Returns the ID of the demo entry at Palm Coast that best matches text. */
export async function findDemoId(type: Schemas['EntryType'], text: string) {
  const universityId = (await signInAs('layla')).user.universityId ?? '';
  if (type === 'university') return universityId;
  const query = new URLSearchParams({ type, q: text, universityId });
  const { items } = await callApi<Schemas['SearchResults']>(null, 'GET', `/search?${query}`);
  if (!items[0]) throw new Error(`No demo ${type} matches "${text}"`);
  return items[0].id;
}

/** Returns a random surname, so that repeated runs do not suggest duplicates. */
export function createSurname() {
  return `Z${Array.from({ length: 7 }, () => 'bdfklmnrst'[randomInt(10)]).join('')}`;
}

export async function suggestProfessor(student: Account, name: string, department = 'Geology') {
  const body = { type: 'professor', name, department, universityId: student.user.universityId };
  return (await callApi<{ id: string }>(student, 'POST', '/suggestions', body)).id;
}

export async function createApprovedProfessor(student: Account, name: string, department?: string) {
  const targetId = await suggestProfessor(student, name, department);
  await callApi(await signInAs('moderator'), 'POST', '/moderation/actions', {
    action: 'approve',
    targetType: 'professor',
    targetId,
  });
  return targetId;
}

export async function reviewProfessor(
  author: Account,
  targetId: string,
  changes: Partial<Schemas['ReviewCreation']> = {},
) {
  return callApi<Schemas['Review']>(author, 'POST', '/reviews', {
    targetType: 'professor',
    targetId,
    scores: { quality: 5, difficulty: 3 },
    text: 'Explains every step and answers questions after class.',
    courseId: await findDemoId('course', 'BIO 110'),
    term: '2025-fall',
    wouldTakeAgain: true,
    ...changes,
  });
}

export function chooseStars(page: Page, scoreName: string, stars: number) {
  return page.getByRole('slider', { name: scoreName }).getByTestId(`star-${stars}`).click();
}

/** Answers everything but the course, and posts the review. */
export async function finishReview(page: Page) {
  await chooseStars(page, 'Quality', 5);
  await chooseStars(page, 'Difficulty', 3);
  await page.getByLabel('Term', { exact: true }).click();
  await findText(page, /^Fall/).first().click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
  await pressButton(page, 'Post review');
}
