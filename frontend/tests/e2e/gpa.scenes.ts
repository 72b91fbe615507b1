import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createInitialState, serializeState } from '../../stores/gpa/storedState';
import type { GpaGrade, GpaRecord } from '../../utils/gpa/types';
import type { Account } from './support/accounts';
import { pressButton } from './support/fixtures';
import { createStudentWithTerms, getLatestTermId, rejectNextEdit, type TermRow } from './support/gpa';
import { defineScenes } from './support/scenes';

const FALL_TERM: TermRow = ['Fall 2026', ['Linear Algebra', 3, 'A-'], ['Physics II', 4, 'B']];
const GRADES: GpaGrade[] = ['D', 'B', 'A', 'C+', 'A-', 'A'];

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

async function causeRejection(page: Page, t: TFunction, account?: Account) {
  await rejectNextEdit(page, account!);
  await page.getByRole('switch').first().click();
  await page.getByText(t('gpa.rejection.title', { count: 1 })).waitFor();
}

/** Restarts with a starting GPA that was entered as a guest. */
async function addGuestRecord(page: Page, t: TFunction) {
  const base = { scale: '4.0', terms: [], starting: { gpa: 3.2, credits: 60, scale: '4.0' } } satisfies GpaRecord;
  const storedText = serializeState({ ...createInitialState('4.0'), base });
  await page.evaluate((text) => localStorage.setItem('account:guest:gpa:v1', text), storedText);
  await page.reload();
  await page.getByRole('button', { name: t('gpa.import.confirm') }).waitFor();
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
    name: 'rejection-details',
    account: () => createStudentWithTerms([FALL_TERM]),
    path: '/gpa',
    prepare: async (page, t, account) => {
      await causeRejection(page, t, account);
      await pressButton(page, new RegExp(`${t('gpa.rejection.show')}$`));
    },
  },
  { name: 'import', account: 'layla', path: '/gpa', prepare: addGuestRecord },
  {
    name: 'import-overlap',
    account: 'layla',
    path: '/gpa',
    prepare: async (page, t) => {
      await addGuestRecord(page, t);
      await pressButton(page, t('gpa.import.confirm'));
    },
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
    path: async (account) => `/gpa/terms/${await getLatestTermId(account!)}/course`,
  },
  { name: 'retake', account: 'layla', path: '/gpa', prepare: openRetake },
  {
    name: 'retake-options',
    account: 'layla',
    path: '/gpa',
    prepare: async (page) => {
      await openRetake(page);
      await page.getByRole('combobox').click();
    },
  },
  { name: 'removed-course', path: '/gpa/terms/unknown/course' },
]);
