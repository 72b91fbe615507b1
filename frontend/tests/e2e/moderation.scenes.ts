import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api/types';
import { callApi, createStudent, signInAs } from './support/accounts';
import { findText, pressButton } from './support/fixtures';
import { scrollToCard } from './support/moderation';
import { findDemoPostPath } from './support/posts';
import { defineScenes, type Scene } from './support/scenes';

const AUTHOR_NAME = 'Abdulrahman Mohammed Al-Harbi';

const reportSheet = {
  path: () => findDemoPostPath('Astronomy club'),
  prepare: openReportSheet,
} satisfies Partial<Scene>;
const queue = { account: 'moderator', path: '/moderation' } satisfies Partial<Scene>;

async function openSection(page: Page, t: TFunction, section: 'entries' | 'corrections' | 'log') {
  await page.getByRole('radio', { name: t(`moderation.sections.${section}`) }).click();
  await page.getByRole('article').first().waitFor();
}

async function openReportSheet(page: Page, t: TFunction) {
  await pressButton(page, t('timeline.postOptions', { name: 'Maya R.' }));
  await pressButton(page, t('timeline.report'));
  await page.getByText(t('moderation.report.titles.post')).waitFor();
}

/** Shows a queue whose only item has the longest content, without adding to the shared one. */
async function showLongestItem(page: Page) {
  const layla = await signInAs('layla');
  const { items } = await callApi<Schemas['PostPage']>(layla, 'GET', '/posts');
  const item: Schemas['QueueItem'] = {
    targetType: 'post',
    targetId: layla.user.id,
    reasons: [{ reason: 'abuse', reportCount: 120, notes: ['It names a student. '.repeat(25)] }],
    content: {
      title: '',
      titleAr: '',
      text: 'CS101 مادة ممتازة وأخذت فيها B+ '.repeat(6),
      details: [`https://example.org/${'a'.repeat(80)}`],
      imageUrls: items.flatMap((post) => post.imageUrls).slice(0, 4),
      isHidden: true,
      isAuthorSuspended: true,
      author: { id: layla.user.id, displayName: AUTHOR_NAME },
    },
  };
  await replaceQueue(page, [item]);
  await page.getByRole('article').waitFor();
}

async function replaceQueue(page: Page, items: Schemas['QueueItem'][]) {
  await page.route('**/moderation/queue*', (route) => route.fulfill({ json: { items, nextPage: null } }));
  await page.reload();
}

async function openEntryAction(page: Page, t: TFunction, label: string) {
  await openSection(page, t, 'entries');
  await page
    .getByRole('article')
    .filter({ hasText: 'Leena Hadad' })
    .getByRole('button', { name: t('common.more') })
    .click();
  await pressButton(page, label);
}

defineScenes('moderation', [
  { ...reportSheet, name: 'report-sheet', account: 'layla' },
  { ...reportSheet, name: 'report-sheet-suspended', account: 'suspended' },
  {
    ...reportSheet,
    name: 'report-sheet-invalid',
    account: 'moderator',
    prepare: async (page, t) => {
      await openReportSheet(page, t);
      await pressButton(page, t('moderation.report.send'));
    },
  },
  { ...queue, name: 'reports-longest', prepare: showLongestItem },
  { ...queue, name: 'reports' },
  { ...queue, name: 'reports-listing', prepare: (page) => scrollToCard(page, 'First-year bundle') },
  { ...queue, name: 'reports-answer', prepare: (page) => scrollToCard(page, 'week 12') },
  { ...queue, name: 'reports-loading', state: 'loading' },
  { ...queue, name: 'reports-error', state: 'error' },
  { ...queue, name: 'reports-offline', state: 'offline' },
  {
    ...queue,
    name: 'reports-empty',
    prepare: async (page, t) => {
      await replaceQueue(page, []);
      await findText(page, t('moderation.queue.emptyTitle')).waitFor();
    },
  },
  {
    ...queue,
    name: 'suspend',
    prepare: (page, t) =>
      page
        .getByRole('button', { name: t('moderation.queue.hideAndSuspend') })
        .nth(1)
        .click(),
  },
  { ...queue, name: 'entries', prepare: (page, t) => openSection(page, t, 'entries') },
  { ...queue, name: 'correct-entry', prepare: (page, t) => openEntryAction(page, t, t('moderation.entries.correct')) },
  { ...queue, name: 'merge', prepare: (page, t) => openEntryAction(page, t, t('moderation.merge.title')) },
  { ...queue, name: 'corrections', prepare: (page, t) => openSection(page, t, 'corrections') },
  { ...queue, name: 'log', prepare: (page, t) => openSection(page, t, 'log') },
  { name: 'student', account: 'layla', path: '/moderation' },
  { name: 'blocked', account: 'layla', path: '/blocked' },
  { name: 'blocked-empty', account: createStudent, path: '/blocked' },
  { name: 'blocked-offline', account: 'layla', path: '/blocked', state: 'offline' },
  { name: 'blocked-guest', path: '/blocked' },
]);
