import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { GpaGrade } from '../../utils/gpa/types';
import { type Account, signInAs } from './support/accounts';
import { pressButton } from './support/fixtures';
import { connectGpaServer, createStudentWithTerms, sendGpaEdits, type TermRow } from './support/gpa';
import { defineScenes } from './support/scenes';

const FALL_TERM: TermRow = ['Fall 2026', ['Linear Algebra', 3, 'A-'], ['Physics II', 4, 'B']];
const GRADES: GpaGrade[] = ['D', 'B', 'A', 'C+', 'A-', 'A'];

async function getTermId(account: Account) {
  return (await connectGpaServer(account).fetchRecord()).terms.at(-1)?.id ?? '';
}

function createStudentWithLongRecord() {
  const terms = Array.from({ length: 19 }, (_, index): TermRow => [
    `Level ${index + 1}`,
    ['Seminar', 3, GRADES[index % GRADES.length] ?? 'A'],
  ]);
  const longName = 'Advanced Topics in Computational Fluid Dynamics and Heat Transfer for Engineers';
  return createStudentWithTerms([
    ...terms,
    ['Exchange semester at the partner school', [longName, 7.5, 'B+'], ['', 0.5, 'withdrawn']],
  ]);
}

async function openRetake(page: Page) {
  await page.getByRole('button', { name: /^Calculus II · A/ }).click();
}

/** Restarts without the record that the first page load may have stored. */
async function clearRecord(page: Page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.endsWith(':gpa:v1')) localStorage.removeItem(key);
  });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

/** Edits a course just as another device deletes its term. */
async function causeRejection(page: Page, t: TFunction) {
  const token = await page.evaluate(() => localStorage.getItem('dev-session-token'));
  const account = { ...(await signInAs('layla')), token: token ?? '' };
  await page.route('**/gpa/terms', async (route) => {
    if (route.request().method() === 'PUT')
      await sendGpaEdits(account, [{ type: 'delete_term', termId: await getTermId(account) }]);
    await route.continue();
  });
  await page.getByRole('switch').first().click();
  await page.getByText(t('gpa.rejection.title', { count: 1 })).waitFor();
}

defineScenes('gpa', [
  { name: 'record', account: 'layla', path: '/gpa' },
  { name: 'record-arabic', account: 'salma', path: '/gpa' },
  {
    name: 'terms',
    account: 'layla',
    path: '/gpa',
    prepare: (page) => page.getByRole('switch').nth(9).scrollIntoViewIfNeeded(),
  },
  { name: 'guest', path: '/gpa' },
  { name: 'loading', account: 'layla', path: '/gpa', state: 'loading', prepare: clearRecord },
  { name: 'error', account: 'layla', path: '/gpa', state: 'error', prepare: clearRecord },
  { name: 'offline', account: 'layla', path: '/gpa', state: 'offline' },
  { name: 'longest', account: createStudentWithLongRecord, path: '/gpa' },
  {
    name: 'regrading',
    account: () => createStudentWithTerms([FALL_TERM], [{ type: 'update_settings', settings: { scale: 'saudi_5' } }]),
    path: '/gpa',
  },
  {
    name: 'rejection',
    account: () => createStudentWithTerms([['Spring 2026', ['Calculus', 3, 'B+']], FALL_TERM]),
    path: '/gpa',
    prepare: causeRejection,
  },
  {
    name: 'scales',
    account: 'layla',
    path: '/gpa',
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('gpa.scale')}`)),
  },
  {
    name: 'target',
    account: 'layla',
    path: '/gpa',
    prepare: (page, t) => pressButton(page, `${t('gpa.target.caption')} 3.70`),
  },
  { name: 'new-term', account: 'layla', path: '/gpa', prepare: (page, t) => pressButton(page, t('gpa.term.add')) },
  {
    name: 'term-menu',
    account: 'layla',
    path: '/gpa',
    prepare: (page, t) => pressButton(page, t('gpa.term.options', { name: 'Spring 2026' })),
  },
  {
    name: 'new-course',
    account: 'salma',
    path: async () => `/gpa/terms/${await getTermId(await signInAs('salma'))}/course`,
  },
  { name: 'retake', account: 'layla', path: '/gpa', prepare: openRetake },
  { name: 'removed-course', path: '/gpa/terms/unknown/course' },
]);
